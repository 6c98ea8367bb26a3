from datetime import datetime

from murada.accounts.models import User
from murada.notifications.models import Notification


def mark_notifications_read(*, recipient: User, until: datetime | None = None) -> None:
    notifications = Notification.objects.filter(recipient=recipient, is_read=False)
    if until is not None:
        notifications = notifications.filter(created_at__lte=until)
    notifications.update(is_read=True)
