import pytest
from django.utils import timezone

from murada.accounts.tests.factories import BlockFactory, UserFactory, UserFollowFactory
from murada.common.tests.rows import list_ids
from murada.murals.tests.factories import MuralFactory
from murada.routes.tests.factories import RouteFactory
from murada.social.tests.helpers import list_result_ids

pytestmark = pytest.mark.django_db


@pytest.fixture
def followee(user):
    return UserFollowFactory(follower=user, followee__is_artist=True).followee


def list_all_pages(client, *, limit):
    ids, parameters = [], {"limit": limit}
    while True:
        page = client.get("/feed", parameters).json()
        ids += [row["id"] for row in page["results"]]
        if page["next_cursor"] is None:
            return ids
        parameters["cursor"] = page["next_cursor"]


def test_merges_murals_and_routes_newest_first(user_client, followee):
    items = [factory(owner=followee) for factory in (MuralFactory, RouteFactory, MuralFactory)]

    assert list_result_ids(user_client, "/feed") == list_ids(reversed(items))


def test_includes_a_work_credited_to_a_followed_artist(user_client, followee):
    MuralFactory(artist=followee)

    [row] = user_client.get("/feed").json()["results"]

    assert (row["is_credit"], row["mural"]["artist"]["id"]) == (True, str(followee.id))


def test_mural_of_a_followed_owner_and_artist_appears_once_as_a_post(user_client, followee):
    MuralFactory(owner=followee, artist=followee)

    assert [row["is_credit"] for row in user_client.get("/feed").json()["results"]] == [False]


def test_includes_followers_only_murals(user_client, followee):
    mural = MuralFactory(owner=followee, visibility="followers")

    assert list_result_ids(user_client, "/feed") == list_ids([mural])


def test_omits_items_outside_the_viewers_audience(user, user_client, followee):
    MuralFactory()
    MuralFactory(owner=UserFollowFactory(follower=user, status="pending").followee)
    MuralFactory(owner=followee, visibility="private")
    MuralFactory(owner=followee, published_at=None)
    MuralFactory(owner=followee, status="hidden")
    MuralFactory(artist=followee, visibility="followers")
    MuralFactory(artist=followee, owner=BlockFactory(blocker=user).blocked)
    RouteFactory(owner=followee, is_incomplete=True)

    assert list_result_ids(user_client, "/feed") == []


@pytest.mark.parametrize("limit", [1, 2, 5])
def test_pages_return_tied_items_of_many_users_exactly_once(user, user_client, limit):
    published_at = timezone.now()
    owners = UserFactory.create_batch(4)
    items = []
    for owner in owners:
        UserFollowFactory(follower=user, followee=owner)
        items.append(MuralFactory(owner=owner, artist=owners[0], published_at=published_at))
        items.append(RouteFactory(owner=owner, published_at=published_at))

    assert list_all_pages(user_client, limit=limit) == sorted(list_ids(items), reverse=True)


def test_invalid_cursor_gets_400(user_client):
    assert user_client.get("/feed", {"cursor": "x"}).json()["code"] == "invalid_cursor"


def test_guest_gets_401(guest_client):
    assert guest_client.get("/feed").status_code == 401
