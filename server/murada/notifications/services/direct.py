"""Notifications with a single recipient."""

from uuid import UUID

from murada.accounts.models import User
from murada.accounts.models.content import match_audience
from murada.accounts.models.user import NotificationType
from murada.murals.models import Mural
from murada.notifications.models import Notification
from murada.realtime.events import Event, publish_user_events


def build_notification_event(notification: Notification) -> Event:
    return {"type": "notification", "notification_id": str(notification.id)}


def create_notification(
    *,
    recipient_id: UUID | None,
    notification_type: NotificationType,
    actor_id: UUID,
    mural: Mural | None = None,
    is_read: bool = False,
) -> None:
    """Notifies the recipient once, unless they are the actor or have disabled the type."""
    if recipient_id is None or recipient_id == actor_id:
        return
    recipients = User.objects.filter(id=recipient_id)
    if recipients.filter(disabled_notification_types__contains=[notification_type]).exists():
        return
    notification, is_created = Notification.objects.get_or_create(
        recipient_id=recipient_id,
        type=notification_type,
        actor_id=actor_id,
        mural=mural,
        route=None,
        defaults={"is_read": is_read},
    )
    if is_created and not is_read:
        publish_user_events({recipient_id: [build_notification_event(notification)]})


def notify_credited_artist(*, mural: Mural) -> None:
    if mural.artist is None or mural.owner_id is None:
        return
    # The status does not matter: the list omits the notification while the mural is hidden.
    if Mural.objects.filter(match_audience(mural.artist), id=mural.id).exists():
        create_notification(
            recipient_id=mural.artist_id,
            notification_type=NotificationType.CREDIT,
            actor_id=mural.owner_id,
            mural=mural,
        )
