"""Hiding, restoring and deleting routes, for owners, moderation and account deletion."""

from uuid import UUID

from django.db import transaction
from django.db.models import F

from murada.accounts.models import User
from murada.accounts.models.content import ContentStatus
from murada.routes.models import Route, RouteFollow, RouteSave
from murada.routes.services.locks import lock_own_route
from murada.routes.services.stops import replace_stops
from murada.routes.signals import routes_changed


@transaction.atomic
def set_route_status(*, route: Route, status: str) -> None:
    """A deleted route stays deleted."""
    routes = Route.objects.filter(id=route.id).exclude(status=ContentStatus.DELETED)
    if routes.update(status=status):
        route.status = status
        routes_changed.send(Route, route_ids=[route.id])


@transaction.atomic
def delete_route(*, route: Route) -> None:
    """Keeps the row, so that a replayed creation cannot bring the route back."""
    replace_stops(route=route, mural_ids=[])
    route.tags.clear()
    RouteFollow.objects.filter(route=route).delete()
    RouteSave.objects.filter(route=route).delete()
    Route.objects.filter(id=route.id).update(follower_count=0)
    set_route_status(route=route, status=ContentStatus.DELETED)


@transaction.atomic
def delete_own_route(*, owner: User, route_id: UUID) -> None:
    """A replay succeeds."""
    if not Route.objects.filter(id=route_id, owner=owner, status=ContentStatus.DELETED).exists():
        delete_route(route=lock_own_route(route_id=route_id, owner=owner))


@transaction.atomic
def erase_user_routes(*, user: User) -> None:
    """Removes the user's routes, and their follows and saves of other routes."""
    for route in Route.objects.filter(owner=user):
        delete_route(route=route)
    Route.objects.filter(owner=user).delete()
    follows = RouteFollow.objects.filter(user=user)
    followed_routes = Route.objects.filter(id__in=follows.values("route_id"), follower_count__gt=0)
    followed_routes.update(follower_count=F("follower_count") - 1)
    follows.delete()
    RouteSave.objects.filter(user=user).delete()
