from uuid import UUID

import pytest
from django.utils import timezone

from murada.common.pagination import encode_cursor
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


def test_pages_return_tied_rows_exactly_once(user, user_client):
    murals = MuralFactory.create_batch(3, owner=user, created_at=timezone.now())

    first_page = user_client.get("/me/murals", {"limit": 2}).json()
    last_page = user_client.get("/me/murals", {"cursor": first_page["next_cursor"]}).json()

    ids = [row["id"] for row in first_page["results"] + last_page["results"]]
    assert ids == sorted((str(mural.id) for mural in murals), reverse=True)


@pytest.mark.parametrize(
    "cursor",
    [
        "%%%",
        "ñ",
        encode_cursor([1]),
        encode_cursor([None, None]),
        encode_cursor([{}, []]),
        encode_cursor(["9999-12-31T23:59:59-23:59", UUID(int=1)]),
    ],
)
def test_invalid_cursor_gets_400_that_names_it(user_client, cursor):
    response = user_client.get("/me/murals", {"cursor": cursor})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["cursor"])


def test_limit_over_50_gets_400_that_names_it(user_client):
    response = user_client.get("/me/murals", {"limit": 51})

    assert response.json()["fields"]["limit"][0]["code"] == "max_value"
