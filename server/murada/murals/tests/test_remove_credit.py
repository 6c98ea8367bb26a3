import pytest

from murada.accounts.tests.factories import UserFactory
from murada.murals.models import Mural
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


def test_artist_removes_their_credit_idempotently(user, user_client):
    path = f"/murals/{MuralFactory(artist=user).id}/credit"

    assert [user_client.delete(path).status_code for _ in range(2)] == [204, 204]
    assert Mural.objects.get().artist is None


def test_another_user_gets_403(user_client):
    mural = MuralFactory(artist=UserFactory(is_artist=True))

    assert user_client.delete(f"/murals/{mural.id}/credit").status_code == 403
