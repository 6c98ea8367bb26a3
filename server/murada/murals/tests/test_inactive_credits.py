"""A linked credit is shown only while the artist could be linked again."""

import pytest
from django.core.management import call_command
from django.db import connection

from murada.accounts.models import User
from murada.accounts.services.users import update_user
from murada.accounts.tests.factories import BlockFactory, UserFactory
from murada.common.tests.rows import reload_row
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db

for_each_change = pytest.mark.parametrize("change", [{"status": "suspended"}, {"is_artist": False}])


@pytest.fixture
def artist():
    return UserFactory(is_artist=True, handle="kobalt", display_name="Kobalt")


@pytest.fixture
def mural(user, artist):
    return MuralFactory(owner=user, artist=artist)


def migrate_stored_rows():
    """Returns to the schema without inactive credits, and upgrades it with the test's rows."""
    # PostgreSQL refuses to alter a table that has deferred constraint checks.
    connection.check_constraints()
    call_command("migrate", "murals", "0004", verbosity=0)
    call_command("migrate", verbosity=0)


def reinstate_artist(artist):
    update_user(user=artist, status="active", is_artist=True)


@for_each_change
@pytest.mark.parametrize("path", ["/murals/{id}", "/murals", "/m/{id}"])
def test_suspended_or_former_artist_is_not_named(guest_client, artist, mural, change, path):
    update_user(user=artist, **change)

    response = guest_client.get(path.format(id=mural.id))

    assert (mural.title in response.text, "Kobalt" in response.text) == (True, False)


def test_suspended_artists_name_finds_no_mural(guest_client, artist, mural):
    update_user(user=artist, status="suspended")

    assert guest_client.get("/murals", {"q": "kobalt"}).json()["results"] == []


def test_artist_under_review_keeps_the_credit(artist, mural):
    update_user(user=artist, status="hidden")

    assert reload_row(mural).artist == artist


@for_each_change
def test_reinstated_artist_gets_the_credit_back(artist, mural, change):
    update_user(user=artist, **change)

    reinstate_artist(artist)

    assert reload_row(mural).artist == artist


def test_edit_without_a_credit_keeps_the_inactive_one(user_client, artist, mural):
    update_user(user=artist, status="suspended")
    user_client.patch(f"/murals/{mural.id}", {"artist_id": None, "artist_name": ""})

    reinstate_artist(artist)

    assert reload_row(mural).artist == artist


def test_new_credit_replaces_the_inactive_one(user_client, artist, mural):
    update_user(user=artist, status="suspended")
    user_client.patch(f"/murals/{mural.id}", {"artist_name": "Zeta"})

    reinstate_artist(artist)

    assert (reload_row(mural).artist, reload_row(mural).artist_name) == (None, "Zeta")


@pytest.mark.parametrize("step", [1, -1], ids=["by the artist", "by the owner"])
def test_block_removes_the_credit(create_client, artist, mural, step):
    blocker, blocked = [artist, mural.owner][::step]

    create_client(blocker).put(f"/blocks/{blocked.id}")

    assert reload_row(mural).artist is None


@pytest.mark.parametrize("owner_fields", [{}, {"owner": None}], ids=["other owner", "anonymised"])
def test_block_keeps_the_credits_on_other_murals(user_client, artist, owner_fields):
    other_mural = MuralFactory(artist=artist, **owner_fields)

    user_client.put(f"/blocks/{artist.id}")

    assert reload_row(other_mural).artist == artist


def test_unblock_restores_the_credit(user_client, artist, mural):
    user_client.put(f"/blocks/{artist.id}")

    user_client.delete(f"/blocks/{artist.id}")

    assert reload_row(mural).artist == artist


@for_each_change
def test_migration_deactivates_a_stored_credit(artist, mural, change):
    User.objects.filter(id=artist.id).update(**change)

    migrate_stored_rows()

    assert (reload_row(mural).artist, reload_row(mural).inactive_credit.artist) == (None, artist)


def test_migration_removes_a_blocked_artist_from_search(guest_client, artist, mural):
    BlockFactory(blocker=artist, blocked=mural.owner)

    migrate_stored_rows()

    assert guest_client.get("/murals", {"q": "kobalt"}).json()["results"] == []


def test_migration_keeps_an_allowed_credit(artist, mural):
    migrate_stored_rows()

    assert reload_row(mural).artist == artist
