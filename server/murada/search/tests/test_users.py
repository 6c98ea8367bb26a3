import pytest

from murada.accounts.services.users import get_or_create_user
from murada.accounts.tests.factories import UserFactory
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


def list_handles(client, **parameters):
    return [row["handle"] for row in client.get("/users", parameters).json()["results"]]


@pytest.mark.parametrize("q", ["@nuv_art", "NÚRIA", "nur"])
def test_matches_the_handle_or_display_name(guest_client, q):
    get_or_create_user(email="a@example.com", handle="nuv_art", display_name="Núria")
    get_or_create_user(email="b@example.com", handle="other", display_name="Other")

    assert list_handles(guest_client, q=q) == ["nuv_art"]


def test_does_not_match_the_email_address(guest_client):
    get_or_create_user(email="confidential@example.com")

    assert list_handles(guest_client, q="confidential") == []


def test_artists_come_first(guest_client):
    UserFactory(handle="popular", follower_count=9)
    UserFactory(handle="artist", is_artist=True)

    assert list_handles(guest_client) == ["artist", "popular"]


def test_second_page_continues_after_the_artists(guest_client):
    UserFactory(handle="explorer")
    UserFactory(is_artist=True)
    cursor = guest_client.get("/users", {"limit": 1}).json()["next_cursor"]

    assert list_handles(guest_client, cursor=cursor) == ["explorer"]


def test_is_artist_keeps_only_artists(guest_client):
    UserFactory()
    UserFactory(handle="artist", is_artist=True)

    assert list_handles(guest_client, is_artist=True) == ["artist"]


def test_omits_a_user_hidden_by_reports(guest_client):
    UserFactory(status="hidden")

    assert list_handles(guest_client) == []


def test_query_count_does_not_grow_with_rows(user_client, count_queries):
    expected_count = count_queries(user_client, "/users")
    MuralFactory(artist=UserFactory(is_artist=True))

    assert count_queries(user_client, "/users") == expected_count


def test_artist_names_group_the_spellings_of_a_credit(guest_client):
    MuralFactory(artist_name="Núvol")
    MuralFactory(artist_name="NUVOL")

    [artist] = guest_client.get("/artist-names", {"q": "nuv"}).json()["results"]

    assert artist["mural_count"] == 2
