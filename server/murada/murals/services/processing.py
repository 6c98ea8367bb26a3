"""The job that derives a photo's served files from its upload. Each step may run twice."""

import logging
from datetime import timedelta
from uuid import UUID

from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from murada.common.errors import ApiError
from murada.common.images import compute_blurhash, decode_image, encode_jpeg, resize_image
from murada.common.media import read_file, write_file
from murada.murals.models import Photo
from murada.murals.models.photo import UploadState
from murada.murals.services.locks import lock_mural
from murada.murals.services.publishing import apply_photo_states

PHOTO_EDGE_PX = 2048
THUMBNAIL_EDGE_PX = 400
STALL_TIMEOUT = timedelta(minutes=1)
MAX_STALLED_PHOTO_COUNT = 500

logger = logging.getLogger(__name__)


def process_photo(*, photo_id: UUID | str) -> None:
    # Separate transactions: an edit locks the mural before its photos, so one would deadlock.
    received_photos = Photo.objects.select_for_update(no_key=True).filter(id=photo_id)
    with transaction.atomic():
        photo = received_photos.filter(received_at__isnull=False).first()
        if photo is None:
            return
        if photo.upload_state == UploadState.PENDING:
            _derive_files(photo)
    with transaction.atomic():
        apply_photo_states(mural=lock_mural(mural_id=photo.mural_id))
    with transaction.atomic():
        if received_photos.filter(received_at=photo.received_at).update(received_at=None):
            default_storage.delete(photo.upload_key)


def list_stalled_photo_ids() -> list[UUID]:
    """Returns the photos whose job was lost to a broker outage or a worker crash."""
    photos = Photo.objects.filter(received_at__lt=timezone.now() - STALL_TIMEOUT)
    photo_ids = photos.order_by("received_at").values_list("id", flat=True)
    return list(photo_ids[:MAX_STALLED_PHOTO_COUNT])


def _derive_files(photo: Photo) -> None:
    try:
        image = decode_image(read_file(photo.upload_key), max_edge_px=PHOTO_EDGE_PX)
    except (ApiError, FileNotFoundError) as error:
        logger.warning("Photo %s failed: %s", photo.id, error)
        photo.upload_state = UploadState.FAILED
    else:
        thumbnail = resize_image(image, THUMBNAIL_EDGE_PX)
        write_file(photo.storage_key, encode_jpeg(image))
        write_file(photo.thumbnail_key, encode_jpeg(thumbnail))
        photo.width, photo.height = image.size
        photo.blurhash = compute_blurhash(thumbnail)
        photo.upload_state = UploadState.UPLOADED
    photo.save()
