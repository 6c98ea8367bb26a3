from typing import Any
from uuid import UUID

from django.dispatch import receiver

from murada.accounts.signals import follow_ended, user_blocked
from murada.murals.signals import murals_changed
from murada.routes.services.stops import refresh_routes_of_murals, refresh_routes_of_owner


@receiver(murals_changed)
def handle_murals_changed(mural_ids: list[UUID], **kwargs: Any) -> None:
    refresh_routes_of_murals(mural_ids=mural_ids)


@receiver(follow_ended)
def handle_follow_ended(follower_id: UUID, followee_id: UUID, **kwargs: Any) -> None:
    refresh_routes_of_owner(route_owner_id=follower_id, mural_owner_id=followee_id)


@receiver(user_blocked)
def handle_user_blocked(blocker_id: UUID, blocked_id: UUID, **kwargs: Any) -> None:
    refresh_routes_of_owner(route_owner_id=blocker_id, mural_owner_id=blocked_id)
    refresh_routes_of_owner(route_owner_id=blocked_id, mural_owner_id=blocker_id)
