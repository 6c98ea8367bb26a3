"""Keeps each route's stops within what its audience may see."""

from collections.abc import Sequence
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from murada.accounts.models.content import IS_LIVE
from murada.geo.walking.planning import compute_walk
from murada.geo.walking.walk import build_straight_walk
from murada.murals.models import Mural
from murada.routes.models import Route, RouteStop
from murada.routes.selectors.stops import filter_allowed_stops
from murada.routes.services.lines import list_stop_positions, store_line
from murada.routes.signals import routes_changed

# One mural can be a stop of thousands of routes. The others get a straight line in the same
# transaction, and their street line from the periodic task.
MAX_INLINE_ROUTING_COUNT = 5


def replace_stops(*, route: Route, mural_ids: Sequence[UUID]) -> None:
    route.stops.all().delete()
    RouteStop.objects.bulk_create(
        RouteStop(route=route, mural_id=mural_id, position=index)
        for index, mural_id in enumerate(mural_ids)
    )
    _apply_mural_states(route)
    positions = list_stop_positions(route)
    store_line(route=route, positions=positions, walk=compute_walk(positions))


def refresh_routes_of_murals(*, mural_ids: Sequence[UUID]) -> None:
    _refresh_routes(RouteStop.objects.filter(mural_id__in=mural_ids))


def refresh_routes_of_owner(*, route_owner_id: UUID, mural_owner_id: UUID) -> None:
    _refresh_routes(
        RouteStop.objects.filter(route__owner_id=route_owner_id, mural__owner_id=mural_owner_id)
    )


@transaction.atomic
def _refresh_routes(stops: QuerySet[RouteStop]) -> None:
    routes = Route.objects.filter(id__in=stops.values("route_id")).select_related("owner")
    changed_ids: list[UUID] = []
    # Locking in id order avoids a deadlock between two murals that share routes.
    for route in routes.select_for_update(of=["self"]).order_by("id"):
        _apply_mural_states(route)
        positions = list_stop_positions(route)
        if route.has_line_through(positions):
            continue
        if len(changed_ids) < MAX_INLINE_ROUTING_COUNT:
            walk = compute_walk(positions)
        else:
            walk = build_straight_walk(positions, should_retry=True)
        store_line(route=route, positions=positions, walk=walk)
        changed_ids.append(route.id)
    if changed_ids:
        Route.objects.filter(id__in=changed_ids).update(updated_at=timezone.now())
        routes_changed.send(Route, route_ids=changed_ids)


def _apply_mural_states(route: Route) -> None:
    """Deletes the stops that are no longer allowed, and deactivates those that may return."""
    murals = filter_allowed_stops(Mural.objects.filter(route_stops__route=route), route)
    route.stops.exclude(mural__in=murals).delete()
    live_murals = murals.filter(IS_LIVE)
    route.stops.filter(is_active=False, mural__in=live_murals).update(is_active=True)
    route.stops.filter(is_active=True).exclude(mural__in=live_murals).update(is_active=False)
