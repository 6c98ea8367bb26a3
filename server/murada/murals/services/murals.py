from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from murada.accounts.models import User
from murada.accounts.models.content import ContentStatus, Visibility
from murada.accounts.ownership import require_ownership
from murada.common.idempotency import find_replayed_row
from murada.common.jobs import enqueue_on_commit
from murada.common.locks import lock_row
from murada.murals.models import Mural
from murada.murals.services.addresses import assign_address
from murada.murals.services.credits import assign_credit
from murada.murals.services.locks import lock_mural, lock_visible_mural
from murada.murals.services.photos import declare_photos
from murada.murals.services.publishing import apply_photo_states
from murada.murals.services.purge import mark_murals_deleted
from murada.murals.services.tags import list_free_tags, set_mural_tags
from murada.murals.signals import mural_credited, mural_published, murals_changed
from murada.murals.tasks import purge_removed_photos

PLAIN_FIELDS = ("title", "description", "style", "theme", "created_date", "visibility")


@transaction.atomic
def create_mural(
    *, owner: User, mural_id: UUID, photo_ids: Sequence[UUID], **values: Any
) -> tuple[Mural, bool]:
    """Returns the unpublished mural and whether it is new. `values` are as in POST /murals."""
    if mural := find_replayed_row(Mural, row_id=mural_id, owner_id=owner.id):
        return mural, False
    # The lock orders this write with a concurrent change of show_location.
    owner = lock_row(User.objects.all(), owner.id)
    mural = Mural(id=mural_id, owner=owner, is_location_hidden=not owner.show_location)
    _assign_values(mural, owner, values)
    mural.save(force_insert=True)
    set_mural_tags(mural=mural, tags=values.get("tags", []))
    declare_photos(mural=mural, photo_ids=photo_ids)
    murals_changed.send(Mural, mural_ids=[mural.id])
    return mural, True


@transaction.atomic
def update_mural(*, owner: User, mural_id: UUID, **values: Any) -> None:
    """Applies the given `values`, which are as in PATCH /murals/{id}."""
    mural = lock_visible_mural(viewer=owner, mural_id=mural_id)
    require_ownership(mural, owner)
    was_private = mural.visibility == Visibility.PRIVATE
    previous_credit = (mural.artist_id, mural.visibility)
    tags = values["tags"] if "tags" in values else list_free_tags(mural)
    _assign_values(mural, owner, values)
    mural.is_auto_hide_exempt = False
    mural.updated_at = timezone.now()
    mural.save()
    set_mural_tags(mural=mural, tags=tags)
    # A new visibility can show the credit to the artist and their followers for the first time.
    has_new_credit = mural.artist_id and (mural.artist_id, mural.visibility) != previous_credit
    if mural.published_at is not None and has_new_credit:
        mural_credited.send(Mural, mural=mural)
    if mural.published_at is not None and was_private and mural.visibility != Visibility.PRIVATE:
        mural_published.send(Mural, mural=mural)
    if "photo_ids" in values:
        declare_photos(mural=mural, photo_ids=values["photo_ids"])
        apply_photo_states(mural=mural)
    murals_changed.send(Mural, mural_ids=[mural.id])


@transaction.atomic
def delete_mural(*, owner: User, mural_id: UUID) -> None:
    own_murals = Mural.objects.filter(id=mural_id, owner=owner)
    if not own_murals.exists():
        require_ownership(Mural.objects.filter_visible(owner).get(id=mural_id), owner)
    mark_murals_deleted(murals=own_murals)
    enqueue_on_commit(purge_removed_photos)


@transaction.atomic
def set_mural_hidden(*, mural_id: UUID, is_hidden: bool) -> None:
    """Hides or restores a mural for moderation. A deleted mural stays deleted."""
    mural = lock_mural(mural_id=mural_id)
    status = ContentStatus.HIDDEN if is_hidden else ContentStatus.ACTIVE
    if mural.status not in (status, ContentStatus.DELETED):
        mural.status = status
        mural.save(update_fields=["status"])
        murals_changed.send(Mural, mural_ids=[mural.id])


def _assign_values(mural: Mural, owner: User, values: Mapping[str, Any]) -> None:
    for name in values.keys() & PLAIN_FIELDS:
        setattr(mural, name, values[name])
    assign_credit(mural, owner, values)
    if "lat" in values:
        mural.lat, mural.lng = values["lat"], values["lng"]
        assign_address(mural)
