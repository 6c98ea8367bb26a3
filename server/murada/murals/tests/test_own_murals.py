import pytest

from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


def test_lists_an_unpublished_mural(user, user_client):
    mural = MuralFactory(owner=user, published_at=None)

    response = user_client.get("/me/murals")

    assert [row["id"] for row in response.json()["results"]] == [str(mural.id)]


def test_omits_murals_of_other_users(user_client):
    MuralFactory()

    assert user_client.get("/me/murals").json()["results"] == []


def test_guest_gets_401(guest_client):
    assert guest_client.get("/me/murals").status_code == 401


def test_query_count_does_not_grow_with_rows(user, user_client, count_queries):
    MuralFactory(owner=user)
    expected_count = count_queries(user_client, "/me/murals")
    MuralFactory.create_batch(3, owner=user)

    assert count_queries(user_client, "/me/murals") == expected_count
