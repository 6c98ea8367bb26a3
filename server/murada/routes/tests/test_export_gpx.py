import gpxpy
import pytest
from django.contrib.gis.gdal import DataSource

from murada.routes.tests.factories import RouteFactory, create_grid_mural, create_grid_murals

pytestmark = pytest.mark.django_db

TITLE = 'Tom & Jerry <3 "Col·legi" 🎨'


def download_gpx(client, route):
    return client.get(f"/routes/{route.id}/gpx", headers={"Accept": "application/gpx+xml"})


@pytest.fixture
def route():
    return RouteFactory(title=TITLE, murals=create_grid_murals(2, title=TITLE))


def test_gpxpy_reads_the_titles_and_the_track(guest_client, route):
    document = gpxpy.parse(download_gpx(guest_client, route).text)

    assert [waypoint.name for waypoint in document.waypoints] == [TITLE, TITLE]
    assert (document.name, document.length_2d()) == (TITLE, pytest.approx(100, abs=1))


def test_gdal_reads_the_titles(guest_client, route, tmp_path):
    path = tmp_path / "route.gpx"
    path.write_bytes(download_gpx(guest_client, route).content)

    source = DataSource(path)

    assert source["waypoints"].get_fields("name") == [TITLE, TITLE]
    assert source["tracks"].get_fields("name") == [TITLE]


def test_file_name_is_a_slug_of_the_title(guest_client, route):
    disposition = download_gpx(guest_client, route)["Content-Disposition"]

    assert disposition == 'attachment; filename="tom-jerry-3-collegi.gpx"'


def test_control_characters_are_dropped(guest_client):
    route = RouteFactory(title="Bell\x07", murals=[])

    assert gpxpy.parse(download_gpx(guest_client, route).text).name == "Bell"


def test_hidden_location_is_rounded_in_waypoints_and_track(guest_client):
    addresses = {"address": "Pallars, 12", "address_without_number": "Pallars"}
    hidden_mural = create_grid_mural(0.3, 0.3, is_location_hidden=True, **addresses)
    route = RouteFactory(murals=[hidden_mural, create_grid_mural(3, 0)])

    document = gpxpy.parse(download_gpx(guest_client, route).text)

    for point in (document.waypoints[0], document.tracks[0].segments[0].points[0]):
        assert (point.latitude, point.longitude) == (41.4, 2.19)
    assert document.waypoints[0].description == "Pallars"


def test_file_has_no_email_address(guest_client, route):
    assert "@" not in download_gpx(guest_client, route).text
