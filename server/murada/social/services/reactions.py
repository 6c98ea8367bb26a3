"""Likes, saves and route follows. Each locks its target first, so its counter has one writer."""

from typing import Any, NamedTuple
from uuid import UUID

from django.db import transaction
from django.db.models import Model

from murada.accounts.models import User
from murada.accounts.models.user import NotificationType
from murada.murals.models import Like, Mural, MuralSave
from murada.murals.services.locks import lock_visible_mural
from murada.notifications.services.direct import create_notification
from murada.routes.models import Route, RouteFollow, RouteSave
from murada.routes.services.locks import lock_visible_route
from murada.social.services.receipts import record_toggle


class ToggleState(NamedTuple):
    is_active: bool
    total_count: int


@transaction.atomic
def set_like(*, write_id: UUID, user: User, mural_id: UUID, is_liked: bool) -> ToggleState:
    is_new = record_toggle(write_id=write_id, user=user, signature=f"like:{mural_id}:{is_liked}")
    mural = lock_visible_mural(viewer=user, mural_id=mural_id)
    if not is_new:
        return ToggleState(Like.objects.filter(user=user, mural=mural).exists(), mural.like_count)
    count_change = _set_row_presence(Like, is_liked, user=user, mural=mural)
    _change_counter(mural, "like_count", count_change)
    if count_change > 0:
        create_notification(
            recipient_id=mural.owner_id,
            notification_type=NotificationType.LIKE,
            actor_id=user.id,
            mural=mural,
        )
    return ToggleState(is_liked, mural.like_count)


@transaction.atomic
def set_mural_save(*, write_id: UUID, user: User, target_id: UUID, is_saved: bool) -> ToggleState:
    is_new = record_toggle(write_id=write_id, user=user, signature=f"save:{target_id}:{is_saved}")
    mural = lock_visible_mural(viewer=user, mural_id=target_id)
    if is_new:
        count_change = _set_row_presence(MuralSave, is_saved, user=user, mural=mural)
        _change_counter(mural, "save_count", count_change)
    return ToggleState(MuralSave.objects.filter(user=user, mural=mural).exists(), mural.save_count)


@transaction.atomic
def set_route_save(*, write_id: UUID, user: User, target_id: UUID, is_saved: bool) -> ToggleState:
    is_new = record_toggle(write_id=write_id, user=user, signature=f"save:{target_id}:{is_saved}")
    route = lock_visible_route(viewer=user, route_id=target_id)
    if is_new:
        _set_row_presence(RouteSave, is_saved, user=user, route=route)
    saves = RouteSave.objects.filter(route=route)
    return ToggleState(saves.filter(user=user).exists(), saves.count())


@transaction.atomic
def follow_route(*, write_id: UUID, user: User, route_id: UUID) -> ToggleState:
    is_new = record_toggle(write_id=write_id, user=user, signature=f"follow:{route_id}")
    route = lock_visible_route(viewer=user, route_id=route_id)
    if is_new:
        count_change = _set_row_presence(RouteFollow, True, user=user, route=route)
        _change_counter(route, "follower_count", count_change)
    is_followed = RouteFollow.objects.filter(user=user, route=route).exists()
    return ToggleState(is_followed, route.follower_count)


@transaction.atomic
def unfollow_route(*, user_id: UUID, route_id: UUID) -> None:
    """Succeeds for a route that the user no longer sees, too."""
    route = Route.objects.select_for_update(no_key=True).filter(id=route_id).first()
    if route is not None:
        count_change = _set_row_presence(RouteFollow, False, user_id=user_id, route=route)
        _change_counter(route, "follower_count", count_change)


def _set_row_presence(model: type[Model], is_present: bool, **key: Any) -> int:
    """Creates or deletes the row with `key` and returns the change in row count."""
    if is_present:
        _, is_created = model._default_manager.get_or_create(**key)
        return int(is_created)
    deleted_count, _ = model._default_manager.filter(**key).delete()
    return -deleted_count


def _change_counter(locked_item: Mural | Route, field_name: str, count_change: int) -> None:
    if count_change:
        # A row created without its counter, as in an import, must not take the count below 0.
        setattr(locked_item, field_name, max(0, getattr(locked_item, field_name) + count_change))
        locked_item.save(update_fields=[field_name])
