from django.db.models import Case, Prefetch, Subquery, When, prefetch_related_objects

from murada.accounts.follow_status import build_follow_status
from murada.accounts.models import User
from murada.accounts.models.user import NotificationType
from murada.murals.selectors.summaries import PHOTO_SUMMARY_FIELDS, USER_SUMMARY_FIELDS
from murada.notifications.models import Notification, NotificationQuerySet, filter_actor_comments
from murada.routes.models import RouteStop
from murada.routes.selectors.summaries import select_stop_covers

# The badge shows "99+" past this count, so counting stops there.
MAX_UNREAD_COUNT = 100
NOTIFICATION_FIELDS = (
    *("type", "is_read", "created_at", "route__title"),
    *(f"actor__{name}" for name in (*USER_SUMMARY_FIELDS, "profile_public")),
    *("mural__title", "mural__owner", "mural__artist"),
    *(f"mural__cover_photo__{name}" for name in PHOTO_SUMMARY_FIELDS),
)


def list_notifications(*, recipient: User) -> NotificationQuerySet:
    newest_body = Subquery(filter_actor_comments().order_by("-created_at").values("body")[:1])
    return (
        Notification.objects.filter_visible(recipient)
        .select_related("actor", "mural__cover_photo", "route")
        .only(*NOTIFICATION_FIELDS)
        .annotate(
            comment_body=Case(When(type=NotificationType.COMMENT, then=newest_body)),
            actor_follow_status=build_follow_status(recipient, "actor_id"),
        )
        .order_by("-created_at", "-id")
    )


def prefetch_first_stops(*, notifications: list[Notification], recipient: User) -> None:
    """Loads the stop whose photo stands for each route. Most pages have no route."""
    if routes := [notification.route for notification in notifications if notification.route]:
        stops = select_stop_covers(RouteStop.objects.filter_visible(recipient))
        prefetch_related_objects(routes, Prefetch("stops", stops[:1], "first_stops"))


def count_unread_notifications(*, recipient: User) -> int:
    unread_notifications = Notification.objects.filter_visible(recipient).filter(is_read=False)
    return unread_notifications[:MAX_UNREAD_COUNT].count()
