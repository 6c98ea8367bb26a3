import pytest

from murada.accounts.models import User
from murada.accounts.tests.factories import BlockFactory, UserFactory
from murada.murals.models import Mural
from murada.murals.signals import mural_credited
from murada.murals.tests.factories import MuralFactory
from murada.notifications.models import Notification
from murada.social.tests.helpers import post_comment, post_follow, put_like

pytestmark = pytest.mark.django_db


@pytest.fixture
def actor():
    return UserFactory()


@pytest.fixture
def actor_client(create_client, actor):
    return create_client(actor)


@pytest.fixture
def mural(user):
    return MuralFactory(owner=user)


def list_fields(client, *names):
    rows = client.get("/notifications").json()["results"]
    return [tuple(row[name] for name in names) for row in rows]


def test_like_notifies_the_owner_with_a_preview(user_client, actor_client, mural):
    put_like(actor_client, mural)

    [(target_id, title, photo)] = list_fields(user_client, "target_id", "target_title", "photo")

    assert (target_id, title) == (str(mural.id), mural.title)
    assert photo["id"] == str(mural.cover_photo_id)


def test_liking_again_notifies_once(actor_client, mural):
    for is_liked in (True, False, True):
        put_like(actor_client, mural, is_liked=is_liked)

    assert Notification.objects.count() == 1


def test_own_action_creates_nothing(user_client, mural):
    put_like(user_client, mural)

    assert not Notification.objects.exists()


def test_disabled_type_creates_nothing(actor_client):
    put_like(actor_client, MuralFactory(owner__disabled_notification_types=["like"]))

    assert not Notification.objects.exists()


def test_comments_of_one_actor_share_a_notification(user_client, actor_client, mural):
    post_comment(actor_client, mural, "First")
    post_comment(actor_client, mural, "Second")

    assert list_fields(user_client, "type", "comment_body") == [("comment", "Second")]


def test_deleted_comment_leaves_the_list(user_client, actor_client, mural):
    comment_id = post_comment(actor_client, mural).json()["id"]

    actor_client.delete(f"/comments/{comment_id}")

    assert list_fields(user_client, "type") == []


def test_like_of_a_blocked_user_leaves_the_list(user, user_client, actor, actor_client, mural):
    put_like(actor_client, mural)

    BlockFactory(blocker=user, blocked=actor)

    assert list_fields(user_client, "type") == []


def test_follow_targets_the_follower(user, user_client, actor, actor_client):
    post_follow(actor_client, user)

    expected_rows = [("follow", "user", str(actor.id))]
    assert list_fields(user_client, "type", "target_type", "target_id") == expected_rows


def test_approved_request_becomes_a_read_follow(user, user_client, actor, actor_client):
    User.objects.update(profile_public=False)
    post_follow(actor_client, user)
    assert list_fields(user_client, "type") == [("follow_request",)]

    user_client.put(f"/me/follow-requests/{actor.id}")

    assert list_fields(user_client, "type", "read") == [("follow", True)]


def test_credit_is_listed_until_it_is_removed(user, user_client):
    mural_credited.send(Mural, mural=MuralFactory(artist=user))
    assert list_fields(user_client, "type") == [("credit",)]

    Mural.objects.update(artist=None)

    assert list_fields(user_client, "type") == []


def test_credit_on_a_private_mural_creates_nothing(user):
    mural_credited.send(Mural, mural=MuralFactory(artist=user, visibility="private"))

    assert not Notification.objects.exists()
