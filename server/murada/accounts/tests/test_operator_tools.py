import pytest
from django.core.management import CommandError, call_command

from murada.accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("identifier", [" Lluna@Example.com", "@Lluna"])
def test_appoint_moderator_finds_user_by_email_or_handle(identifier):
    user = UserFactory(handle="lluna")

    call_command("appoint_moderator", identifier)

    user.refresh_from_db()
    assert user.is_moderator


def test_appoint_moderator_revokes_role():
    user = UserFactory(is_moderator=True)

    call_command("appoint_moderator", user.email, revoke=True)

    user.refresh_from_db()
    assert not user.is_moderator


def test_appoint_moderator_names_unknown_user():
    with pytest.raises(CommandError, match="nobody"):
        call_command("appoint_moderator", "nobody")


def test_created_superuser_signs_in_to_admin(client, monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", "password")
    call_command("createsuperuser", email="Operator@example.com", interactive=False)

    client.post("/admin/login/", {"username": "Operator@example.com", "password": "password"})

    assert client.get("/admin/accounts/user/").status_code == 200


def test_operator_edits_a_user_in_admin(client, user):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    form = {"handle": user.handle, "display_name": "Renamed"}

    client.post(f"/admin/accounts/user/{user.id}/change/", form)

    user.refresh_from_db()
    assert user.display_name == "Renamed"
