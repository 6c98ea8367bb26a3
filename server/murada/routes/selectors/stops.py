from collections.abc import Sequence
from uuid import UUID

from django.db.models import Q

from murada.accounts.models import User
from murada.accounts.models.content import IS_PUBLIC, ContentStatus, Visibility, match_audience
from murada.murals.models import Mural
from murada.murals.models.mural import MuralQuerySet
from murada.murals.selectors.summaries import select_mural_summaries
from murada.routes.models import Route


def filter_allowed_stops(murals: MuralQuerySet, route: Route) -> MuralQuerySet:
    """Keeps the murals that the route's whole audience may see while they are not hidden."""
    murals = murals.filter(match_audience(route.owner)).exclude(status=ContentStatus.DELETED)
    if route.visibility == Visibility.PUBLIC:
        return murals.filter(IS_PUBLIC)
    if route.visibility == Visibility.FOLLOWERS:
        return murals.filter(IS_PUBLIC | Q(visibility=Visibility.FOLLOWERS, owner=route.owner))
    return murals


def list_stop_murals(*, mural_ids: Sequence[UUID], viewer: User | None) -> list[Mural]:
    """Returns the summaries of the murals that `viewer` may see, in the order of `mural_ids`."""
    murals = select_mural_summaries(Mural.objects.filter_listed(viewer), viewer).in_bulk(mural_ids)
    return [murals[mural_id] for mural_id in mural_ids if mural_id in murals]
