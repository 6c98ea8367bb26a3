from unittest import mock
from uuid import uuid4

import pytest

from murada.accounts.tests.factories import UserFollowFactory
from murada.common.tests.rows import list_ids
from murada.murals.tests.factories import MuralFactory
from murada.routes.models import Route
from murada.routes.signals import route_published
from murada.routes.tests.factories import (
    RouteFactory,
    create_grid_mural,
    create_grid_murals,
    list_stop_ids,
)
from murada.routes.throttles import RoutingThrottle

pytestmark = pytest.mark.django_db


def build_body(murals, **fields):
    return {"id": str(uuid4()), "title": "Faces", "mural_ids": list_ids(murals), **fields}


def test_line_follows_the_streets(grid, user_client):
    murals = [create_grid_mural(3, 4), create_grid_mural(0, 0)]

    response = user_client.post("/routes", build_body(murals))

    route = response.json()
    assert (response.status_code, list_stop_ids(response)) == (201, list_ids(murals))
    assert (route["distance_m"], route["duration_s"], route["is_approximate"]) == (700, 538, False)


def test_line_is_approximate_outside_imported_cities(user_client):
    murals = [create_grid_mural(3, 4), create_grid_mural(0, 0)]

    route = user_client.post("/routes", build_body(murals)).json()

    assert (route["distance_m"], route["duration_s"], route["is_approximate"]) == (500, 385, True)


def test_replay_creates_and_announces_one_route(user_client):
    body = build_body(create_grid_murals(2))

    with mock.patch.object(route_published, "send") as send:
        responses = [user_client.post("/routes", body) for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert (Route.objects.count(), send.call_count) == (1, 1)


def test_id_of_another_users_route_gets_409(user_client):
    body = build_body(create_grid_murals(2), id=RouteFactory().id)

    assert user_client.post("/routes", body).status_code == 409


def test_guest_gets_401(guest_client):
    assert guest_client.post("/routes", build_body([])).status_code == 401


@pytest.mark.parametrize(
    ("mural_ids", "expected_code"),
    [
        ([uuid4()], "too_few_stops"),
        ([uuid4() for _ in range(31)], "too_many_stops"),
        ([uuid4()] * 2, "repeated_stop"),
        ([uuid4(), uuid4()], "stop_not_found"),
    ],
)
def test_invalid_stops_get_a_code_that_names_the_cause(user_client, mural_ids, expected_code):
    response = user_client.post("/routes", build_body([], mural_ids=mural_ids))

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


@pytest.mark.parametrize(
    ("route_visibility", "mural_visibility", "relation", "expected_code"),
    [
        ("public", "public", "non_follower", None),
        ("public", "followers", "owner", "stop_not_visible_to_audience"),
        ("public", "private", "owner", "stop_not_visible_to_audience"),
        ("followers", "followers", "owner", None),
        ("followers", "followers", "follower", "stop_not_visible_to_audience"),
        ("followers", "private", "owner", "stop_not_visible_to_audience"),
        ("private", "private", "owner", None),
        ("private", "followers", "follower", None),
        ("private", "followers", "non_follower", "stop_not_found"),
        ("private", "private", "follower", "stop_not_found"),
    ],
)
def test_stops_must_be_visible_to_the_audience(
    user, user_client, route_visibility, mural_visibility, relation, expected_code
):
    ownership = {"owner": user} if relation == "owner" else {}
    mural = MuralFactory(visibility=mural_visibility, **ownership)
    if relation == "follower":
        UserFollowFactory(follower=user, followee=mural.owner)

    response = user_client.post(
        "/routes", build_body([MuralFactory(), mural], visibility=route_visibility)
    )

    assert response.json().get("code") == expected_code


def test_tags_default_to_the_neighbourhoods_of_the_stops(user_client):
    murals = create_grid_murals(2, neighbourhood="el Poblenou")

    route = user_client.post("/routes", build_body(murals)).json()

    assert route["tags"] == [{"name": "el poblenou", "kind": "place"}]


def test_given_tags_are_normalised(user_client):
    body = build_body(create_grid_murals(2), tags=[{"name": " #Gràcia", "kind": "place"}])

    assert user_client.post("/routes", body).json()["tags"] == [{"name": "gràcia", "kind": "place"}]


def test_requests_past_the_routing_rate_get_429(user_client):
    with mock.patch.object(RoutingThrottle, "THROTTLE_RATES", {"routing": "1/minute"}):
        responses = [user_client.post("/routes", build_body([])) for _ in range(2)]

    assert responses[1].status_code == 429
