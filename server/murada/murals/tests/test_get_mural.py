import pytest
from django.utils import timezone

from murada.accounts.tests.factories import UserFactory, UserFollowFactory
from murada.murals.tests.factories import CommentFactory, MuralFactory

pytestmark = pytest.mark.django_db


def get_detail(client, mural):
    return client.get(f"/murals/{mural.id}").json()


def list_titles(murals):
    return [mural["title"] for mural in murals]


def test_followers_only_mural_returns_404_for_guest(guest_client):
    assert get_detail(guest_client, MuralFactory(visibility="followers"))["code"] == "not_found"


def test_hidden_location_is_exact_only_for_the_owner(user, user_client, guest_client):
    mural = MuralFactory(
        owner=user, is_location_hidden=True, address="Pallars, 12", address_without_number="Pallars"
    )

    own_detail, guest_detail = get_detail(user_client, mural), get_detail(guest_client, mural)

    assert (own_detail["lat"], own_detail["address"]) == (41.400123, "Pallars, 12")
    assert (guest_detail["lat"], guest_detail["address"]) == (41.4, "Pallars")


@pytest.mark.parametrize(
    ("role", "expected_flags"),
    [
        ("owner", {"can_edit", "can_delete"}),
        ("artist", {"can_remove_credit", "can_report"}),
        (None, {"can_report"}),
    ],
)
def test_permission_flags_follow_the_role(user, user_client, role, expected_flags):
    detail = get_detail(user_client, MuralFactory(**({role: user} if role else {})))

    assert {name for name in detail if name.startswith("can_") and detail[name]} == expected_flags


def test_includes_the_follow_status_towards_the_artist(user, user_client):
    mural = MuralFactory(artist=UserFollowFactory(follower=user, status="pending").followee)

    assert get_detail(user_client, mural)["artist_follow_status"] == "pending"


def test_includes_the_three_latest_comments(guest_client):
    mural = MuralFactory()
    for body in "abcd":
        CommentFactory(mural=mural, body=body)

    comments = get_detail(guest_client, mural)["latest_comments"]

    assert [comment["body"] for comment in comments] == ["d", "c", "b"]


def test_nearby_is_ordered_by_distance_in_metres(guest_client):
    mural = MuralFactory(lat=60, lng=25)
    MuralFactory(title="North", lat=60.001, lng=25)
    MuralFactory(title="East", lat=60, lng=25.0015)

    nearby = get_detail(guest_client, mural)["nearby"]

    assert [(row["title"], row["distance_m"]) for row in nearby] == [
        ("East", 83.4),
        ("North", 111.2),
    ]


def test_nearby_omits_private_gone_and_distant_murals(guest_client):
    MuralFactory(visibility="private")
    MuralFactory(gone_at=timezone.now())
    MuralFactory(lat=41.42)

    assert get_detail(guest_client, MuralFactory())["nearby"] == []


def test_more_by_a_linked_artist_lists_their_other_visible_works(guest_client):
    artist = UserFactory(is_artist=True)
    MuralFactory(title="Other", artist=artist)
    MuralFactory(artist=artist, visibility="private")

    detail = get_detail(guest_client, MuralFactory(artist=artist))

    assert list_titles(detail["more_by_artist"]) == ["Other"]


def test_more_by_a_named_artist_ignores_case_accents_and_spacing(guest_client):
    MuralFactory(title="Other", artist_name="LA  VEÏNA")
    MuralFactory(artist_name="La Vella")

    detail = get_detail(guest_client, MuralFactory(artist_name="la veina"))

    assert list_titles(detail["more_by_artist"]) == ["Other"]


def test_uncredited_murals_are_not_by_the_same_artist(guest_client):
    MuralFactory()

    assert get_detail(guest_client, MuralFactory())["more_by_artist"] == []


def test_query_count_does_not_grow_with_rows(user_client, count_queries):
    mural, _ = MuralFactory.create_batch(2, artist_name="Veïna")
    expected_count = count_queries(user_client, f"/murals/{mural.id}")
    MuralFactory.create_batch(3, artist_name="Veïna")
    CommentFactory.create_batch(3, mural=mural)

    assert count_queries(user_client, f"/murals/{mural.id}") == expected_count
