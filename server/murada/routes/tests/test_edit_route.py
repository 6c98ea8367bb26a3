import pytest

from murada.common.tests.rows import list_ids
from murada.murals.tests.factories import MuralFactory
from murada.routes.models import Route, RouteFollow
from murada.routes.services.status import erase_user_routes, set_route_status
from murada.routes.tests.factories import (
    RouteFactory,
    create_grid_mural,
    create_grid_murals,
    list_stop_ids,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def murals():
    return create_grid_murals(3)


@pytest.fixture
def route(user, murals):
    return RouteFactory(owner=user, murals=murals)


def test_reorder_changes_the_stops_and_the_line(user_client, route, murals):
    mural_ids = list_ids([murals[0], murals[2], murals[1]])

    response = user_client.patch(f"/routes/{route.id}", {"mural_ids": mural_ids})

    assert (list_stop_ids(response), response.json()["distance_m"]) == (mural_ids, 300)


def test_patch_keeps_omitted_fields(user, user_client, murals):
    route = RouteFactory(owner=user, murals=murals, visibility="private", description="Quiet")

    body = user_client.patch(f"/routes/{route.id}", {"title": "New"}).json()

    assert (body["title"], body["visibility"], body["description"]) == ("New", "private", "Quiet")


def test_tag_without_a_name_gets_400_that_names_the_field(user_client, route):
    response = user_client.patch(f"/routes/{route.id}", {"tags": [{}]})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["tags"])


def test_route_with_a_private_stop_cannot_become_public(user, user_client):
    murals = create_grid_murals(2, owner=user, visibility="private")
    route = RouteFactory(owner=user, murals=murals, visibility="private")

    response = user_client.patch(f"/routes/{route.id}", {"visibility": "public"})

    assert response.json()["code"] == "stop_not_visible_to_audience"


def test_edit_ends_the_exemption_from_automatic_hiding(user, user_client, murals):
    route = RouteFactory(owner=user, murals=murals, is_auto_hide_exempt=True)

    user_client.patch(f"/routes/{route.id}", {"title": "New"})

    assert not Route.objects.get().is_auto_hide_exempt


@pytest.mark.parametrize("method", ["patch", "delete"])
@pytest.mark.parametrize(("visibility", "expected_status"), [("public", 403), ("private", 404)])
def test_other_user_cannot_change_a_route(user_client, method, visibility, expected_status):
    route = RouteFactory(visibility=visibility)

    response = getattr(user_client, method)(f"/routes/{route.id}", {"title": "Mine"})

    assert response.status_code == expected_status


def test_adding_a_stop_twice_appends_it_once(user_client, route, murals):
    mural = create_grid_mural(4, 0)

    user_client.put(f"/routes/{route.id}/stops/{mural.id}")
    response = user_client.put(f"/routes/{route.id}/stops/{mural.id}")

    assert list_stop_ids(response) == list_ids([*murals, mural])


def test_adding_a_stop_repairs_an_incomplete_route(user, user_client, murals):
    route = RouteFactory(owner=user, murals=murals[:1])

    response = user_client.put(f"/routes/{route.id}/stops/{murals[1].id}")

    assert response.json()["is_incomplete"] is False


def test_31st_stop_is_refused(user, user_client):
    *murals, last_mural = MuralFactory.create_batch(31, owner=user)
    route = RouteFactory(owner=user, murals=murals)

    response = user_client.put(f"/routes/{route.id}/stops/{last_mural.id}")

    assert response.json()["code"] == "too_many_stops"


def test_private_mural_cannot_join_a_public_route(user, user_client, route):
    mural = MuralFactory(owner=user, visibility="private")

    response = user_client.put(f"/routes/{route.id}/stops/{mural.id}")

    assert response.json()["code"] == "stop_not_visible_to_audience"


def test_delete_can_be_replayed(user_client, route):
    status_codes = [user_client.delete(f"/routes/{route.id}").status_code for _ in range(2)]

    assert status_codes == [204, 204]
    assert user_client.get(f"/routes/{route.id}").status_code == 404


def test_deleted_route_cannot_be_restored():
    route = RouteFactory(status="deleted")

    set_route_status(route=route, status="active")

    assert Route.objects.get().status == "deleted"


def test_erasing_a_user_removes_their_routes(user, route):
    erase_user_routes(user=user)

    assert not Route.objects.exists()


def test_erasing_a_user_corrects_the_follower_count_of_a_route(user):
    RouteFollow.objects.create(user=user, route=RouteFactory(follower_count=1))

    erase_user_routes(user=user)

    assert Route.objects.get().follower_count == 0
