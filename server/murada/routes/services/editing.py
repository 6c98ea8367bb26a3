from collections import Counter
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from murada.accounts.models import User
from murada.accounts.models.content import ContentStatus, Visibility
from murada.common.idempotency import find_replayed_row
from murada.murals.models import Mural
from murada.murals.models.tag import TagKind, get_neighbourhood_tag_name
from murada.murals.services.tags import get_or_create_tags
from murada.routes.models import MAX_STOP_COUNT, Route
from murada.routes.services.locks import lock_own_route, lock_stop_murals
from murada.routes.services.stops import replace_stops
from murada.routes.services.validation import check_stop_count, check_stop_limit, check_stops
from murada.routes.signals import route_published, routes_changed

DEFAULT_TAG_COUNT = 3


@transaction.atomic
def create_route(
    *,
    owner: User,
    route_id: UUID,
    mural_ids: Sequence[UUID],
    tags: Sequence[dict[str, str]] | None = None,
    **fields: Any,
) -> Route:
    """`fields` are title, description, theme and visibility. Tags default to the neighbourhoods."""
    if replayed_route := find_replayed_row(Route, row_id=route_id, owner_id=owner.id):
        return replayed_route
    route = Route(id=route_id, owner=owner, published_at=timezone.now(), **fields)
    check_stop_count(mural_ids, field="mural_ids")
    lock_stop_murals(mural_ids)
    check_stops(route, mural_ids, field="mural_ids")
    route.save(force_insert=True)
    replace_stops(route=route, mural_ids=mural_ids)
    _update_tags(route, _list_place_tags(mural_ids) if tags is None else tags)
    routes_changed.send(Route, route_ids=[route.id])
    route_published.send(Route, route=route)
    return route


@transaction.atomic
def update_route(
    *,
    owner: User,
    route_id: UUID,
    mural_ids: Sequence[UUID] | None = None,
    tags: Sequence[dict[str, str]] | None = None,
    **fields: Any,
) -> Route:
    """A request that changes nothing, such as a replay, does not mark the route as changed."""
    lock_stop_murals(mural_ids or [])
    route = lock_own_route(route_id=route_id, owner=owner)
    was_private = route.visibility == Visibility.PRIVATE
    has_new_fields = any(getattr(route, name) != value for name, value in fields.items())
    for name, value in fields.items():
        setattr(route, name, value)
    has_new_stops = _update_stops(route, mural_ids)
    has_new_tags = tags is not None and _update_tags(route, tags)
    if has_new_fields or has_new_stops or has_new_tags:
        _save_edit(route)
    if was_private and route.visibility != Visibility.PRIVATE:
        route_published.send(Route, route=route)
    return route


@transaction.atomic
def add_stop(*, owner: User, route_id: UUID, mural_id: UUID) -> Route:
    """Appends the mural, unless it is a stop already."""
    lock_stop_murals([mural_id])
    route = lock_own_route(route_id=route_id, owner=owner)
    mural_ids = list(route.stops.values_list("mural_id", flat=True))
    if mural_id not in mural_ids:
        check_stop_limit(len(mural_ids) + 1, field="mural_id")
        check_stops(route, [mural_id], field="mural_id")
        replace_stops(route=route, mural_ids=[*mural_ids, mural_id])
        _save_edit(route)
    return route


def _update_stops(route: Route, mural_ids: Sequence[UUID] | None) -> bool:
    active_ids = route.list_active_mural_ids()
    if mural_ids is None or list(mural_ids) == active_ids:
        # The same stops can be wrong for a new visibility.
        check_stops(route, active_ids, field="visibility")
        return False
    check_stop_count(mural_ids, field="mural_ids")
    check_stops(route, mural_ids, field="mural_ids")
    replace_stops(route=route, mural_ids=_insert_hidden_stops(route, mural_ids))
    return True


def _insert_hidden_stops(route: Route, mural_ids: Sequence[UUID]) -> list[UUID]:
    """The owner cannot see a stop that reports hide, so an edit keeps it at its index."""
    hidden_stops = route.stops.filter(mural__status=ContentStatus.HIDDEN)
    all_ids = list(mural_ids)
    for stop in hidden_stops.exclude(mural_id__in=mural_ids)[: MAX_STOP_COUNT - len(mural_ids)]:
        all_ids.insert(stop.position, stop.mural_id)
    return all_ids


def _update_tags(route: Route, tags: Sequence[dict[str, str]]) -> bool:
    previous_tags = set(route.tags.all())
    kinds_by_name = {tag["name"]: tag.get("kind", TagKind.PLACE) for tag in tags}
    new_tags = set(get_or_create_tags(kinds_by_name))
    route.tags.set(new_tags)
    return new_tags != previous_tags


def _save_edit(route: Route) -> None:
    route.updated_at = timezone.now()
    route.is_auto_hide_exempt = False
    route.save()
    routes_changed.send(Route, route_ids=[route.id])


def _list_place_tags(mural_ids: Sequence[UUID]) -> list[dict[str, str]]:
    murals = Mural.objects.filter(id__in=mural_ids).exclude(neighbourhood="")
    name_counts = Counter(murals.values_list("neighbourhood", flat=True))
    return [
        {"name": get_neighbourhood_tag_name(name)}
        for name, _ in name_counts.most_common(DEFAULT_TAG_COUNT)
    ]
