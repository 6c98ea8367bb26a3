from dataclasses import dataclass
from typing import Any
from uuid import UUID

from murada.accounts.models import User
from murada.geo.walking.planning import compute_walk
from murada.geo.walking.walk import Walk
from murada.murals.models import Mural
from murada.routes.models import MIN_STOP_COUNT, Route
from murada.routes.selectors.stops import list_stop_murals
from murada.routes.selectors.summaries import select_route_summaries


@dataclass(frozen=True)
class RouteDetail:
    """A route with the stops that one viewer may see, and the line through those stops."""

    route: Route
    stops: list[Mural]
    walk: Walk

    @property
    def is_incomplete(self) -> bool:
        return len(self.stops) < MIN_STOP_COUNT

    def __getattr__(self, name: str) -> Any:
        """Delegates to the route, so that the detail serializer can extend the summary's."""
        return getattr(self.route, name)


def get_route_detail(*, route_id: UUID, viewer: User | None) -> RouteDetail:
    routes = select_route_summaries(Route.objects.filter_visible(viewer), viewer)
    return build_route_detail(route=routes.defer(None).get(id=route_id), viewer=viewer)


def build_route_detail(*, route: Route, viewer: User | None) -> RouteDetail:
    stops = list_stop_murals(mural_ids=route.list_active_mural_ids(), viewer=viewer)
    positions = [mural.public_position for mural in stops]
    # A block hides a stop from this viewer only, and the stored line would reveal its position.
    walk = route.walk if route.has_line_through(positions) else compute_walk(positions)
    return RouteDetail(route, stops, walk)
