"""Deletes the files and rows that nobody can see any more."""

from datetime import timedelta

from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from murada.accounts.models.content import ContentStatus
from murada.murals.models import Mural, Photo
from murada.murals.models.mural import IS_PURGEABLE, MuralQuerySet
from murada.murals.signals import murals_changed

RETENTION_PERIOD = timedelta(days=30)
MAX_PURGED_MURAL_COUNT = 1000


@transaction.atomic
def mark_murals_deleted(*, murals: MuralQuerySet) -> None:
    """Deletes `murals` for every viewer. The rows stay, so that a replayed create adds nothing."""
    live_murals = murals.exclude(status=ContentStatus.DELETED).select_for_update(no_key=True)
    mural_ids = list(live_murals.order_by("id").values_list("id", flat=True))
    if not mural_ids:
        return
    Mural.objects.filter(id__in=mural_ids).update(
        status=ContentStatus.DELETED, cover_photo=None, photo_count=0, updated_at=timezone.now()
    )
    Photo.objects.filter(mural_id__in=mural_ids).update(is_removed=True)
    murals_changed.send(Mural, mural_ids=mural_ids)


def purge_removed_photos() -> None:
    is_cover = Exists(Mural.objects.filter(cover_photo_id=OuterRef("id")))
    photos = Photo.objects.filter(~is_cover, is_removed=True)
    for photo_id in list(photos.values_list("id", flat=True)):
        with transaction.atomic():
            photo = photos.select_for_update(skip_locked=True).filter(id=photo_id).first()
            if photo is not None:
                _delete_photo(photo)


def purge_expired_murals() -> None:
    """Deletes abandoned drafts, and the rows of deleted murals that no client will replay."""
    is_expired = Q(updated_at__lt=timezone.now() - RETENTION_PERIOD)
    murals = Mural.objects.filter(IS_PURGEABLE)
    mark_murals_deleted(murals=murals.filter(is_expired))
    purge_removed_photos()
    deleted_murals = murals.filter(
        is_expired | Q(owner__isnull=True), status=ContentStatus.DELETED, photos__isnull=True
    )
    Mural.objects.filter(id__in=deleted_murals.values("id")[:MAX_PURGED_MURAL_COUNT]).delete()


def _delete_photo(photo: Photo) -> None:
    if photo.storage_key:
        for storage_key in (photo.upload_key, photo.storage_key, photo.thumbnail_key):
            default_storage.delete(storage_key)
    photo.delete()
