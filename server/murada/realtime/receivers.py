from typing import Any
from uuid import UUID

from django.dispatch import receiver

from murada.accounts.signals import session_ended
from murada.realtime.events import close_session_sockets


@receiver(session_ended)
def handle_session_ended(session_id: UUID, **kwargs: Any) -> None:
    close_session_sockets(session_id)
