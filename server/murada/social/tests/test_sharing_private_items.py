"""Followers are notified of a private mural or route when its owner shares it."""

import pytest

from murada.accounts.tests.factories import UserFollowFactory
from murada.murals.tests.factories import MuralFactory
from murada.notifications.models import Notification
from murada.routes.tests.factories import RouteFactory

pytestmark = [
    pytest.mark.django_db,
    pytest.mark.parametrize(
        ("factory", "path"), [(MuralFactory, "/murals"), (RouteFactory, "/routes")]
    ),
]


@pytest.fixture
def set_visibility(user, user_client, run_jobs, factory, path):
    """Returns a function that edits a private item of a user with one follower."""
    item = factory(owner=user, visibility="private")
    UserFollowFactory(followee=user)

    def patch_visibility(visibility):
        with run_jobs():
            user_client.patch(f"{path}/{item.id}", {"visibility": visibility})

    return patch_visibility


@pytest.mark.parametrize("visibility", ["public", "followers"])
def test_sharing_notifies_a_follower(set_visibility, visibility):
    set_visibility(visibility)

    assert Notification.objects.count() == 1


def test_sharing_again_sends_no_second_notification(set_visibility):
    set_visibility("public")
    set_visibility("private")

    set_visibility("public")

    assert Notification.objects.count() == 1
