from datetime import timedelta

import pytest
from django.utils import timezone

from murada.accounts.services.users import update_user
from murada.accounts.tests.factories import BlockFactory, UserFactory, UserFollowFactory
from murada.murals.models import Mural
from murada.murals.services.murals import set_mural_hidden, update_mural
from murada.murals.services.publishing import apply_photo_states
from murada.murals.signals import mural_credited, mural_published
from murada.murals.tests.factories import MuralFactory
from murada.notifications.models import FanOut, Notification
from murada.notifications.services import fan_out
from murada.notifications.tasks import resume_stalled_fan_outs
from murada.routes.models import Route
from murada.routes.signals import route_published
from murada.routes.tests.factories import RouteFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def publish_mural(run_jobs):
    def publish_mural_with(**fields):
        mural = MuralFactory(published_at=None, **fields)
        with run_jobs():
            apply_photo_states(mural=mural)
        return mural

    return publish_mural_with


def list_notified_users(notification_type="new_mural"):
    notifications = Notification.objects.filter(type=notification_type)
    return [row.recipient for row in notifications.order_by("recipient__created_at")]


def test_every_batch_of_followers_is_notified(user, publish_mural, monkeypatch):
    monkeypatch.setattr(fan_out, "BATCH_SIZE", 2)
    follows = UserFollowFactory.create_batch(5, followee=user)

    publish_mural(owner=user)

    assert list_notified_users() == [follow.follower for follow in follows]
    assert not FanOut.objects.exists()


def test_pending_and_opted_out_followers_are_skipped(user, publish_mural):
    UserFollowFactory(followee=user, status="pending")
    UserFollowFactory(followee=user, follower__disabled_notification_types=["new_mural"])

    publish_mural(owner=user)

    assert list_notified_users() == []


def test_private_mural_notifies_nobody(user, publish_mural):
    UserFollowFactory(followee=user)

    publish_mural(owner=user, visibility="private")

    assert list_notified_users() == []


def test_followers_of_both_owner_and_artist_are_notified_once(user, publish_mural):
    artist = UserFactory(is_artist=True)
    artist_follower, shared_follower = UserFactory.create_batch(2)
    UserFollowFactory(follower=artist_follower, followee=artist)
    UserFollowFactory(follower=shared_follower, followee=artist)
    UserFollowFactory(follower=shared_follower, followee=user)

    publish_mural(owner=user, artist=artist)

    assert list_notified_users() == [artist_follower, shared_follower]


def test_artist_who_follows_the_owner_gets_only_the_credit(user, publish_mural):
    artist = UserFollowFactory(followee=user).follower
    UserFollowFactory(follower=user, followee=artist)

    publish_mural(owner=user, artist=artist)

    assert (list_notified_users("credit"), list_notified_users()) == ([artist], [])


def test_artists_followers_outside_the_audience_are_skipped(user, publish_mural):
    follow = UserFollowFactory()
    BlockFactory(blocker=user, blocked=follow.follower)

    publish_mural(owner=user, artist=follow.followee)
    publish_mural(artist=follow.followee, visibility="followers")

    assert list_notified_users() == []


def test_publishing_starts_one_fan_out_for_the_artist(user):
    apply_photo_states(mural=MuralFactory(published_at=None, artist=user))

    assert FanOut.objects.filter(actor=user).count() == 1


def test_artist_is_notified_when_a_private_mural_becomes_public(user, publish_mural):
    mural = publish_mural(artist=user, visibility="private")

    update_mural(owner=mural.owner, mural_id=mural.id, visibility="public")

    assert list_notified_users("credit") == [user]


@pytest.mark.parametrize(("is_hidden", "expected_count"), [(True, 0), (False, 1)])
def test_credit_set_on_a_hidden_mural_is_listed_once_it_is_restored(
    user_client, user, is_hidden, expected_count
):
    update_user(user=user, is_artist=True)
    mural = MuralFactory(status="hidden")
    update_mural(owner=mural.owner, mural_id=mural.id, artist_id=user.id)

    set_mural_hidden(mural_id=mural.id, is_hidden=is_hidden)

    assert len(user_client.get("/notifications").json()["results"]) == expected_count


def test_repeated_credit_notifies_followers_once(publish_mural, run_jobs):
    follow = UserFollowFactory()
    mural = publish_mural(artist=follow.followee)

    with run_jobs():
        mural_credited.send(Mural, mural=mural)

    assert list_notified_users() == [follow.follower]


def test_new_route_notifies_followers(user, run_jobs):
    follow = UserFollowFactory(followee=user)

    with run_jobs():
        route_published.send(Route, route=RouteFactory(owner=user))

    assert list_notified_users("new_route") == [follow.follower]


def test_periodic_task_finishes_a_fan_out_that_was_never_enqueued(user):
    follow = UserFollowFactory(followee=user)
    mural_published.send(Mural, mural=MuralFactory(owner=user))
    FanOut.objects.update(updated_at=timezone.now() - timedelta(minutes=2))

    resume_stalled_fan_outs()

    assert list_notified_users() == [follow.follower]
