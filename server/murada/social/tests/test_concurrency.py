from concurrent.futures import ThreadPoolExecutor
from functools import partial
from itertools import permutations
from uuid import uuid4

import pytest
from django.db import connection

from murada.accounts.models import User, UserFollow
from murada.accounts.tests.factories import UserFactory
from murada.common.tests.rows import reload_row
from murada.murals.tests.factories import MuralFactory
from murada.notifications.models import Notification
from murada.social.tests.helpers import post_comment, post_follow, put_like

pytestmark = pytest.mark.django_db(transaction=True)


def send_concurrently(requests):
    """Sends each request from its own thread and returns the set of status codes."""

    def send_request(request):
        try:
            return request().status_code
        finally:
            connection.close()

    with ThreadPoolExecutor(len(requests)) as executor:
        return set(executor.map(send_request, requests))


def test_50_users_liking_twice_give_50_likes_and_one_notification_each(create_client):
    mural, users = MuralFactory(), UserFactory.create_batch(50)
    write_ids = {user: uuid4() for user in users}
    requests = [
        partial(put_like, create_client(user), mural, write_id=write_ids[user])
        for user in users
        for _ in range(2)
    ]

    status_codes = send_concurrently(requests)

    actor_ids = Notification.objects.values_list("actor_id", flat=True)
    assert (status_codes, reload_row(mural).like_count) == ({200}, 50)
    assert sorted(actor_ids) == sorted(user.id for user in users)


def test_replayed_comments_are_counted_once(create_client):
    mural = MuralFactory()
    comment_ids = {user: uuid4() for user in UserFactory.create_batch(8)}
    requests = [
        partial(post_comment, create_client(user), mural, comment_id=comment_id)
        for user, comment_id in [*comment_ids.items()] * 2
    ]

    assert (send_concurrently(requests), reload_row(mural).comment_count) == ({201}, 8)


def test_mutual_follows_and_blocks_keep_counters_equal_to_rows(create_client):
    users = UserFactory.create_batch(5)
    requests = [partial(post_follow, create_client(a), b) for a, b in permutations(users, 2)]
    requests.insert(10, partial(create_client(users[0]).put, f"/blocks/{users[1].id}"))

    status_codes = send_concurrently(requests)

    counts = sorted(User.objects.values_list("follower_count", "following_count"))
    assert status_codes <= {200, 204, 404}
    assert (UserFollow.objects.count(), counts) == (18, [(3, 3)] * 2 + [(4, 4)] * 3)
