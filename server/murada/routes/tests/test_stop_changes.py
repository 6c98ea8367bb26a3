"""What happens to a route when its murals, or its owner's relationships, change."""

from uuid import uuid4

import polyline
import pytest
from django.utils import timezone

from murada.accounts.signals import follow_ended, user_blocked
from murada.accounts.tests.factories import BlockFactory, UserFollowFactory
from murada.geo.tests.grid import import_grid
from murada.murals.models import Mural
from murada.murals.signals import murals_changed
from murada.routes.models import MAX_STOP_COUNT, Route
from murada.routes.services.editing import create_route, update_route
from murada.routes.services.stops import MAX_INLINE_ROUTING_COUNT
from murada.routes.tasks import retry_approximate_lines
from murada.routes.tests.factories import RouteFactory, create_grid_mural, create_grid_murals

pytestmark = pytest.mark.django_db


def change_mural(mural, **fields):
    Mural.objects.filter(id=mural.id).update(**fields)
    murals_changed.send(Mural, mural_ids=[mural.id])


def get_measures(route):
    route.refresh_from_db()
    return route.stop_count, route.distance_m, route.is_incomplete


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "deleted"},
        {"status": "hidden"},
        {"visibility": "followers"},
        {"visibility": "private"},
    ],
)
def test_unavailable_stop_leaves_the_count_and_the_line(fields):
    murals = create_grid_murals(3)
    route = RouteFactory(murals=murals)

    change_mural(murals[0], **fields)

    assert get_measures(route) == (2, 100, False)
    assert route.start_location.coords == (murals[1].lng, murals[1].lat)


def test_route_left_with_one_stop_is_incomplete():
    murals = create_grid_murals(2)
    route = RouteFactory(murals=murals)

    change_mural(murals[0], status="deleted")

    assert (get_measures(route), route.geometry) == ((1, 0, True), "")


def test_dismissed_report_restores_the_stop_at_its_index():
    murals = create_grid_murals(3)
    route = RouteFactory(murals=murals)
    change_mural(murals[1], status="hidden")

    change_mural(murals[1], status="active")

    assert route.list_active_mural_ids() == [mural.id for mural in murals]
    assert get_measures(route) == (3, 200, False)


def test_hidden_stop_returns_after_the_owner_has_reordered_the_others():
    murals = create_grid_murals(3)
    first, second, third = (mural.id for mural in murals)
    route = RouteFactory(murals=murals)
    change_mural(murals[1], status="hidden")
    update_route(owner=route.owner, route_id=route.id, mural_ids=[third, first])

    change_mural(murals[1], status="active")

    assert route.list_active_mural_ids() == [third, second, first]


def test_edit_that_fills_the_route_drops_its_hidden_stop():
    hidden_mural, *murals = create_grid_murals(MAX_STOP_COUNT + 1)
    route = RouteFactory(murals=[hidden_mural, murals[0]])
    change_mural(hidden_mural, status="hidden")

    update_route(owner=route.owner, route_id=route.id, mural_ids=[mural.id for mural in murals])

    assert route.stops.count() == MAX_STOP_COUNT


def test_unpublished_stop_joins_once_it_is_published(user):
    murals = [create_grid_mural(0, 0), create_grid_mural(1, 0, owner=user, published_at=None)]
    route = create_route(
        owner=user, route_id=uuid4(), title="New", mural_ids=[mural.id for mural in murals]
    )
    assert get_measures(route) == (1, 0, True)

    change_mural(murals[1], published_at=timezone.now())

    assert get_measures(route) == (2, 100, False)


def test_hidden_location_moves_the_line():
    murals = [create_grid_mural(0.3, 0.3), create_grid_mural(3, 0)]
    route = RouteFactory(murals=murals)

    change_mural(murals[0], is_location_hidden=True)

    route.refresh_from_db()
    assert polyline.decode(route.geometry)[0] == (41.4, 2.19)


def test_gone_stop_stays_and_is_marked(guest_client):
    murals = create_grid_murals(2)
    route = RouteFactory(murals=murals)

    change_mural(murals[1], gone_at=timezone.now())

    stops = guest_client.get(f"/routes/{route.id}").json()["stops"]
    assert [stop["is_gone"] for stop in stops] == [False, True]


def test_new_mural_title_does_not_mark_the_route_as_changed():
    murals = create_grid_murals(2)
    route = RouteFactory(murals=murals)

    change_mural(murals[0], title="New")

    assert Route.objects.get().updated_at == route.updated_at


def test_ended_follow_removes_followers_only_stops(user):
    murals = [*create_grid_murals(2), create_grid_mural(2, 0, visibility="followers")]
    follow = UserFollowFactory(follower=user, followee=murals[2].owner)
    route = RouteFactory(owner=user, visibility="private", murals=murals)

    follow.delete()
    follow_ended.send(None, follower_id=user.id, followee_id=murals[2].owner_id)

    assert get_measures(route) == (2, 100, False)


@pytest.mark.parametrize("step", [1, -1])
def test_block_in_either_direction_removes_the_stop(step):
    murals = create_grid_murals(3)
    route = RouteFactory(murals=murals)
    blocker, blocked = [route.owner, murals[2].owner][::step]

    BlockFactory(blocker=blocker, blocked=blocked)
    user_blocked.send(None, blocker_id=blocker.id, blocked_id=blocked.id)

    assert get_measures(route) == (2, 100, False)


def test_routes_past_the_inline_limit_get_their_street_line_from_the_task(grid):
    murals = create_grid_murals(3)
    RouteFactory.create_batch(MAX_INLINE_ROUTING_COUNT + 1, murals=murals)
    change_mural(murals[0], status="deleted")
    assert Route.objects.filter(is_approximate=True, stop_count=2).count() == 1

    retry_approximate_lines()

    assert not Route.objects.filter(is_approximate=True).exists()


def test_task_routes_approximate_lines_after_a_city_import():
    route = RouteFactory(murals=[create_grid_mural(0, 0), create_grid_mural(3, 4)])
    import_grid()

    retry_approximate_lines()

    assert (get_measures(route), route.is_approximate) == ((2, 700, False), False)
