import re
from types import SimpleNamespace

import pytest
from rest_framework.test import APIClient

from murada.accounts.tests.identity_provider import identity_provider

__all__ = ["identity_provider"]


@pytest.fixture(autouse=True)
def use_fast_password_hasher(settings):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]


@pytest.fixture
def request_mail(db, guest_client, run_jobs, mailoutbox):
    """Returns a function that requests a sign-in mail and returns it with its token and code."""

    def request_sign_in_mail(email="name@example.com", **body):
        with run_jobs():
            response = guest_client.post("/auth/magic", {"email": email, **body})
        assert response.status_code == 202
        message = mailoutbox[-1]
        return SimpleNamespace(
            message=message,
            token=re.search(r"#token=(\S+)", message.body)[1],
            code=re.search(r": (\d{6})$", message.body, re.MULTILINE)[1],
        )

    return request_sign_in_mail


@pytest.fixture
def create_bearer_client():
    def create_client_with(access):
        return APIClient(headers={"Authorization": f"Bearer {access}"})

    return create_client_with
