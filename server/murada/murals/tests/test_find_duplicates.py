import pytest

from murada.murals.selectors.proximity import has_similar_title
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


def count_duplicates(client, lat, lng=2.198456):
    query = {"title": "Blue cat", "lat": lat, "lng": lng}
    return len(client.get("/murals/duplicates", query).json()["results"])


@pytest.mark.parametrize(
    ("title", "other_title", "is_expected_similar"),
    [
        ("La veïna del quart", "  VEINA DEL QUART ", True),
        ("El gat", "Gat blau", True),
        ("Blue octopus", "Blue octupus", True),
        ("La veïna", "La balena", False),
        ("Blue cat", "Blue whale", False),
        ("🐙", "Blue cat", False),
    ],
)
def test_title_similarity(title, other_title, is_expected_similar):
    assert has_similar_title(title, other_title) is is_expected_similar


@pytest.mark.parametrize(("lat", "expected_count"), [(41.40025, 1), (41.40027, 0)])
def test_radius_is_15_metres(user_client, lat, expected_count):
    MuralFactory(title="Blue cat")

    assert count_duplicates(user_client, lat) == expected_count


def test_omits_another_title(user_client):
    MuralFactory(title="Red tram")

    assert count_duplicates(user_client, 41.400123) == 0


def test_omits_a_private_mural(user_client):
    MuralFactory(title="Blue cat", visibility="private")

    assert count_duplicates(user_client, 41.400123) == 0


def test_hidden_location_matches_only_at_its_public_position(user_client):
    MuralFactory(title="Blue cat", is_location_hidden=True)

    assert count_duplicates(user_client, 41.400123) == 0
    assert count_duplicates(user_client, 41.4, 2.198) == 1


def test_own_hidden_location_matches_at_its_exact_position(user, user_client):
    MuralFactory(title="Blue cat", is_location_hidden=True, owner=user)

    assert count_duplicates(user_client, 41.400123) == 1
