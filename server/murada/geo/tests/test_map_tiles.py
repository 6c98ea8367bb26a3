import gzip

import pytest

from murada.geo.importing.world import import_world_shapes
from murada.geo.models import WorldFeature
from murada.geo.osm_document import OsmDocument
from murada.geo.projection import project_point
from murada.geo.tests.factories import create_world_city
from murada.geo.tests.grid import (
    build_grid,
    get_grid_position,
    get_grid_rectangle,
    import_document,
    import_grid,
)

pytestmark = pytest.mark.django_db

# The tiles that hold the grid.
STREET_TILE = {"z": 15, "x": 16583, "y": 12237}
CITY_TILE = {"z": 12, "x": 2072, "y": 1529}


@pytest.fixture
def get_tile_url(client):
    def format_tile_url(source, tile):
        style = client.get("/map/styles/dark.json").json()
        return style["sources"][source]["tiles"][0].format(**tile)

    return format_tile_url


def import_street(street_name, *, row, city_name):
    document = OsmDocument()
    positions = [get_grid_position(0, row), get_grid_position(1, row)]
    document.add_way(positions, {"highway": "primary", "name": street_name})
    import_document(document, city_name)


def test_tile_holds_streets_with_translations_buildings_parks_and_water(client, get_tile_url):
    document = build_grid()
    street_tags = {"highway": "primary", "name": "Diagonal", "name:es": "Avenida Diagonal"}
    document.add_way([get_grid_position(0, 0), get_grid_position(1, 1)], street_tags)
    for tags in [{"building": "yes"}, {"leisure": "park"}, {"natural": "water"}]:
        document.add_area(get_grid_rectangle(0.2, 0.2, 0.8, 0.8), tags)
    import_document(document)

    content = client.get(get_tile_url("cities", STREET_TILE)).content

    expected_strings = [b"major_road", b"Avenida Diagonal", b"buildings", b"park", b"water"]
    assert [string for string in expected_strings if string not in content] == []


def test_tile_is_gzipped_for_a_client_that_accepts_it(client, get_tile_url):
    import_grid(size=2)

    response = client.get(get_tile_url("cities", STREET_TILE), headers={"Accept-Encoding": "gzip"})

    assert b"roads" in gzip.decompress(response.content)


def test_current_tile_is_immutable(client, get_tile_url):
    import_grid(size=2)

    response = client.get(get_tile_url("cities", STREET_TILE))

    assert response["Cache-Control"] == "public, max-age=31536000, immutable"


def test_tile_url_of_an_earlier_import_serves_the_new_tile_briefly(client, get_tile_url):
    import_street("Carrer Vell", row=0, city_name="Barcelona")
    earlier_url = get_tile_url("cities", CITY_TILE)
    import_street("Carrer Nou", row=0, city_name="Barcelona")

    response = client.get(earlier_url)

    assert get_tile_url("cities", CITY_TILE) != earlier_url
    assert b"Carrer Nou" in response.content
    assert response["Cache-Control"] == "public, max-age=300"


def test_shared_tile_keeps_one_city_when_the_other_is_replaced(client, get_tile_url):
    import_street("Carrer del Nord", row=4, city_name="Badalona")
    import_street("Carrer Vell", row=0, city_name="Barcelona")
    import_street("Carrer Nou", row=0, city_name="Barcelona")

    content = client.get(get_tile_url("cities", CITY_TILE)).content

    assert b"Carrer del Nord" in content
    assert b"Carrer Nou" in content
    assert b"Carrer Vell" not in content


def test_tile_that_a_replaced_city_no_longer_covers_is_empty(client, get_tile_url):
    import_grid(size=2)
    import_grid(size=2, origin=(40.42, -3.7))

    assert client.get(get_tile_url("cities", STREET_TILE)).status_code == 204


@pytest.mark.parametrize(
    ("source", "z", "x"), [("cities", 16, 0), ("cities", 9, 512), ("world", 9, 0), ("world", 0, 1)]
)
def test_tile_outside_the_grid_returns_404(client, get_tile_url, source, z, x):
    assert client.get(get_tile_url(source, {"z": z, "x": x, "y": 0})).status_code == 404


def test_world_tile_holds_large_cities_but_not_towns_at_low_zoom(client, get_tile_url):
    create_world_city("London", lat=51.5, lng=-0.1, population=9_000_000)
    create_world_city("Luton", lat=51.9, lng=-0.4, population=200_000)

    content = client.get(get_tile_url("world", {"z": 2, "x": 1, "y": 1})).content

    assert b"London" in content
    assert b"Luton" not in content


def test_world_tile_without_land_holds_the_ocean(client, get_tile_url):
    content = client.get(get_tile_url("world", {"z": 8, "x": 106, "y": 96})).content

    assert b"ocean" in content


def test_world_earth_covers_continents_and_no_ocean():
    positions = {
        "Madrid": (40, -4),
        "Atlantic": (40, -30),
        "Chukotka": (67, -177),
        "Pacific": (0, 179),
    }

    import_world_shapes("c")

    earth = WorldFeature.objects.filter(layer="earth")
    covered_names = [
        name
        for name, (lat, lng) in positions.items()
        if earth.filter(geometry__contains=project_point(lat=lat, lng=lng)).exists()
    ]
    assert covered_names == ["Madrid", "Chukotka"]
