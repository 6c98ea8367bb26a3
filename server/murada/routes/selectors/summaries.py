from django.db.models import F, Func, IntegerField, OuterRef, Prefetch, Subquery, Value
from django.db.models.functions import Coalesce, Greatest
from django.db.models.lookups import IsNull, LessThan

from murada.accounts.models import User
from murada.common.queries import SelectColumn
from murada.murals.selectors.summaries import PHOTO_SUMMARY_FIELDS
from murada.routes.models import RouteFollow, RouteQuerySet, RouteSave, RouteStop, RouteStopQuerySet

COVER_PHOTO_COUNT = 3
STOP_COVER_FIELDS = (
    *("route", "position", "mural__public_lat", "mural__public_lng"),
    *(f"mural__cover_photo__{name}" for name in PHOTO_SUMMARY_FIELDS),
)


def select_stop_covers(stops: RouteStopQuerySet) -> RouteStopQuerySet:
    """Loads the position and cover photo of each stop's mural."""
    return stops.select_related("mural__cover_photo").only(*STOP_COVER_FIELDS)


def select_route_summaries(routes: RouteQuerySet, viewer: User | None) -> RouteQuerySet:
    """Loads everything that RouteSummarySerializer reads, with one more query for the stops."""
    stops = RouteStop.objects.filter_visible(viewer)
    first_stops = select_stop_covers(stops)
    routes = (
        routes.select_related("owner")
        .defer("geometry", "legs", "start_location", "stop_positions")
        .prefetch_related(Prefetch("stops", first_stops[:COVER_PHOTO_COUNT], "first_stops"))
    )
    if viewer is None:
        return routes.annotate(
            visible_stop_count=F("stop_count"),
            is_following=Value(False),
            is_saved=Value(False),
            has_changed=Value(False),
        )
    subscription_key = {"user_id": viewer.id, "route_id": F("id")}
    followed_at = SelectColumn(RouteFollow, "created_at", **subscription_key)
    seen_updated_at = SelectColumn(RouteFollow, "seen_updated_at", **subscription_key)
    stop_count = Func("id", function="COUNT", output_field=IntegerField())
    return routes.annotate(
        visible_stop_count=Subquery(
            stops.filter(route_id=OuterRef("id")).order_by().values(count=stop_count)
        ),
        is_following=IsNull(followed_at, False),
        is_saved=IsNull(SelectColumn(RouteSave, "route_id", **subscription_key), False),
        has_changed=Coalesce(
            LessThan(Greatest(followed_at, seen_updated_at), F("updated_at")), False
        ),
    )
