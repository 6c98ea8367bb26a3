from typing import Any

from django.dispatch import receiver

from murada.accounts.models import User
from murada.accounts.signals import user_changed
from murada.murals.services.owners import apply_location_setting


@receiver(user_changed)
def handle_user_changed(*, user: User, changed_fields: set[str], **_: Any) -> None:
    if "show_location" in changed_fields:
        apply_location_setting(owner=user)
