from datetime import UTC, datetime
from typing import Any

from django.db.models import DurationField, Exists, FloatField, OuterRef, Q, QuerySet, Value
from django.db.models.functions import Coalesce, TruncDate

from murada.accounts.models import User
from murada.common.spatial import IndexDistance, build_distance_m
from murada.murals.models import Mural, Sighting
from murada.murals.models.mural import MuralQuerySet
from murada.murals.selectors.summaries import select_mural_summaries
from murada.routes.models import Route, RouteStop
from murada.search.documents import ARTIST_WEIGHT, TAG_WEIGHT
from murada.search.filters import SearchFilters, SearchSort, SearchTab
from murada.search.selectors.conditions import match_shared_filters
from murada.search.selectors.text import match_text

WEIGHT_BY_TAB: dict[str, str] = {
    SearchTab.MURALS: "",
    SearchTab.ARTISTS: ARTIST_WEIGHT,
    SearchTab.TAGS: TAG_WEIGHT,
}
MATCH_COLUMNS = ["id", "published_at", "popularity_rank", "distance_m", "index_distance"]
# Values above every row's, so that ascending distance from them is descending order.
RANK_CEILING = 1e9
DATE_CEILING = datetime(2200, 1, 1, tzinfo=UTC)


def filter_murals(*, viewer: User | None, filters: SearchFilters) -> MuralQuerySet:
    murals = Mural.objects.filter_listed(viewer)
    if filters.from_date or filters.to_date:
        murals = murals.alias(work_date=Coalesce("created_date", TruncDate("published_at")))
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
    if filters.sort == SearchSort.NEAREST:
        ordering, index_distance = ("distance_m", "id"), distance_m
    elif filters.sort == SearchSort.POPULAR:
        ordering = ("-popularity_rank", "-id")
        index_distance = IndexDistance(
            "popularity_rank", Value(RANK_CEILING), output_field=FloatField()
        )
    else:
        ordering = ("-published_at", "-id")
        index_distance = IndexDistance(
            "published_at", Value(DATE_CEILING), output_field=DurationField()
        )
    murals = filter_murals(viewer=viewer, filters=filters).annotate(
        distance_m=distance_m, index_distance=index_distance
    )
    return murals.order_by(*ordering).values_list(*MATCH_COLUMNS, named=True)


def load_matches(*, viewer: User | None, matches: list[Any]) -> list[Mural]:
    """Loads the summaries of one page of `search_murals`, in its order."""
    summaries = select_mural_summaries(Mural.objects.all(), viewer)
    murals_by_id: dict[Any, Any] = summaries.in_bulk([match.id for match in matches])
    existing_matches = [match for match in matches if match.id in murals_by_id]
    for match in existing_matches:
        murals_by_id[match.id].distance_m = match.distance_m
    return [murals_by_id[match.id] for match in existing_matches]


def _match_query(viewer: User | None, filters: SearchFilters) -> Q:
    if filters.tab != SearchTab.ROUTES:
        return match_text("search_vector", filters.q, WEIGHT_BY_TAB[filters.tab])
    routes = Route.objects.filter_listed(viewer).filter_complete()
    stops = RouteStop.objects.filter(
        is_active=True, route__in=routes.filter(match_text("document__vector", filters.q))
    )
    return Q(id__in=stops.values("mural_id"))
