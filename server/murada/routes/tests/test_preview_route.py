import pytest

from murada.geo.tests.grid import get_grid_position

pytestmark = pytest.mark.django_db


def build_points(*columns):
    positions = [get_grid_position(column, 0) for column in columns]
    return [{"lat": lat, "lng": lng} for lat, lng in positions]


@pytest.mark.parametrize(
    ("should_optimize", "expected_order", "expected_distance_m"),
    [(False, [0, 1, 2], 500), (True, [0, 2, 1], 300)],
)
def test_guest_gets_the_line_in_the_order_asked_for(
    grid, guest_client, should_optimize, expected_order, expected_distance_m
):
    body = {"points": build_points(0, 3, 1), "should_optimize": should_optimize}

    preview = guest_client.post("/routes/preview", body).json()

    assert (preview["order"], preview["distance_m"]) == (expected_order, expected_distance_m)
    assert preview["is_approximate"] is False


@pytest.mark.parametrize(("count", "expected_code"), [(1, "too_few_stops"), (31, "too_many_stops")])
def test_point_count_out_of_range_names_the_cause(guest_client, count, expected_code):
    response = guest_client.post("/routes/preview", {"points": build_points(*range(count))})

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


@pytest.mark.parametrize("lat", ["NaN", "Infinity", 91])
def test_invalid_coordinate_gets_400_that_names_the_field(guest_client, lat):
    response = guest_client.post("/routes/preview", {"points": [{"lat": lat, "lng": 0}] * 2})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["points"])


def test_points_at_the_poles_and_the_antimeridian_get_the_approximate_line(guest_client):
    points = [{"lat": 90, "lng": 180}, {"lat": 89.99, "lng": -180}, {"lat": 90, "lng": 0}]

    response = guest_client.post("/routes/preview", {"points": points, "should_optimize": True})

    assert response.json()["is_approximate"] is True
