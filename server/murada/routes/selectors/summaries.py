from django.db.models import Exists, F, Func, IntegerField, OuterRef, Prefetch, Subquery, Value

from murada.accounts.models import User
from murada.routes.models import RouteFollow, RouteQuerySet, RouteSave, RouteStop

COVER_PHOTO_COUNT = 3


def select_route_summaries(routes: RouteQuerySet, viewer: User | None) -> RouteQuerySet:
    """Loads everything that RouteSummarySerializer reads, with one more query for the stops."""
    stops = RouteStop.objects.filter_visible(viewer)
    first_stops = stops.select_related("mural__cover_photo").defer("mural__public_location")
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
    subscription_filter = {"user_id": viewer.id, "route_id": OuterRef("id")}
    follows = RouteFollow.objects.filter(**subscription_filter)
    stop_count = Func("id", function="COUNT", output_field=IntegerField())
    return routes.annotate(
        visible_stop_count=Subquery(
            stops.filter(route_id=OuterRef("id")).order_by().values(count=stop_count)
        ),
        is_following=Exists(follows),
        is_saved=Exists(RouteSave.objects.filter(**subscription_filter)),
        has_changed=Exists(follows.filter(created_at__lt=OuterRef("updated_at"))),
    )
