from django.utils import timezone

from murada.accounts.models.content import ContentStatus
from murada.murals.models import Mural
from murada.murals.models.photo import UploadState
from murada.murals.signals import mural_credited, mural_published, murals_changed


def apply_photo_states(*, mural: Mural) -> None:
    """Updates the cover and photo count, and publishes `mural` once every photo is processed.

    The caller holds the lock on `mural`.
    """
    photos = list(mural.photos.filter(is_removed=False))
    processed_photos = [photo for photo in photos if photo.upload_state == UploadState.UPLOADED]
    # When an edit replaces every photo, the previous cover stays until a new one is processed.
    if not processed_photos or mural.status == ContentStatus.DELETED:
        return
    mural.cover_photo = processed_photos[0]
    mural.photo_count = len(processed_photos)
    mural.save(update_fields=["cover_photo", "photo_count"])
    if mural.published_at is None and len(processed_photos) == len(photos):
        _publish_mural(mural)


def _publish_mural(mural: Mural) -> None:
    mural.published_at = timezone.now()
    mural.save(update_fields=["published_at"])
    murals_changed.send(Mural, mural_ids=[mural.id])
    if mural.artist_id is not None:
        mural_credited.send(Mural, mural=mural)
    mural_published.send(Mural, mural=mural)
