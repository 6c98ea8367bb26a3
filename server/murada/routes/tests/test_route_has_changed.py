import pytest

from murada.routes.models import RouteFollow
from murada.routes.tests.factories import RouteFactory, create_grid_murals

pytestmark = pytest.mark.django_db


@pytest.fixture
def route(user):
    route = RouteFactory(title="Faces", murals=create_grid_murals(2))
    RouteFollow.objects.create(user=user, route=route)
    return route


@pytest.fixture
def rename_route(create_client, route):
    """Returns a function that sets the title as the owner and returns the route's updated_at."""
    client = create_client(route.owner)
    return lambda title: client.patch(f"/routes/{route.id}", {"title": title}).json()["updated_at"]


def mark_seen(client, route, updated_at):
    assert client.put(f"/routes/{route.id}/seen", {"updated_at": updated_at}).status_code == 204


def has_changed(client, route):
    return client.get(f"/routes/{route.id}").json()["has_changed"]


def test_edit_marks_the_route_as_changed_for_a_follower(user_client, route, rename_route):
    rename_route("Animals")

    assert has_changed(user_client, route)


def test_edit_with_the_same_values_is_not_a_change(user_client, route, rename_route):
    rename_route("Faces")

    assert not has_changed(user_client, route)


def test_marking_the_route_seen_clears_the_change(user_client, route, rename_route):
    updated_at = rename_route("Animals")

    mark_seen(user_client, route, updated_at)

    assert not has_changed(user_client, route)


def test_marking_an_older_version_seen_keeps_the_change(user_client, route, rename_route):
    updated_at = rename_route("Animals")
    rename_route("Birds")

    mark_seen(user_client, route, updated_at)

    assert has_changed(user_client, route)


def test_late_mark_does_not_undo_a_newer_one(user_client, route, rename_route):
    older_updated_at = rename_route("Animals")
    mark_seen(user_client, route, rename_route("Birds"))

    mark_seen(user_client, route, older_updated_at)

    assert not has_changed(user_client, route)


def test_future_updated_at_does_not_cover_later_edits(user_client, route, rename_route):
    mark_seen(user_client, route, "2999-01-01T00:00:00Z")

    rename_route("Animals")

    assert has_changed(user_client, route)
