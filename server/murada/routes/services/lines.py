"""Keeps a route's line and measures in step with its active stops."""

from django.utils import timezone

from murada.common.geometry import Position
from murada.geo.walking.walk import Walk
from murada.routes.models import MIN_STOP_COUNT, Route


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
