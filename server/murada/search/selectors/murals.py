from datetime import UTC, datetime
from typing import Any

from django.db.models import (
    DurationField,
    Exists,
    F,
    FloatField,
    Func,
    OuterRef,
    Q,
    QuerySet,
    Value,
)

from murada.accounts.models import User
from murada.accounts.models.content import IS_LIVE
from murada.common.geometry import Position
from murada.common.spatial import IndexDistance, build_distance_m
from murada.murals.models import Mural, Sighting
from murada.murals.models.mural import MuralQuerySet
from murada.murals.models.ranking import (
    ARTIST_WEIGHT,
    RANK_CEILING,
    TAG_WEIGHT,
    build_weighted_vector,
    build_work_date,
)
from murada.murals.selectors.summaries import load_mural_summaries
from murada.routes.models import Route, RouteStop
from murada.search.filters import SearchFilters, SearchSort, SearchTab
from murada.search.selectors.conditions import match_shared_filters
from murada.search.selectors.text import match_text
from murada.social.selectors.profiles import filter_profile_murals

VECTOR_BY_TAB: dict[str, F | Func] = {
    SearchTab.MURALS: F("search_vector"),
    SearchTab.ARTISTS: build_weighted_vector(ARTIST_WEIGHT),
    SearchTab.TAGS: build_weighted_vector(TAG_WEIGHT),
}
ORDERING_BY_SORT: dict[str, tuple[str, str]] = {
    SearchSort.NEWEST: ("-published_at", "-id"),
    SearchSort.POPULAR: ("-popularity_rank", "-id"),
    SearchSort.NEAREST: ("distance_m", "id"),
}
MATCH_COLUMNS = ["id", "published_at", "popularity_rank", "distance_m"]
# After every date, so that ascending distance from it is descending order.
DATE_CEILING = datetime(2200, 1, 1, tzinfo=UTC)
NEARBY_SAMPLE_SIZE = 500


def filter_murals(*, viewer: User | None, filters: SearchFilters) -> MuralQuerySet:
    if filters.profile:
        murals = filter_profile_murals(filters.profile).order_by()
    else:
        murals = Mural.objects.filter_listed(viewer)
    if filters.from_date or filters.to_date:
        murals = murals.alias(work_date=build_work_date())
    condition = match_shared_filters(
        filters, location_name="public_location", date_name="work_date"
    )
    if filters.q:
        condition &= _match_query(viewer, filters)
    if filters.styles:
        condition &= Q(style__in=filters.styles)
    if not filters.include_gone:
        condition &= Q(gone_at__isnull=True)
    if filters.only_unseen and viewer is not None:
        sightings = Sighting.objects.filter(user=viewer, seen_at__isnull=False)
        condition &= ~Q(Exists(sightings.filter(mural_id=OuterRef("id"))))
    if filters.artist_name:
        murals = murals.filter_artist_name(filters.artist_name)
    return murals.filter(condition)


def search_murals(*, viewer: User | None, filters: SearchFilters) -> QuerySet[Mural, Any]:
    """Returns the matches as light rows for IndexOrderPagination. See `load_matches`."""
    distance_m = (
        build_distance_m("public_location", filters.origin)
        if filters.origin
        else Value(None, FloatField())
    )
    matches = filter_murals(viewer=viewer, filters=filters)
    murals = matches.annotate(distance_m=distance_m)
    columns = MATCH_COLUMNS
    if index_distance := _build_index_distance(matches, filters):
        murals = murals.annotate(index_distance=index_distance)
        columns = [*columns, "index_distance"]
    return murals.order_by(*ORDERING_BY_SORT[filters.sort]).values_list(*columns, named=True)


def load_matches(*, viewer: User | None, matches: list[Any]) -> list[Mural]:
    """Loads the summaries of one page of `search_murals`, in its order."""
    return load_mural_summaries({match.id: match.distance_m for match in matches}, viewer)


def _match_query(viewer: User | None, filters: SearchFilters) -> Q:
    if filters.tab != SearchTab.ROUTES:
        return match_text(VECTOR_BY_TAB[filters.tab], filters.q)
    routes = Route.objects.filter_listed(viewer).filter_complete()
    stops = RouteStop.objects.filter(
        is_active=True, route__in=routes.filter(match_text(F("document__vector"), filters.q))
    )
    return Q(id__in=stops.values("mural_id"))


def _build_index_distance(
    matches: MuralQuerySet, filters: SearchFilters
) -> F | IndexDistance | None:
    """Returns the sort as a GiST index serves it, or None where a B-tree or a sort is faster."""
    if filters.origin and filters.sort == SearchSort.NEAREST:
        can_be_local = filters.q or filters.tag or filters.artist_name
        if can_be_local and _is_absent_nearby(matches, filters.origin):
            return None
        return F("distance_m")
    if not (filters.bbox or filters.radius_m):
        return None
    if filters.sort == SearchSort.POPULAR:
        return IndexDistance("popularity_rank", Value(RANK_CEILING), output_field=FloatField())
    return IndexDistance("published_at", Value(DATE_CEILING), output_field=DurationField())


def _is_absent_nearby(matches: MuralQuerySet, origin: Position) -> bool:
    """Tells whether the murals nearest to `origin` hold none of `matches`.

    The planner assumes that matches are spread evenly. For a word that is common in a faraway
    city only, it would read every nearer mural in index order.
    """
    murals = Mural.objects.filter(IS_LIVE).order_by(build_distance_m("public_location", origin))
    return not matches.filter(id__any=murals.values("id")[:NEARBY_SAMPLE_SIZE]).exists()
