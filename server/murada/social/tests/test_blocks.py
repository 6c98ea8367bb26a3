import pytest

from murada.accounts.models import Block, UserFollow
from murada.accounts.tests.factories import BlockFactory, UserFactory
from murada.common.tests.rows import list_ids, reload_row
from murada.routes.tests.factories import RouteFactory
from murada.social.tests.helpers import list_result_ids, post_follow

pytestmark = pytest.mark.django_db


def test_block_ends_follows_in_both_directions(user, user_client, create_client):
    other_user = UserFactory()
    post_follow(user_client, other_user)
    post_follow(create_client(other_user), user)

    user_client.put(f"/blocks/{other_user.id}")

    counts = (reload_row(user).follower_count, reload_row(user).following_count)
    assert (UserFollow.objects.count(), counts) == (0, (0, 0))


def test_block_ends_follows_of_the_blockers_routes(user, user_client, create_client):
    route, other_user = RouteFactory(owner=user), UserFactory()
    post_follow(create_client(other_user), route)

    user_client.put(f"/blocks/{other_user.id}")

    assert reload_row(route).follower_count == 0


def test_repeated_block_succeeds(user, user_client):
    block = BlockFactory(blocker=user)

    assert user_client.put(f"/blocks/{block.blocked_id}").status_code == 204


def test_blocking_oneself_gets_400(user, user_client):
    assert user_client.put(f"/blocks/{user.id}").json()["code"] == "cannot_block_self"


def test_unblock_keeps_the_other_users_block(user, user_client):
    block = BlockFactory(blocker=user)
    reverse_block = BlockFactory(blocker=block.blocked, blocked=user)

    user_client.delete(f"/blocks/{block.blocked_id}")

    assert list(Block.objects.all()) == [reverse_block]


def test_list_holds_only_own_blocks_newest_first(user, user_client):
    older_block, newer_block = BlockFactory.create_batch(2, blocker=user)
    BlockFactory(blocked=user)

    expected_ids = list_ids([newer_block.blocked, older_block.blocked])
    assert list_result_ids(user_client, "/blocks") == expected_ids
