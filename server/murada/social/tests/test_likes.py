from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from murada.accounts.tests.factories import UserFactory
from murada.murals.tests.factories import MuralFactory
from murada.social.models import ToggleReceipt
from murada.social.tasks import purge_toggle_receipts
from murada.social.tests.helpers import put_like

pytestmark = pytest.mark.django_db


def test_like_returns_state_and_count(user_client):
    assert put_like(user_client, MuralFactory()).json() == {"is_liked": True, "like_count": 1}


def test_second_like_is_not_counted(user_client):
    mural = MuralFactory()
    put_like(user_client, mural)

    assert put_like(user_client, mural).json()["like_count"] == 1


def test_unlike_decrements_the_count(user_client):
    mural = MuralFactory()
    put_like(user_client, mural)

    response = put_like(user_client, mural, is_liked=False)

    assert response.json() == {"is_liked": False, "like_count": 0}


def test_late_replay_does_not_undo_a_newer_toggle(user_client):
    mural, write_id = MuralFactory(), uuid4()
    put_like(user_client, mural, write_id=write_id)
    put_like(user_client, mural, is_liked=False)

    response = put_like(user_client, mural, write_id=write_id)

    assert response.json() == {"is_liked": False, "like_count": 0}


def test_coalesced_toggle_with_a_reused_id_is_applied(user_client):
    mural, write_id = MuralFactory(), uuid4()
    put_like(user_client, mural, write_id=write_id)

    response = put_like(user_client, mural, is_liked=False, write_id=write_id)

    assert response.json() == {"is_liked": False, "like_count": 0}


def test_id_of_another_user_gets_409(user_client, create_client):
    mural, write_id = MuralFactory(), uuid4()
    put_like(create_client(UserFactory()), mural, write_id=write_id)

    assert put_like(user_client, mural, write_id=write_id).status_code == 409


def test_private_mural_gets_404(user_client):
    assert put_like(user_client, MuralFactory(visibility="private")).status_code == 404


def test_guest_gets_401(guest_client):
    assert put_like(guest_client, MuralFactory()).status_code == 401


def test_purge_deletes_only_expired_receipts(user):
    expired_at = timezone.now() - timedelta(days=31)
    ToggleReceipt.objects.create(id=uuid4(), user=user, created_at=expired_at)
    recent_receipt = ToggleReceipt.objects.create(id=uuid4(), user=user)

    purge_toggle_receipts()

    assert list(ToggleReceipt.objects.all()) == [recent_receipt]
