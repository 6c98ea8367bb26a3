import pytest

from murada.geo.osm_document import OsmDocument
from murada.geo.tests.factories import create_world_city
from murada.geo.tests.grid import (
    build_grid,
    get_grid_position,
    get_grid_rectangle,
    import_document,
    import_grid,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def reverse_geocode(guest_client):
    def request_address(column, row):
        lat, lng = get_grid_position(column, row)
        return guest_client.get("/geocode/reverse", {"lat": lat, "lng": lng}).json()

    return request_address


def test_position_beside_an_address_returns_every_part(reverse_geocode):
    import_grid()

    assert reverse_geocode(1.5, 1) == {
        "address": "Carrer Horitzontal 1, 2",
        "street": "Carrer Horitzontal 1",
        "house_number": "2",
        "neighbourhood": "el Poblenou",
        "city": "Barcelona",
    }


def test_street_comes_from_the_address_even_when_another_street_is_nearer(reverse_geocode):
    import_grid()

    assert reverse_geocode(1.03, 1.1)["address"] == "Carrer Horitzontal 1, 2"


def test_position_over_50_m_from_any_address_returns_the_street_only(reverse_geocode):
    import_grid()

    assert reverse_geocode(1.02, 1.5)["address"] == "Carrer Vertical 1"


def test_wall_of_a_large_building_returns_the_building_address(reverse_geocode):
    document = build_grid()
    tags = {"building": "yes", "addr:street": "Carrer Gran", "addr:housenumber": "9"}
    document.add_area(get_grid_rectangle(1.1, 1.5, 3.9, 1.7), tags)
    import_document(document)

    assert reverse_geocode(1.1, 1.6)["address"] == "Carrer Gran, 9"


def test_smallest_containing_boundary_names_the_neighbourhood(reverse_geocode):
    document = build_grid()
    boundary_tags = {"boundary": "administrative", "admin_level": "9", "name": "Sant Martí"}
    document.add_area(get_grid_rectangle(0, 0, 4, 4), boundary_tags)
    document.add_area(get_grid_rectangle(0, 0, 2, 2), {"place": "quarter", "name": "el Clot"})
    import_document(document)

    assert reverse_geocode(1, 1)["neighbourhood"] == "el Clot"


def test_municipal_boundary_overrides_the_name_of_the_import(reverse_geocode):
    document = build_grid()
    tags = {"boundary": "administrative", "admin_level": "8", "name": "Badalona"}
    document.add_area(get_grid_rectangle(0, 0, 2, 2), tags)
    import_document(document)

    assert reverse_geocode(1, 1)["city"] == "Badalona"


def test_extract_without_neighbourhoods_takes_no_name_from_the_world_layer(reverse_geocode):
    lat, lng = get_grid_position(1, 0)
    create_world_city("Barcelona", lat=lat, lng=lng, population=1_600_000)
    create_world_city("Sant Adrià de Besòs", lat=lat, lng=lng + 0.001, population=120_000)
    document = OsmDocument()
    document.add_way(get_grid_rectangle(0, 0, 4, 4), {"highway": "residential", "name": "Verdi"})
    import_document(document)

    assert reverse_geocode(1, 0)["neighbourhood"] == ""


def test_position_outside_imported_cities_returns_empty_parts(reverse_geocode):
    import_grid()

    assert set(reverse_geocode(100, 100).values()) == {""}


@pytest.mark.parametrize(("lat", "lng"), [(90, 180), (-90, -180), (39.99, 0)])
def test_extreme_valid_position_returns_200(guest_client, lat, lng):
    assert guest_client.get("/geocode/reverse", {"lat": lat, "lng": lng}).status_code == 200


@pytest.mark.parametrize("lat", ["NaN", "Infinity", "91", "north", ""])
def test_invalid_latitude_returns_400_that_names_the_field(guest_client, lat):
    response = guest_client.get("/geocode/reverse", {"lat": lat, "lng": 2})

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["lat"]
