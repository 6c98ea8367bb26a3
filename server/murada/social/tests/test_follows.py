import pytest

from murada.accounts.models import User, UserFollow
from murada.accounts.signals import user_changed
from murada.accounts.tests.factories import BlockFactory, UserFactory, UserFollowFactory
from murada.common.tests.rows import list_ids, reload_row
from murada.social.tasks import approve_pending_follows
from murada.social.tests.helpers import list_result_ids, post_follow

pytestmark = pytest.mark.django_db


def get_counts(follower, followee):
    return reload_row(follower).following_count, reload_row(followee).follower_count


def test_following_a_public_profile_is_accepted(user_client):
    response = post_follow(user_client, UserFactory())

    assert response.json() == {"status": "accepted", "follower_count": 1}


def test_repeated_follow_is_counted_once(user, user_client):
    followee = UserFactory()
    post_follow(user_client, followee)

    post_follow(user_client, followee)

    assert get_counts(user, followee) == (1, 1)


def test_following_a_private_profile_is_pending_and_uncounted(user_client):
    response = post_follow(user_client, UserFactory(profile_public=False))

    assert response.json() == {"status": "pending", "follower_count": 0}


def test_following_oneself_gets_400_that_names_the_cause(user, user_client):
    response = post_follow(user_client, user)

    assert (response.status_code, response.json()["code"]) == (400, "cannot_follow_self")


def test_following_a_blocker_gets_404(user, user_client):
    assert post_follow(user_client, BlockFactory(blocked=user).blocker).status_code == 404


def test_repeated_unfollow_decrements_the_counts_once(user, user_client, create_client):
    followee = UserFactory()
    post_follow(create_client(UserFactory()), followee)
    post_follow(user_client, followee)
    user_client.delete(f"/follows/user/{followee.id}")

    response = user_client.delete(f"/follows/user/{followee.id}")

    assert (response.status_code, get_counts(user, followee)) == (204, (0, 1))


def test_unknown_target_type_gets_400(user, user_client):
    assert user_client.delete(f"/follows/mural/{user.id}").status_code == 400


def test_removing_a_follower_ends_the_follow(user, user_client, create_client):
    follower = UserFactory()
    post_follow(create_client(follower), user)

    user_client.delete(f"/me/followers/{follower.id}")

    assert (UserFollow.objects.count(), get_counts(follower, user)) == (0, (0, 0))


class TestFollowRequests:
    @pytest.fixture
    def requester(self, user):
        User.objects.filter(id=user.id).update(profile_public=False)
        return UserFollowFactory(followee=user, status="pending").follower

    def test_lists_only_pending_followers(self, user, user_client, requester):
        UserFollowFactory(followee=user)

        assert list_result_ids(user_client, "/me/follow-requests") == list_ids([requester])

    def test_repeated_approval_is_counted_once(self, user, user_client, requester):
        user_client.put(f"/me/follow-requests/{requester.id}")

        user_client.put(f"/me/follow-requests/{requester.id}")

        assert get_counts(requester, user) == (1, 1)

    def test_approving_a_missing_request_gets_404(self, user_client):
        assert user_client.put(f"/me/follow-requests/{UserFactory().id}").status_code == 404

    def test_declining_deletes_the_request(self, user_client, requester):
        user_client.delete(f"/me/follow-requests/{requester.id}")

        assert not UserFollow.objects.exists()

    def test_declining_keeps_an_accepted_follow(self, user, user_client):
        follow = UserFollowFactory(followee=user)

        user_client.delete(f"/me/follow-requests/{follow.follower_id}")

        assert UserFollow.objects.exists()

    def test_going_public_approves_pending_requests(self, user, requester, run_jobs):
        User.objects.update(profile_public=True)

        with run_jobs():
            user_changed.send(User, user=reload_row(user), changed_fields={"profile_public"})

        assert get_counts(requester, user) == (1, 1)

    def test_periodic_task_keeps_requests_of_private_profiles(self, requester):
        approve_pending_follows()

        assert UserFollow.objects.get().status == "pending"
