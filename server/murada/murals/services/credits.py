"""A mural credits a linked artist, a free-text name or nobody."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import PermissionDenied

from murada.accounts.models import User
from murada.common.errors import ApiError
from murada.murals.models import Mural
from murada.murals.signals import murals_changed


def assign_credit(mural: Mural, owner: User, values: Mapping[str, Any]) -> None:
    """Applies `artist_id` and `artist_name` from `values`. A linked artist takes precedence."""
    if artist_id := values.get("artist_id"):
        if artist_id != mural.artist_id:
            _require_artist(artist_id, owner)
        mural.artist_id, mural.artist_name = artist_id, ""
        return
    mural.artist_name = values.get("artist_name", mural.artist_name)
    if mural.artist_name or "artist_id" in values:
        mural.artist_id = None


@transaction.atomic
def remove_credit(*, artist: User, mural_id: UUID) -> None:
    # An artist may remove a credit even from a mural that they can no longer open.
    if Mural.objects.filter(id=mural_id, artist=artist).update(artist=None):
        murals_changed.send(Mural, mural_ids=[mural_id])
    elif Mural.objects.filter_visible(artist).get(id=mural_id).artist_id is not None:
        raise PermissionDenied("Only the credited artist may remove this credit.")


def _require_artist(artist_id: UUID, owner: User) -> None:
    if not User.objects.filter_visible(owner).filter(id=artist_id, is_artist=True).exists():
        message = f"artist_id {artist_id} is not a user with the artist flag."
        raise ApiError("artist_not_found", message, field="artist_id")
