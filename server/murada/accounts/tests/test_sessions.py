from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from django.db import connection
from django.utils import timezone

from murada.accounts import tasks
from murada.accounts.models import Device, Session, User
from murada.accounts.services.sessions import refresh_session, start_session
from murada.accounts.tests.factories import UserFactory


@pytest.fixture
def tokens(user):
    return start_session(user=user)


@pytest.fixture
def post_refresh(guest_client):
    return lambda token: guest_client.post("/auth/refresh", {"refresh": token})


def test_authentication_takes_one_query(tokens, create_bearer_client, count_queries):
    assert count_queries(create_bearer_client(tokens.access), "/me") == 1


@pytest.mark.parametrize("access", ["not-a-token", "two words", "é"])
def test_malformed_access_token_returns_401(create_bearer_client, access):
    assert create_bearer_client(access).get("/me").status_code == 401


def test_refresh_token_is_not_an_access_token(tokens, create_bearer_client):
    assert create_bearer_client(tokens.refresh).get("/me").status_code == 401


def test_access_token_expires_after_15_minutes(tokens, create_bearer_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert create_bearer_client(tokens.access).get("/me").status_code == 401


def test_refresh_ignores_expired_bearer_token(tokens, create_bearer_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=59))

    client = create_bearer_client(tokens.access)
    access = client.post("/auth/refresh", {"refresh": tokens.refresh}).json()["access"]

    assert create_bearer_client(access).get("/me").status_code == 200


def test_refresh_token_expires_after_60_days(tokens, post_refresh, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=61))

    assert post_refresh(tokens.refresh).status_code == 401


def test_previous_refresh_token_works_after_lost_response(tokens, post_refresh):
    post_refresh(tokens.refresh)

    successor = post_refresh(tokens.refresh).json()["refresh"]

    assert post_refresh(successor).status_code == 200


def test_previous_refresh_token_is_refused_once_successor_is_used(tokens, post_refresh):
    post_refresh(post_refresh(tokens.refresh).json()["refresh"])

    assert post_refresh(tokens.refresh).status_code == 401


@pytest.mark.django_db(transaction=True)
def test_concurrent_refreshes_rotate_once(tokens):
    def refresh_in_thread(token):
        try:
            return refresh_session(refresh=token)
        finally:
            connection.close()

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(refresh_in_thread, [tokens.refresh] * 3))

    assert Session.objects.get().generation == 1


@pytest.mark.parametrize("status", ["suspended", "deleted"])
def test_tokens_of_disabled_user_return_401(tokens, post_refresh, create_bearer_client, status):
    User.objects.update(status=status)

    assert create_bearer_client(tokens.access).get("/me").status_code == 401
    assert post_refresh(tokens.refresh).status_code == 401


def test_sign_out_ends_only_its_session(
    user, tokens, post_refresh, create_bearer_client, guest_client
):
    other_tokens = start_session(user=user)

    guest_client.post("/auth/sign-out", {"refresh": tokens.refresh})

    assert create_bearer_client(tokens.access).get("/me").status_code == 401
    assert post_refresh(tokens.refresh).status_code == 401
    assert post_refresh(other_tokens.refresh).status_code == 200


def test_sign_out_removes_push_token(tokens, create_bearer_client):
    client = create_bearer_client(tokens.access)
    assert client.put("/me/device", {"push_token": "abc"}).status_code == 204

    client.post("/auth/sign-out", {"refresh": tokens.refresh})

    assert not Device.objects.exists()


def test_push_token_moves_to_next_user_of_device(tokens, create_bearer_client):
    next_user = UserFactory()

    for access in (tokens.access, start_session(user=next_user).access):
        create_bearer_client(access).put("/me/device", {"push_token": "abc"})

    assert Device.objects.get().user == next_user


def test_periodic_task_deletes_only_expired_sessions(user, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=61))
    start_session(user=user)

    tasks.delete_expired_credentials()

    assert Session.objects.count() == 1
