from collections.abc import Iterable
from uuid import UUID

from murada.accounts.models import User
from murada.accounts.ownership import require_ownership
from murada.common.locks import lock_row
from murada.murals.models import Mural
from murada.routes.models import Route


def lock_visible_route(*, viewer: User, route_id: UUID) -> Route:
    return lock_row(Route.objects.filter_visible(viewer), route_id)


def lock_own_route(*, owner: User, route_id: UUID) -> Route:
    """Raises a 404 for a route that `owner` may not see, and a 403 for another user's route."""
    route = lock_visible_route(viewer=owner, route_id=route_id)
    require_ownership(route, owner)
    return route


def lock_stop_murals(mural_ids: Iterable[UUID]) -> None:
    """Makes an edit of these murals wait, so that it then finds their new stops.

    Call it before locking the route: an edit of a mural locks in that order.
    """
    murals = Mural.objects.filter(id__in=mural_ids).order_by("id").select_for_update(no_key=True)
    list(murals.values_list("id"))
