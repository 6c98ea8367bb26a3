import math
from difflib import SequenceMatcher
from uuid import UUID

from django.contrib.gis.db.models.functions import GeometryDistance

from murada.accounts.models import User
from murada.common.geometry import EARTH_RADIUS_M, Position, compute_haversine_m
from murada.common.text import STOP_WORDS, split_search_words
from murada.murals.models import Mural
from murada.murals.models.mural import MuralQuerySet
from murada.murals.selectors.summaries import load_mural_summaries

NEARBY_RADIUS_M = 2000
NEARBY_COUNT = 8
DUPLICATE_RADIUS_M = 15
# Rounding to 3 decimals moves a public position by at most this distance.
MAX_ROUNDING_ERROR_M = 79
MAX_DUPLICATE_CANDIDATE_COUNT = 200
MAX_DUPLICATE_COUNT = 3
MIN_TITLE_SIMILARITY = 0.75


def list_nearby_murals(*, mural: Mural, viewer: User | None) -> list[Mural]:
    origin = mural.public_position
    murals = Mural.objects.filter_listed(viewer).filter(gone_at__isnull=True).exclude(id=mural.id)
    # A radius filter here would make PostgreSQL sort every mural in it instead of walking the
    # index. The index orders by degrees, which overstate east-west distances: fetch extra rows.
    murals = murals.order_by(GeometryDistance("public_location", origin.to_point()))
    rows = murals.values_list("id", "public_lat", "public_lng")[: NEARBY_COUNT * 4]
    distances = [(compute_haversine_m(origin, Position(lat, lng)), pk) for pk, lat, lng in rows]
    return _load_summaries(distances, viewer, radius_m=NEARBY_RADIUS_M, limit=NEARBY_COUNT)


def list_possible_duplicates(*, viewer: User | None, position: Position, title: str) -> list[Mural]:
    """Returns the murals with a similar title whose position, as `viewer` sees it, is in 15 m."""
    murals = Mural.objects.filter_visible(viewer).only(
        "title", "owner_id", "lat", "lng", "public_lat", "public_lng"
    )
    candidates = _order_by_proximity(murals, position, DUPLICATE_RADIUS_M + MAX_ROUNDING_ERROR_M)
    distances = [
        (compute_haversine_m(position, mural.get_position(viewer)), mural.id)
        for mural in candidates[:MAX_DUPLICATE_CANDIDATE_COUNT]
        if has_similar_title(mural.title, title)
    ]
    return _load_summaries(
        distances, viewer, radius_m=DUPLICATE_RADIUS_M, limit=MAX_DUPLICATE_COUNT
    )


def has_similar_title(title: str, other_title: str) -> bool:
    """Tells whether one title contains the other's words, or differs from it by a typo."""
    words, other_words = _extract_keywords(title), _extract_keywords(other_title)
    if words <= other_words or other_words <= words:
        return True
    matcher = SequenceMatcher(a=" ".join(sorted(words)), b=" ".join(sorted(other_words)))
    return matcher.ratio() >= MIN_TITLE_SIMILARITY


def _extract_keywords(title: str) -> set[str]:
    return set(split_search_words(title)) - STOP_WORDS or {title.casefold()}


def _order_by_proximity(murals: MuralQuerySet, origin: Position, radius_m: float) -> MuralQuerySet:
    """Keeps at least the murals within `radius_m`, in the spatial index's order."""
    parallel_radius_m = EARTH_RADIUS_M * math.cos(math.radians(origin.lat))
    radius_degrees = min(1, math.degrees(radius_m / parallel_radius_m))
    point = origin.to_point()
    return murals.filter(public_location__dwithin=(point, radius_degrees)).order_by(
        GeometryDistance("public_location", point)
    )


def _load_summaries(
    distances: list[tuple[float, UUID]], viewer: User | None, *, radius_m: float, limit: int
) -> list[Mural]:
    """Loads the nearest of the `(distance_m, id)` pairs, annotated with `distance_m`."""
    nearest = {
        pk: round(meters, 1) for meters, pk in sorted(distances)[:limit] if meters <= radius_m
    }
    return load_mural_summaries(nearest, viewer)
