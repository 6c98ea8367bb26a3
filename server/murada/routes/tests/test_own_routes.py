import pytest

from murada.accounts.tests.factories import BlockFactory
from murada.murals.tests.factories import MuralFactory
from murada.routes.tests.factories import RouteFactory

pytestmark = pytest.mark.django_db


def test_summary_has_the_photos_of_the_first_three_stops(user, user_client):
    murals = MuralFactory.create_batch(4)
    RouteFactory(owner=user, murals=murals)

    [summary] = user_client.get("/me/routes").json()["results"]

    expected_ids = [str(mural.cover_photo_id) for mural in murals[:3]]
    assert [photo["id"] for photo in summary["cover_photos"]] == expected_ids


def test_summary_omits_a_stop_whose_owner_blocks_the_viewer(user, user_client):
    murals = [MuralFactory(lat=41.1), MuralFactory(lat=41.2), MuralFactory(lat=41.3)]
    RouteFactory(owner=user, murals=murals)
    BlockFactory(blocker=murals[0].owner, blocked=user)

    [summary] = user_client.get("/me/routes").json()["results"]

    assert (summary["stop_count"], len(summary["cover_photos"]), summary["lat"]) == (2, 2, 41.2)


@pytest.mark.parametrize("stop_count", [2, 3])
def test_summary_without_a_blocked_stop_has_the_measures_of_the_detail(
    user, user_client, stop_count
):
    murals = [MuralFactory(lat=41.1 + index / 100) for index in range(stop_count)]
    route = RouteFactory(owner=user, murals=murals)
    BlockFactory(blocker=murals[0].owner, blocked=user)

    [summary] = user_client.get("/me/routes").json()["results"]

    assert summary.items() <= user_client.get(f"/routes/{route.id}").json().items()


def test_lists_an_incomplete_route(user, user_client):
    RouteFactory(owner=user, murals=[])

    [summary] = user_client.get("/me/routes").json()["results"]

    assert (summary["is_incomplete"], summary["lat"]) == (True, None)


def test_omits_routes_of_other_users(user_client):
    RouteFactory()

    assert user_client.get("/me/routes").json()["results"] == []


def test_query_count_does_not_grow_with_rows(user, user_client, count_queries):
    RouteFactory(owner=user, murals=MuralFactory.create_batch(2))
    expected_count = count_queries(user_client, "/me/routes")
    RouteFactory.create_batch(3, owner=user, murals=MuralFactory.create_batch(3))

    assert count_queries(user_client, "/me/routes") == expected_count
