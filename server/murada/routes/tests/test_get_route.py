import polyline
import pytest

from murada.accounts.tests.factories import BlockFactory, UserFactory, UserFollowFactory
from murada.common.tests.rows import list_ids
from murada.routes.tests.factories import (
    RouteFactory,
    create_grid_mural,
    create_grid_murals,
    list_stop_ids,
)

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("fields", "expected_roles"),
    [
        ({"visibility": "public"}, {"guest", "non_follower", "follower", "owner"}),
        ({"visibility": "followers"}, {"follower", "owner"}),
        ({"visibility": "private"}, {"owner"}),
        ({"status": "hidden"}, {"owner"}),
        ({"status": "deleted"}, set()),
    ],
)
@pytest.mark.parametrize("suffix", ["", "/gpx"])
def test_only_the_audience_opens_a_route(create_client, fields, expected_roles, suffix):
    route = RouteFactory(murals=create_grid_murals(2), **fields)
    viewers = {
        "guest": None,
        "non_follower": UserFactory(),
        "follower": UserFollowFactory(followee=route.owner).follower,
        "blocked": BlockFactory(blocker=route.owner).blocked,
        "owner": route.owner,
    }

    status_codes = {
        role: create_client(viewer).get(f"/routes/{route.id}{suffix}").status_code
        for role, viewer in viewers.items()
    }

    assert status_codes == {role: 200 if role in expected_roles else 404 for role in viewers}


def test_each_leg_has_its_distance_and_geometry(guest_client):
    route = RouteFactory(murals=[create_grid_mural(0, row) for row in (0, 1, 3)])

    legs = guest_client.get(f"/routes/{route.id}").json()["legs"]

    assert [leg["distance_m"] for leg in legs] == [100, 200]
    assert polyline.decode(legs[0]["geometry"])[-1] == polyline.decode(legs[1]["geometry"])[0]


def test_stop_whose_owner_blocks_the_viewer_leaves_their_stops_and_line(user, user_client):
    murals = [create_grid_mural(0, 0), create_grid_mural(4, 4), create_grid_mural(0, 1)]
    route = RouteFactory(murals=murals)
    BlockFactory(blocker=murals[1].owner, blocked=user)

    response = user_client.get(f"/routes/{route.id}")

    body = response.json()
    assert list_stop_ids(response) == list_ids([murals[0], murals[2]])
    assert (body["stop_count"], body["distance_m"]) == (2, 100)
    assert len(polyline.decode(body["geometry"])) == 2
    assert str(murals[1].cover_photo_id) not in response.text


def test_only_the_owner_can_edit(create_client, user_client):
    route = RouteFactory(murals=create_grid_murals(2))

    clients = [create_client(route.owner), user_client]

    flags = [client.get(f"/routes/{route.id}").json()["can_edit"] for client in clients]
    assert flags == [True, False]


def test_query_count_does_not_grow_with_stops(user_client, count_queries):
    short_route, long_route = (RouteFactory(murals=create_grid_murals(count)) for count in (2, 5))
    expected_count = count_queries(user_client, f"/routes/{short_route.id}")

    assert count_queries(user_client, f"/routes/{long_route.id}") == expected_count
