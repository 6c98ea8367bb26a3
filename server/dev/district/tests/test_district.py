import pytest

from dev.district.importing import import_sample_district
from dev.district.layout import NEIGHBOURHOODS
from dev.district.walls import get_wall_position, list_wall_positions
from murada.geo.selectors import reverse_geocode
from murada.geo.tests.factories import create_world_city
from murada.geo.tests.grid import import_grid


@pytest.fixture
def create_world(db):
    """import_sample_district skips the slow world import when a world feature exists."""
    create_world_city("Lisbon", lat=38.7, lng=-9.1, country_code="PT")


def test_wall_positions_geocode_to_their_address_and_neighbourhood(create_world):
    wall = get_wall_position(street="Carrer de Pallars", house_number=122)
    walls = [list_wall_positions(neighbourhood=name, count=1)[0] for name in NEIGHBOURHOODS]

    import_sample_district()

    assert reverse_geocode(lat=wall.lat, lng=wall.lng).address == "Carrer de Pallars, 122"
    neighbourhoods = [reverse_geocode(lat=lat, lng=lng).neighbourhood for lat, lng in walls]
    assert neighbourhoods == list(NEIGHBOURHOODS)


def test_imported_barcelona_is_not_replaced(create_world):
    city = import_grid(size=2, name="Barcelona")

    assert import_sample_district() == city


def test_unknown_street_raises_an_error_that_names_it():
    with pytest.raises(ValueError, match="Carrer Inventat"):
        get_wall_position(street="Carrer Inventat", house_number=1)
