"""Keeps a route's line and measures in sync with its active stops."""

from uuid import UUID

from django.db import transaction
from django.db.models import Max, Q
from django.utils import timezone

from murada.common.geometry import Position
from murada.geo.models import City
from murada.geo.walking.planning import compute_walk
from murada.geo.walking.walk import Walk
from murada.routes.models import MIN_STOP_COUNT, Route

RETRY_BATCH_SIZE = 200


def list_stop_positions(route: Route) -> list[Position]:
    rows = route.stops.filter(is_active=True).values_list("mural__public_lat", "mural__public_lng")
    return [Position(*row) for row in rows]


def store_line(*, route: Route, positions: list[Position], walk: Walk) -> None:
    values = {
        "stop_positions": [list(position) for position in positions],
        "start_location": positions[0].to_point() if positions else None,
        "stop_count": len(positions),
        "is_incomplete": len(positions) < MIN_STOP_COUNT,
        "geometry": walk.geometry,
        "legs": walk.legs,
        "distance_m": walk.distance_m,
        "duration_s": walk.duration_s,
        "is_approximate": walk.is_approximate,
        "routed_at": None if walk.should_retry else timezone.now(),
    }
    for name, value in values.items():
        setattr(route, name, value)
    route.save(update_fields=list(values))


def retry_approximate_lines() -> None:
    """Routes again the lines whose routing failed, or that predate the latest city import."""
    is_due = Q(routed_at__isnull=True)
    if imported_at := City.objects.aggregate(latest=Max("imported_at"))["latest"]:
        is_due |= Q(routed_at__lt=imported_at)
    # In random order, routes that keep failing cannot starve the others.
    routes = Route.objects.filter(is_due, is_approximate=True).order_by("?")
    for route_id in routes.values_list("id", flat=True)[:RETRY_BATCH_SIZE]:
        _retry_line(route_id)


@transaction.atomic
def _retry_line(route_id: UUID) -> None:
    routes = Route.objects.select_for_update(skip_locked=True)
    if route := routes.filter(id=route_id, is_approximate=True).first():
        positions = list_stop_positions(route)
        store_line(route=route, positions=positions, walk=compute_walk(positions))
