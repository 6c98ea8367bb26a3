import polyline
import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from murada.accounts.tests.factories import BlockFactory
from murada.common.tests.rows import list_ids
from murada.geo.tests.grid import build_grid, get_grid_position, import_document
from murada.murals.models import Sighting
from murada.routes.tests.factories import create_grid_mural, create_grid_murals, list_stop_ids

pytestmark = pytest.mark.django_db


def request_walk(client, cell=(0, 0), **fields):
    lat, lng = get_grid_position(*cell)
    return client.post("/routes/generate", {"lat": lat, "lng": lng, "duration_s": 1800, **fields})


@pytest.fixture
def mural_grid(grid, user):
    for index in range(20):
        create_grid_mural(index % 4 + 0.5, index // 4, owner=user, like_count=index * 7 % 11)


@given(
    cell=st.tuples(st.floats(0, 4), st.floats(0, 4)),
    duration_s=st.integers(1200, 2400),
    is_loop=st.booleans(),
)
def test_walk_fills_the_time_and_never_exceeds_it(
    mural_grid, guest_client, cell, duration_s, is_loop
):
    walk = request_walk(guest_client, cell, duration_s=duration_s, is_loop=is_loop).json()

    assert walk["total_duration_s"] == walk["duration_s"] + 120 * len(walk["stops"])
    assert 0.8 * duration_s <= walk["total_duration_s"] <= duration_s


def test_stops_are_in_walking_order(grid, guest_client):
    murals = create_grid_murals(4)

    assert list_stop_ids(request_walk(guest_client, (4, 0))) == list_ids(murals[::-1])


def test_popular_murals_win_over_nearer_ones(guest_client):
    create_grid_mural(0, 0.5)
    create_grid_mural(0, 1)
    popular_murals = [create_grid_mural(column, 0, like_count=20) for column in (3, 4)]

    assert list_stop_ids(request_walk(guest_client, duration_s=600)) == list_ids(popular_murals)


def test_one_distant_popular_mural_does_not_crowd_out_a_walk(guest_client):
    murals = [create_grid_mural(0, 1), create_grid_mural(0, 2)]
    create_grid_mural(0, -6, like_count=500)

    assert list_stop_ids(request_walk(guest_client, duration_s=600)) == list_ids(murals)


def test_loop_ends_at_its_start(grid, guest_client):
    create_grid_murals(3)

    walk = request_walk(guest_client, (2, 2), is_loop=True).json()

    line = polyline.decode(walk["geometry"])
    assert (line[-1], len(walk["legs"])) == (line[0], 4)


@pytest.mark.parametrize(
    "fields",
    [
        {"visibility": "private"},
        {"visibility": "followers"},
        {"status": "hidden"},
        {"published_at": None},
        {"gone_at": timezone.now()},
    ],
)
def test_skips_unlisted_and_gone_murals(user_client, fields):
    murals = create_grid_murals(2)
    create_grid_mural(2, 0, **fields)

    assert list_stop_ids(request_walk(user_client)) == list_ids(murals)


def test_skips_murals_of_a_blocked_user(user, user_client):
    *murals, blocked_mural = create_grid_murals(3)
    BlockFactory(blocker=user, blocked=blocked_mural.owner)

    assert list_stop_ids(request_walk(user_client)) == list_ids(murals)


def test_skips_a_mural_far_from_the_streets(grid, guest_client):
    murals = create_grid_murals(2)
    create_grid_mural(0, -3)

    assert list_stop_ids(request_walk(guest_client)) == list_ids(murals)


def test_skips_a_mural_that_no_way_reaches(guest_client):
    document = build_grid()
    document.add_way([get_grid_position(6, row) for row in (0, 25)], {"highway": "residential"})
    import_document(document)
    murals = create_grid_murals(2)
    create_grid_mural(6, 0)

    assert list_stop_ids(request_walk(guest_client)) == list_ids(murals)


@pytest.mark.parametrize("filters", [{"styles": ["stencil"]}, {"themes": ["animals"]}])
def test_filters_by_style_and_theme(guest_client, filters):
    murals = create_grid_murals(2, style="stencil", theme="animals")
    create_grid_mural(2, 0)

    assert list_stop_ids(request_walk(guest_client, **filters)) == list_ids(murals)


def test_only_unseen_skips_seen_murals(user, user_client):
    *murals, seen_mural = create_grid_murals(3)
    Sighting.objects.create(user=user, mural=seen_mural, state="seen", seen_at=timezone.now())

    assert list_stop_ids(request_walk(user_client, only_unseen=True)) == list_ids(murals)


def test_too_few_murals_points_to_the_nearest_area_with_several(guest_client):
    create_grid_mural(0, 1)
    for row in (100, 101, 200, 201, 202):
        create_grid_mural(0, row, neighbourhood="Horta")

    walk = request_walk(guest_client).json()

    lat, lng = get_grid_position(0, 100)
    assert walk["stops"] == []
    assert walk["nearest_area"] == {
        "lat": lat,
        "lng": lng,
        "name": "Horta",
        "distance_m": 10_000,
        "mural_count": 2,
    }


def test_empty_map_gives_no_stops_and_no_area(guest_client):
    walk = request_walk(guest_client).json()

    assert (walk["stops"], walk["nearest_area"]) == ([], None)


def test_duration_out_of_range_gets_400_that_names_it(guest_client):
    assert list(request_walk(guest_client, duration_s=10**6).json()["fields"]) == ["duration_s"]
