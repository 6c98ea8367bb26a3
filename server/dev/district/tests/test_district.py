import pytest

from dev.district.importing import import_sample_district
from dev.district.layout import NEIGHBOURHOODS
from dev.district.walls import list_wall_positions
from murada.geo.selectors.addresses import reverse_geocode
from murada.geo.tests.factories import create_world_city
from murada.geo.tests.grid import import_grid


@pytest.fixture
def create_world(db):
    """import_sample_district skips the slow world import when a world feature exists."""
    create_world_city("Lisbon", lat=38.7, lng=-9.1, country_code="PT")


def test_wall_positions_geocode_to_their_neighbourhood(create_world):
    walls = [list_wall_positions(neighbourhood=name, count=1)[0] for name in NEIGHBOURHOODS]

    import_sample_district()

    neighbourhoods = [reverse_geocode(lat=lat, lng=lng).neighbourhood for lat, lng in walls]
    assert neighbourhoods == list(NEIGHBOURHOODS)


def test_wall_position_geocodes_to_a_house_number(create_world):
    [wall] = list_wall_positions(neighbourhood="el Poblenou", count=1)

    import_sample_district()

    assert reverse_geocode(lat=wall.lat, lng=wall.lng).house_number != ""


def test_imported_barcelona_is_not_replaced(create_world):
    city = import_grid(size=2, name="Barcelona")

    assert import_sample_district() == city
