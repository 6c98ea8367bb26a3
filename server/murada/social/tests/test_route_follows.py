import pytest

from murada.accounts.tests.factories import UserFactory
from murada.common.tests.rows import list_ids, reload_row
from murada.routes.models import Route
from murada.routes.tests.factories import RouteFactory
from murada.social.tests.helpers import list_result_ids, post_follow

pytestmark = pytest.mark.django_db


def test_following_a_route_is_counted_once(user_client):
    route = RouteFactory()
    post_follow(user_client, route)

    assert post_follow(user_client, route).json() == {"status": "accepted", "follower_count": 1}


def test_route_can_be_unfollowed_after_it_becomes_private(user_client):
    route = RouteFactory()
    post_follow(user_client, route)
    Route.objects.update(visibility="private")

    user_client.delete(f"/follows/route/{route.id}")

    assert reload_row(route).follower_count == 0


def test_list_holds_own_follows_latest_first(user_client, create_client):
    older_route, newer_route, other_route = RouteFactory.create_batch(3)
    post_follow(create_client(UserFactory()), other_route)
    post_follow(user_client, newer_route)
    post_follow(user_client, older_route)

    route_ids = list_result_ids(user_client, "/me/followed-routes")

    assert route_ids == list_ids([older_route, newer_route])
