from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db.models import F, Model, Value
from django.db.models.lookups import IsNull

from murada.accounts.models import User
from murada.common.queries import SelectColumn
from murada.murals.models import Like, Mural, MuralSave, Sighting
from murada.murals.models.mural import MuralQuerySet

USER_SUMMARY_FIELDS = ("handle", "display_name", "avatar_id", "is_artist")
PHOTO_SUMMARY_FIELDS = ("width", "height", "blurhash", "upload_state")
MURAL_SUMMARY_FIELDS = (
    *("title", "artist_name", "style", "theme", "visibility", "status", "neighbourhood"),
    *("lat", "lng", "public_lat", "public_lng", "is_location_hidden"),
    *("address", "address_without_number", "created_at", "published_at", "gone_at"),
    *("photo_count", "like_count", "comment_count", "save_count"),
    *(f"{user}__{name}" for user in ("owner", "artist") for name in USER_SUMMARY_FIELDS),
    *(f"cover_photo__{name}" for name in PHOTO_SUMMARY_FIELDS),
)


def select_mural_summaries(
    murals: MuralQuerySet, viewer: User | None, *extra_fields: str
) -> MuralQuerySet:
    """Loads, in the same query, what MuralSummarySerializer reads, and `extra_fields`."""
    murals = murals.select_related("owner", "artist", "cover_photo")
    return murals.only(*MURAL_SUMMARY_FIELDS, *extra_fields).annotate(
        is_liked=build_has_reaction(viewer, Like),
        is_saved=build_has_reaction(viewer, MuralSave),
        is_seen=build_is_seen(viewer),
    )


def load_mural_summaries(
    distances_by_id: Mapping[UUID, float | None], viewer: User | None
) -> list[Mural]:
    """Loads murals that the caller has found visible, in the mapping's order, with `distance_m`."""
    summaries = select_mural_summaries(Mural.objects.all(), viewer)
    murals_by_id: dict[UUID, Any] = summaries.in_bulk(distances_by_id)
    for mural_id, mural in murals_by_id.items():
        mural.distance_m = distances_by_id[mural_id]
    return [murals_by_id[mural_id] for mural_id in distances_by_id if mural_id in murals_by_id]


def build_has_reaction(
    viewer: User | None, model: type[Model], column: str = "mural_id"
) -> Value | IsNull:
    """Tells whether `viewer` has a row of `model` on the mural, with `column` set."""
    if viewer is None:
        return Value(False)
    return IsNull(SelectColumn(model, column, user_id=viewer.id, mural_id=F("id")), False)


def build_is_seen(viewer: User | None) -> Value | IsNull:
    return build_has_reaction(viewer, Sighting, "seen_at")
