from typing import Any
from uuid import UUID

from django.dispatch import receiver

from murada.accounts.models import User
from murada.accounts.signals import user_blocked, user_changed, user_unblocked
from murada.murals.services.credits import refresh_artist_credits
from murada.murals.services.owners import apply_location_setting


@receiver(user_changed)
def handle_user_changed(*, user: User, changed_fields: set[str], **kwargs: Any) -> None:
    if "show_location" in changed_fields:
        apply_location_setting(owner=user)
    if changed_fields & {"is_artist", "status"}:
        refresh_artist_credits(artist_id=user.id)


@receiver([user_blocked, user_unblocked])
def handle_block_changed(*, blocker_id: UUID, blocked_id: UUID, **kwargs: Any) -> None:
    refresh_artist_credits(artist_id=blocker_id)
    refresh_artist_credits(artist_id=blocked_id)
