import uuid
from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.utils import timezone
from PIL import Image

from murada.accounts.tests.factories import UserFactory
from murada.common.images import MAX_IMAGE_BYTES
from murada.common.tests.images import encode_image
from murada.murals.models import Mural, Photo
from murada.murals.signals import mural_credited, mural_published
from murada.murals.tasks import enqueue_stalled_photos, process_photo
from murada.murals.tests.factories import MuralFactory, PhotoFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def photo(post_mural):
    """The first of two declared photos."""
    return Photo.objects.get(
        mural_id=post_mural(photo_ids=[uuid.uuid4(), uuid.uuid4()]).json()["id"], position=0
    )


def test_response_has_the_storage_key_and_state(photo, post_photo):
    body = post_photo(photo.mural_id, photo.id).json()

    assert body["storage_key"].endswith(f"{photo.id}.jpg")
    assert body["upload_state"] == "pending"


def test_mural_stays_unpublished_until_its_last_photo(photo, post_photo, run_jobs):
    with run_jobs():
        post_photo(photo.mural_id, photo.id)

    assert Mural.objects.get().published_at is None


def test_last_photo_publishes_the_mural(publish_mural):
    mural = publish_mural(photo_count=2)

    assert mural["published_at"] is not None
    assert (mural["photo_count"], mural["cover_photo"]) == (2, mural["photos"][0])


def test_photo_is_resized_to_2048_px(publish_mural):
    photo = publish_mural(content=encode_image(Image.new("RGB", (3000, 1500))))["cover_photo"]

    assert (photo["width"], photo["height"]) == (2048, 1024)


def test_photo_gets_a_400_px_thumbnail(publish_mural):
    publish_mural(content=encode_image(Image.new("RGB", (800, 400))))

    assert Image.open(default_storage.open(Photo.objects.get().thumbnail_key)).size == (400, 200)


def test_photo_gets_a_blurhash(publish_mural):
    assert len(publish_mural()["cover_photo"]["blurhash"]) == 28


def test_received_file_is_deleted_after_processing(publish_mural):
    publish_mural()

    assert not default_storage.exists(Photo.objects.get().upload_key)


def test_replayed_upload_and_job_publish_once(publish_mural, post_photo, run_jobs, sent_signals):
    mural = publish_mural(artist_id=UserFactory(is_artist=True).id)
    photo_id = mural["photos"][0]["id"]

    with run_jobs():
        response = post_photo(mural["id"], photo_id)
    process_photo(photo_id)

    assert response.json()["upload_state"] == "uploaded"
    assert (sent_signals.count(mural_published), sent_signals.count(mural_credited)) == (1, 1)


def test_periodic_task_processes_a_photo_whose_job_was_lost(photo, post_photo, time_machine):
    post_photo(photo.mural_id, photo.id)
    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    enqueue_stalled_photos()

    assert Photo.objects.get(id=photo.id).upload_state == "uploaded"


def test_failed_photo_can_be_uploaded_again(photo, post_photo, run_jobs):
    with run_jobs():
        post_photo(photo.mural_id, photo.id)
        default_storage.delete(photo.upload_key)
    assert Photo.objects.get(id=photo.id).upload_state == "failed"

    with run_jobs():
        post_photo(photo.mural_id, photo.id)

    assert Photo.objects.get(id=photo.id).upload_state == "uploaded"


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        (encode_image(Image.effect_noise((200, 200), 60))[:4000], 400, "photo_corrupt"),
        (b"plain text", 400, "photo_unsupported_format"),
        (bytes(MAX_IMAGE_BYTES + 100_000), 413, "photo_too_large"),
    ],
    ids=["truncated", "text", "oversized"],
)
def test_unusable_file_is_refused_in_the_request(
    photo, post_photo, content, expected_status, expected_code
):
    response = post_photo(photo.mural_id, photo.id, content)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


def test_undeclared_photo_is_refused(photo, post_photo):
    assert post_photo(photo.mural_id, uuid.uuid4()).json()["code"] == "photo_not_declared"


def test_upload_to_another_users_mural_gets_403(post_photo):
    photo = PhotoFactory(mural=MuralFactory(), upload_state="pending")

    assert post_photo(photo.mural_id, photo.id).status_code == 403
