import pytest
from django.utils import timezone

from murada.accounts.tests.factories import BlockFactory, UserFactory, UserFollowFactory
from murada.common.tests.rows import list_ids
from murada.murals.models import Sighting
from murada.murals.tests.factories import MuralFactory
from murada.routes.tests.factories import RouteFactory
from murada.social.tests.helpers import list_result_ids

pytestmark = pytest.mark.django_db

LIST_NAMES = ["murals", "routes", "followers", "following"]


@pytest.fixture
def private_user():
    """A private profile with one row in each of its lists."""
    owner = UserFactory(profile_public=False)
    MuralFactory(owner=owner)
    RouteFactory(owner=owner)
    UserFollowFactory(follower=owner)
    UserFollowFactory(followee=owner)
    return owner


@pytest.mark.parametrize("handle", ["lluna", "LLuna", "@lluna"])
def test_handle_matches_as_people_type_it(guest_client, handle):
    UserFactory(handle="lluna")

    assert guest_client.get(f"/users/{handle}").json()["user"]["handle"] == "lluna"


@pytest.mark.parametrize("handle", ["nobody", "%00"])
def test_unknown_handle_gets_404(guest_client, handle):
    assert guest_client.get(f"/users/{handle}").status_code == 404


def test_profile_of_a_blocker_gets_404(user, user_client):
    blocker = BlockFactory(blocked=user).blocker

    assert user_client.get(f"/users/{blocker.handle}").status_code == 404


def test_count_and_cover_ignore_murals_that_the_viewer_may_not_see(user, guest_client):
    public_mural = MuralFactory(owner=user)
    MuralFactory(owner=user, visibility="followers")

    profile = guest_client.get(f"/users/{user.handle}").json()

    expected = (1, str(public_mural.cover_photo_id))
    assert (profile["mural_count"], profile["cover_photo"]["id"]) == expected


def test_artist_profile_counts_the_works_that_the_viewer_has_seen(user, user_client):
    artist = UserFactory(is_artist=True)
    seen_mural, _ = MuralFactory.create_batch(2, artist=artist)
    MuralFactory(owner=artist)
    Sighting.objects.create(user=user, mural=seen_mural, state="seen", seen_at=timezone.now())

    profile = user_client.get(f"/users/{artist.handle}").json()

    assert (profile["seen_credited_count"], profile["credited_count"]) == (1, 2)


def test_credited_works_lead_across_pages(guest_client):
    artist = UserFactory(is_artist=True)
    credited_mural, posted_mural = MuralFactory(artist=artist), MuralFactory(owner=artist)
    path = f"/users/{artist.handle}/murals"

    first_page = guest_client.get(path, {"limit": 1}).json()
    remaining_ids = list_result_ids(guest_client, path, cursor=first_page["next_cursor"])

    ids = [first_page["results"][0]["id"], *remaining_ids]
    assert ids == list_ids([credited_mural, posted_mural])


def test_incomplete_route_is_not_listed_for_others(user, guest_client):
    RouteFactory(owner=user, is_incomplete=True)

    assert list_result_ids(guest_client, f"/users/{user.handle}/routes") == []


def test_private_profile_hides_its_content_from_a_pending_follower(user, user_client, private_user):
    UserFollowFactory(follower=user, followee=private_user, status="pending")

    profile = user_client.get(f"/users/{private_user.handle}").json()

    names = ["can_view_content", "mural_count", "cover_photo"]
    assert [profile[name] for name in names] == [False, 0, None]
    assert profile["user"]["follow_status"] == "pending"


@pytest.mark.parametrize("list_name", LIST_NAMES)
def test_private_profile_list_is_empty_for_a_non_follower(user_client, private_user, list_name):
    assert list_result_ids(user_client, f"/users/{private_user.handle}/{list_name}") == []


@pytest.mark.parametrize("list_name", LIST_NAMES)
def test_private_profile_list_is_open_to_a_follower(user, user_client, private_user, list_name):
    UserFollowFactory(follower=user, followee=private_user)

    assert list_result_ids(user_client, f"/users/{private_user.handle}/{list_name}") != []


def test_follow_request_count_is_for_the_owner_only(user_client, create_client, private_user):
    UserFollowFactory(followee=private_user, status="pending")
    path = f"/users/{private_user.handle}"

    clients = [create_client(private_user), user_client]

    assert [client.get(path).json()["follow_request_count"] for client in clients] == [1, 0]


def test_followers_carry_the_viewers_follow_status_once_each(user, user_client):
    follow = UserFollowFactory()
    UserFollowFactory(follower=follow.follower)
    UserFollowFactory(follower=user, followee=follow.follower)

    rows = user_client.get(f"/users/{follow.followee.handle}/followers").json()["results"]

    assert [row["follow_status"] for row in rows] == ["accepted"]


def test_followers_continue_after_the_cursor(user, guest_client):
    older_follow, _ = UserFollowFactory.create_batch(2, followee=user)
    path = f"/users/{user.handle}/followers"
    cursor = guest_client.get(path, {"limit": 1}).json()["next_cursor"]

    assert list_result_ids(guest_client, path, cursor=cursor) == list_ids([older_follow.follower])
