from collections.abc import Sequence
from uuid import UUID

from django.core.files.base import File
from django.db import transaction
from django.utils import timezone

from murada.accounts.models import User
from murada.accounts.ownership import require_ownership
from murada.common.errors import ApiError
from murada.common.images import read_image_upload
from murada.common.jobs import enqueue_on_commit
from murada.common.media import write_file
from murada.murals.models import Mural, Photo
from murada.murals.models.photo import UploadState
from murada.murals.tasks import process_photo, purge_removed_photos


def declare_photos(*, mural: Mural, photo_ids: Sequence[UUID]) -> None:
    """Makes `photo_ids` the photos of `mural`, in order. A new id awaits its upload."""
    photos = [
        Photo(id=photo_id, mural=mural, position=position)
        for position, photo_id in enumerate(photo_ids)
    ]
    Photo.objects.bulk_create(photos, ignore_conflicts=True)
    if mural.photos.filter(id__in=photo_ids).count() != len(photos):
        message = "photo_ids holds an id that belongs to another mural."
        raise ApiError("id_conflict", message, status_code=409, field="photo_ids")
    Photo.objects.bulk_update(photos, ["position", "is_removed"])
    if mural.photos.exclude(id__in=photo_ids).update(is_removed=True):
        enqueue_on_commit(purge_removed_photos)


def receive_photo(*, owner: User, mural_id: UUID, photo_id: UUID, file: File) -> Photo:
    """Stores the file of a declared photo for processing. A replay keeps the first file."""
    mural = Mural.objects.filter_visible(owner).get(id=mural_id)
    require_ownership(mural, owner)
    content = read_image_upload(file)
    with transaction.atomic():
        photo = mural.photos.select_for_update().filter(id=photo_id, is_removed=False).first()
        if photo is None:
            message = f"id {photo_id} is not in the mural's photo_ids."
            raise ApiError("photo_not_declared", message, field="id")
        if not photo.storage_key or photo.upload_state == UploadState.FAILED:
            _store_upload(photo, content)
    return photo


def _store_upload(photo: Photo, content: bytes) -> None:
    write_file(photo.upload_key, content)
    photo.storage_key = f"photos/{photo.id.hex[:2]}/{photo.id}.jpg"
    photo.upload_state = UploadState.PENDING
    photo.received_at = timezone.now()
    photo.save()
    enqueue_on_commit(process_photo, str(photo.id))
