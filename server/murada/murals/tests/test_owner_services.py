import pytest

from murada.accounts.models import User
from murada.accounts.signals import user_changed
from murada.murals.models import Mural
from murada.murals.services.murals import set_mural_hidden
from murada.murals.services.owners import detach_user_murals
from murada.murals.signals import murals_changed
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


def test_location_setting_updates_existing_murals(user, sent_signals):
    MuralFactory(owner=user)
    sent_signals.clear()
    user.show_location = False

    user_changed.send(User, user=user, changed_fields={"show_location"})

    assert (Mural.objects.get().public_lat, sent_signals) == (41.4, [murals_changed])


def test_account_deletion_erases_the_users_murals(user, run_jobs):
    MuralFactory(owner=user)

    with run_jobs():
        detach_user_murals(user=user, should_keep_public=False)

    assert not Mural.objects.exists()


def test_account_deletion_removes_the_users_credits(user):
    MuralFactory(artist=user)

    detach_user_murals(user=user, should_keep_public=False)

    assert Mural.objects.get().artist is None


def test_anonymising_keeps_public_murals_at_their_public_position(user, run_jobs):
    MuralFactory(owner=user, is_location_hidden=True)
    MuralFactory(owner=user, visibility="followers")

    with run_jobs():
        detach_user_murals(user=user, should_keep_public=True)

    assert list(Mural.objects.values_list("owner", "lat")) == [(None, 41.4)]


def test_moderation_does_not_restore_a_deleted_mural():
    set_mural_hidden(mural_id=MuralFactory(status="deleted").id, is_hidden=False)

    assert Mural.objects.get().status == "deleted"
