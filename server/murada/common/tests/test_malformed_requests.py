import pytest

from murada.common.pagination import encode_cursor

pytestmark = pytest.mark.django_db


def test_cursor_with_a_nul_character_gets_400(guest_client):
    response = guest_client.get("/tags", {"cursor": encode_cursor(["\0"])})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_cursor")


def test_too_many_query_parameters_get_400_in_the_error_shape(guest_client):
    response = guest_client.get("/murals", {"tag": ["cat"] * 1001})

    assert (response.status_code, response.json()["code"]) == (400, "invalid")


@pytest.mark.parametrize(
    "body",
    ["[]", "null", '{"bio": "a\\u0000"}', '{"bio": "\\ud800"}', '{"home_lat": 1e999}'],
    ids=["array", "null", "nul_character", "lone_surrogate", "huge_number"],
)
def test_malformed_body_gets_400(user_client, body):
    response = user_client.patch("/me", body, content_type="application/json")

    assert response.status_code == 400
