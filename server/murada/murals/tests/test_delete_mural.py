from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone

from murada.murals.models import Mural, Photo
from murada.murals.tasks import purge_expired_murals
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


def test_deleted_mural_gets_404(user, user_client):
    path = f"/murals/{MuralFactory(owner=user).id}"

    user_client.delete(path)

    assert user_client.get(path).status_code == 404


def test_deleted_mural_loses_its_files(publish_mural, user_client, run_jobs):
    path = f"/murals/{publish_mural()['id']}"
    photo = Photo.objects.get()

    with run_jobs():
        user_client.delete(path)

    assert not any(map(default_storage.exists, (photo.storage_key, photo.thumbnail_key)))


def test_replayed_delete_succeeds(user, user_client):
    path = f"/murals/{MuralFactory(owner=user).id}"

    assert [user_client.delete(path).status_code for _ in range(2)] == [204, 204]


def test_replayed_create_does_not_restore_the_mural(post_mural, user_client):
    mural_id = post_mural().json()["id"]
    user_client.delete(f"/murals/{mural_id}")

    assert post_mural(id=mural_id).status_code == 404


@pytest.mark.parametrize(("visibility", "expected_status"), [("public", 403), ("private", 404)])
def test_another_users_mural_is_refused(user_client, visibility, expected_status):
    mural = MuralFactory(visibility=visibility)

    assert user_client.delete(f"/murals/{mural.id}").status_code == expected_status


def test_purge_deletes_only_drafts_abandoned_for_30_days():
    expired_at = timezone.now() - timedelta(days=31)
    MuralFactory(published_at=None, updated_at=expired_at)
    kept_murals = {MuralFactory(published_at=None), MuralFactory(updated_at=expired_at)}

    purge_expired_murals()

    assert set(Mural.objects.exclude(status="deleted")) == kept_murals
    assert Photo.objects.count() == 2


def test_purge_drops_the_row_30_days_after_deletion(user, user_client, time_machine):
    user_client.delete(f"/murals/{MuralFactory(owner=user).id}")
    time_machine.move_to(timezone.now() + timedelta(days=31))

    purge_expired_murals()

    assert not Mural.objects.exists()
