from typing import Any

from django.db.models import Count, F, Min, OuterRef, QuerySet, Subquery

from murada.accounts.follow_status import build_follow_status
from murada.accounts.models import User
from murada.murals.models import Mural
from murada.murals.models.ranking import ARTIST_WEIGHT, build_weighted_vector
from murada.search.selectors.text import match_text

ARTIST_NAME_COUNT = 10
MAX_SCANNED_MURAL_COUNT = 2000


def search_users(*, viewer: User | None, q: str, is_artist: bool) -> QuerySet[User]:
    """Returns artists first, and then the most followed."""
    users = User.objects.filter_listed(viewer)
    if q:
        users = users.filter(match_text(F("document__vector"), q))
    if is_artist:
        users = users.filter(is_artist=True)
    works = Mural.objects.filter_listed(viewer).filter(artist_id=OuterRef("id"))
    latest_works = works.order_by("-published_at", "-id")
    return users.annotate(
        follow_status=build_follow_status(viewer),
        cover_photo_id=Subquery(latest_works.values("cover_photo_id")[:1]),
    ).order_by("-is_artist", "-follower_count", "-id")


def search_artist_names(*, viewer: User | None, q: str) -> list[dict[str, Any]]:
    """Returns the free-text credits that match `q`, the most used first."""
    credited_murals = Mural.objects.filter_listed(viewer).exclude(artist_key="")
    matches = credited_murals.filter(match_text(build_weighted_vector(ARTIST_WEIGHT), q))
    artists = (
        Mural.objects.filter(id__in=matches.values("id")[:MAX_SCANNED_MURAL_COUNT])
        .values("artist_key")
        .annotate(name=Min("artist_name"), mural_count=Count("id"))
        .order_by("-mural_count", "name")
    )
    return [dict(artist) for artist in artists[:ARTIST_NAME_COUNT]]
