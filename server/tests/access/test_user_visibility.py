import pytest

from murada.accounts.models import User
from murada.accounts.signals import user_changed
from murada.accounts.tests.factories import UserFollowFactory
from murada.murals.tests.factories import CommentFactory
from murada.notifications.models import Notification
from tests.access.content_probes import CONTENT_PROBES
from tests.access.dataset import ROLES, create_dataset
from tests.access.probes import Probe

pytestmark = pytest.mark.django_db

PROFILE_PROBES = [
    Probe("GET", "/users?q={owner.handle}"),
    Probe("GET", "/users/{owner.handle}"),
    Probe("GET", "/users/{neighbour.owner.handle}/followers"),
    Probe("GET", "/users/{neighbour.owner.handle}/following"),
]
PRIVATE_PROFILE_PROBES = [
    Probe("GET", "/users/{owner.handle}/murals"),
    Probe("GET", "/users/{owner.handle}/routes"),
    Probe("GET", "/users/{owner.handle}/followers"),
    Probe("GET", "/users/{owner.handle}/following"),
]
USER_PROBES = PROFILE_PROBES + PRIVATE_PROFILE_PROBES


def create_user_dataset(role, **owner_fields):
    """The owner and the third user follow each other."""
    dataset = create_dataset(role, "public")
    UserFollowFactory(follower=dataset.owner, followee=dataset.neighbour.owner)
    UserFollowFactory(follower=dataset.neighbour.owner, followee=dataset.owner)
    user_changed.send(User, user=dataset.owner, changed_fields={"handle"})
    User.objects.filter(id=dataset.owner.id).update(**owner_fields)
    return dataset


def list_bodies(probes, client, dataset):
    return [probe.send_request(client, dataset).body.decode(errors="ignore") for probe in probes]


@pytest.mark.parametrize("status", ["active", "suspended", "deleted"])
@pytest.mark.parametrize("role", [role for role in ROLES if role != "owner"])
def test_user_is_shown_unless_blocked_or_disabled(create_client, role, status):
    dataset = create_user_dataset(role, status=status)

    bodies = list_bodies(PROFILE_PROBES, create_client(dataset.viewer), dataset)

    is_expected = status == "active" and role != "blocked"
    assert {str(dataset.owner.id) in body for body in bodies} == {is_expected}


@pytest.mark.parametrize("role", ROLES)
def test_private_profile_lists_are_for_followers(create_client, role):
    dataset = create_user_dataset(role, profile_public=False)

    bodies = list_bodies(PRIVATE_PROFILE_PROBES, create_client(dataset.viewer), dataset)

    assert {'"id"' in body for body in bodies} == {role in ("follower", "owner")}


@pytest.mark.parametrize("role", ["guest", "follower", "moderator"])
def test_no_response_holds_another_users_email_or_home(create_client, role):
    dataset = create_user_dataset(role, home_city="Hometown", home_lat=12.345678, home_lng=1)

    text = "".join(
        list_bodies(CONTENT_PROBES + USER_PROBES, create_client(dataset.viewer), dataset)
    )

    assert [
        value for value in (dataset.owner.email, "Hometown", "12.345678") if value in text
    ] == []


def test_blocked_users_comment_and_like_are_absent(create_client):
    dataset = create_dataset("blocked", "public")
    CommentFactory(mural=dataset.neighbour, author=dataset.owner)
    Notification.objects.create(
        recipient=dataset.viewer, actor=dataset.owner, type="like", mural=dataset.neighbour
    )
    probes = [
        Probe("GET", path)
        for path in ("/murals/{neighbour.id}", "/murals/{neighbour.id}/comments", "/notifications")
    ]

    text = "".join(list_bodies(probes, create_client(dataset.viewer), dataset))

    assert str(dataset.owner.id) not in text
