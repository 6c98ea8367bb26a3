import pytest

from murada.accounts.tests.factories import UserFactory
from murada.murals.tests.factories import MuralFactory
from murada.notifications.models import Notification
from murada.routes.tests.factories import RouteFactory

pytestmark = pytest.mark.django_db


def create_mural_notification(recipient, **mural_fields):
    mural = MuralFactory(**mural_fields)
    return Notification.objects.create(
        recipient=recipient, type="new_mural", actor=mural.owner, mural=mural
    )


def create_route_notification(recipient):
    route = RouteFactory(murals=MuralFactory.create_batch(2))
    return Notification.objects.create(
        recipient=recipient, type="new_route", actor=route.owner, route=route
    )


def get_unread_count(client):
    return client.get("/notifications/unread-count").json()["unread_count"]


def test_route_notification_shows_the_first_stop(user, user_client):
    first_stop = create_route_notification(user).route.stops.first()

    [row] = user_client.get("/notifications").json()["results"]

    assert row["photo"]["id"] == str(first_stop.mural.cover_photo_id)


def test_unread_count_includes_only_own_visible_notifications(user, user_client):
    create_mural_notification(user)
    create_mural_notification(user, visibility="private")
    create_mural_notification(user, owner__status="suspended")
    create_mural_notification(UserFactory())

    assert get_unread_count(user_client) == 1


def test_mark_read_leaves_later_notifications_unread(user, user_client):
    create_mural_notification(user)
    [row] = user_client.get("/notifications").json()["results"]
    create_mural_notification(user)

    user_client.post("/notifications/read", {"until": row["created_at"]})

    assert get_unread_count(user_client) == 1


def test_mark_read_leaves_other_users_notifications_unread(user_client):
    create_mural_notification(UserFactory())

    user_client.post("/notifications/read", {})

    assert not Notification.objects.get().is_read


def test_guest_gets_401(guest_client):
    assert guest_client.get("/notifications").status_code == 401


def test_query_count_does_not_grow_with_rows(user, user_client, count_queries):
    create_route_notification(user)
    expected_count = count_queries(user_client, "/notifications")
    create_route_notification(user)
    create_mural_notification(user)

    assert count_queries(user_client, "/notifications") == expected_count
