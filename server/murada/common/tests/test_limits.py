import pytest

from murada.accounts.tests.factories import UserFactory
from murada.common.throttles import WriteThrottle

pytestmark = pytest.mark.django_db


@pytest.fixture
def throttled_client(user_client, monkeypatch):
    """A client that has used its only write."""
    monkeypatch.setitem(WriteThrottle.THROTTLE_RATES, "write", "1/hour")
    user_client.patch("/me", {"bio": "First"})
    return user_client


def test_json_body_over_the_limit_gets_413_that_names_it(user_client):
    response = user_client.patch("/me", {"bio": "a" * 256 * 1024})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
    assert "256 KB" in response.json()["message"]


def test_write_past_the_rate_gets_429(throttled_client):
    response = throttled_client.patch("/me", {"bio": "Second"})

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_write_rate_does_not_limit_reads(throttled_client):
    assert throttled_client.get("/me").status_code == 200


@pytest.mark.usefixtures("throttled_client")
def test_write_rate_does_not_limit_another_user(create_client):
    assert create_client(UserFactory()).patch("/me", {"bio": "First"}).status_code == 200
