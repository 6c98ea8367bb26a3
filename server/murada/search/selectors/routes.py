from django.db.models import F
from django.db.models.functions import TruncDate

from murada.accounts.models import User
from murada.common.spatial import build_distance_m
from murada.routes.models import Route, RouteQuerySet
from murada.routes.selectors.summaries import select_route_summaries
from murada.search.filters import SearchFilters, SearchSort
from murada.search.selectors.conditions import match_shared_filters
from murada.search.selectors.text import match_text

ORDERING_BY_SORT: dict[str, tuple[str, ...]] = {
    SearchSort.NEWEST: ("-published_at", "-id"),
    SearchSort.POPULAR: ("-follower_count", "-published_at", "-id"),
    SearchSort.NEAREST: ("start_distance_m", "id"),
}


def search_routes(*, viewer: User | None, filters: SearchFilters) -> RouteQuerySet:
    """A route's position is that of its first stop."""
    routes = (
        Route.objects.filter_listed(viewer)
        .filter_complete()
        .alias(publication_date=TruncDate("published_at"))
        .filter(
            match_shared_filters(
                filters, location_name="start_location", date_name="publication_date"
            )
        )
    )
    if filters.q:
        routes = routes.filter(match_text(F("document__vector"), filters.q))
    if filters.origin:
        routes = routes.annotate(
            start_distance_m=build_distance_m("start_location", filters.origin)
        )
    if filters.sort == SearchSort.NEAREST:
        routes = routes.annotate(index_distance=F("start_distance_m"))
    return select_route_summaries(routes, viewer).order_by(*ORDERING_BY_SORT[filters.sort])
