from django.db.models import Exists, OuterRef, Value

from murada.accounts.models import User
from murada.murals.models import Like, MuralSave, Sighting
from murada.murals.models.mural import MuralQuerySet


def select_mural_summaries(murals: MuralQuerySet, viewer: User | None) -> MuralQuerySet:
    """Loads, in the same query, everything that MuralSummarySerializer reads."""
    murals = murals.select_related("owner", "artist", "cover_photo").defer(
        "public_location", "search_vector"
    )
    if viewer is None:
        return murals.annotate(is_liked=Value(False), is_saved=Value(False), is_seen=Value(False))
    reaction_filter = {"user_id": viewer.id, "mural_id": OuterRef("id")}
    return murals.annotate(
        is_liked=Exists(Like.objects.filter(**reaction_filter)),
        is_saved=Exists(MuralSave.objects.filter(**reaction_filter)),
        is_seen=Exists(Sighting.objects.filter(**reaction_filter, seen_at__isnull=False)),
    )
