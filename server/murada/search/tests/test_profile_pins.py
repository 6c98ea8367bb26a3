import pytest

from murada.accounts.tests.factories import UserFactory
from murada.murals.tests.factories import MuralFactory
from murada.search.selectors.pins import MAX_PIN_COUNT
from murada.search.tests.murals import insert_murals

pytestmark = pytest.mark.django_db


def request_pins(client, handle):
    return client.get("/murals/pins", {"bbox": "-180,-85,180,85", "zoom": 1, "profile": handle})


def list_properties(client, user, name):
    features = request_pins(client, user.handle).json()["features"]
    return [feature["properties"][name] for feature in features]


def test_profile_keeps_an_artists_uploads_and_credits(guest_client):
    artist = UserFactory(is_artist=True)
    MuralFactory(title="Uploaded", owner=artist)
    MuralFactory(title="Credited", artist=artist)
    MuralFactory(title="Unrelated")

    assert sorted(list_properties(guest_client, artist, "title")) == ["Credited", "Uploaded"]


def test_profile_with_too_many_pins_is_counted_in_cells(guest_client):
    artist = UserFactory(is_artist=True)
    insert_murals([{"artist": artist}] * (MAX_PIN_COUNT + 1) + [{}])

    assert list_properties(guest_client, artist, "mural_count") == [MAX_PIN_COUNT + 1]


def test_private_profile_has_no_pins_for_a_non_follower(guest_client):
    owner = UserFactory(profile_public=False)
    MuralFactory(owner=owner)

    assert list_properties(guest_client, owner, "id") == []


def test_unknown_profile_returns_404(guest_client):
    assert request_pins(guest_client, "nobody").status_code == 404
