from uuid import UUID

from django.db import transaction

from murada.accounts.models import Device, User


@transaction.atomic
def register_device(*, user: User, session_id: UUID, push_token: str) -> None:
    """Moves `push_token` to this session, so that a device gets only its current user's pushes."""
    Device.objects.filter(push_token=push_token).exclude(session_id=session_id).delete()
    Device.objects.update_or_create(
        session_id=session_id, defaults={"user": user, "push_token": push_token}
    )
