import pytest
from django.core.cache import cache
from django.db import connection
from django.test.utils import CaptureQueriesContext
from hypothesis import HealthCheck, settings
from rest_framework.test import APIClient

from murada.accounts.tests.factories import UserFactory

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=30,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture
def create_client():
    """Returns a function that creates an API client for a user, or for a guest with None."""

    def create_client_for(user):
        client = APIClient()
        if user is not None:
            client.force_authenticate(user)
        return client

    return create_client_for


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def user_client(create_client, user):
    return create_client(user)


@pytest.fixture
def guest_client(create_client):
    return create_client(None)


@pytest.fixture
def run_jobs(django_capture_on_commit_callbacks):
    """Returns a context manager that runs, on exit, the jobs enqueued inside it."""
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def count_queries():
    """Returns a function that counts the SQL queries of one successful GET."""

    def count_get_queries(client, path, parameters=None):
        with CaptureQueriesContext(connection) as queries:
            assert client.get(path, parameters).status_code == 200
        return len(queries)

    return count_get_queries
