"""A mural credits a linked artist, a free-text name or nobody."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from rest_framework.exceptions import PermissionDenied

from murada.accounts.models import User
from murada.accounts.models.relationships import match_blocked
from murada.common.errors import ApiError
from murada.murals.models import InactiveCredit, Mural
from murada.murals.signals import murals_changed


def assign_credit(mural: Mural, owner: User, values: Mapping[str, Any]) -> None:
    """Applies `artist_id` and `artist_name` from `values`. A linked artist takes precedence."""
    if artist_id := values.get("artist_id"):
        if artist_id != mural.artist_id:
            _require_artist(artist_id, owner)
        mural.artist_id, mural.artist_name = artist_id, ""
    else:
        mural.artist_name = values.get("artist_name", mural.artist_name)
        if mural.artist_name or "artist_id" in values:
            mural.artist_id = None
    if mural.artist_id or mural.artist_name:
        InactiveCredit.objects.filter(mural_id=mural.id).delete()


@transaction.atomic
def remove_credit(*, artist: User, mural_id: UUID) -> None:
    # An artist may remove a credit even from a mural that they can no longer open.
    if Mural.objects.filter(id=mural_id, artist=artist).update(artist=None):
        murals_changed.send(Mural, mural_ids=[mural_id])
    elif Mural.objects.filter_visible(artist).get(id=mural_id).artist_id is not None:
        raise PermissionDenied("Only the credited artist may remove this credit.")


@transaction.atomic
def refresh_artist_credits(*, artist_id: UUID) -> None:
    """Deactivates the artist's credits that are no longer allowed, and restores the others.

    A credit needs an enabled user with the artist flag, and no block between them and the owner.
    """
    is_artist = User.objects.filter_visible(None).filter(id=artist_id, is_artist=True).exists()
    is_allowed = ~match_blocked("owner_id", artist_id) if is_artist else Q(id__in=[])
    murals = Mural.objects.select_for_update(no_key=True, of=["self"]).order_by("id")
    mural_ids = murals.values_list("id", flat=True)
    deactivated_ids = list(mural_ids.filter(~is_allowed, artist_id=artist_id))
    restored_ids = list(mural_ids.filter(is_allowed, inactive_credit__artist_id=artist_id))

    InactiveCredit.objects.bulk_create(
        InactiveCredit(mural_id=mural_id, artist_id=artist_id) for mural_id in deactivated_ids
    )
    Mural.objects.filter(id__in=deactivated_ids).update(artist=None)
    InactiveCredit.objects.filter(mural_id__in=restored_ids).delete()
    Mural.objects.filter(id__in=restored_ids).update(artist_id=artist_id)
    if changed_ids := deactivated_ids + restored_ids:
        murals_changed.send(Mural, mural_ids=changed_ids)


def _require_artist(artist_id: UUID, owner: User) -> None:
    if not User.objects.filter_visible(owner).filter(id=artist_id, is_artist=True).exists():
        message = f"artist_id {artist_id} is not a user with the artist flag."
        raise ApiError("artist_not_found", message, field="artist_id")
