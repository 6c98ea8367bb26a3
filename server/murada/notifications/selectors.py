from django.db.models import Case, Prefetch, Subquery, When

from murada.accounts.follow_status import build_follow_status
from murada.accounts.models import User
from murada.accounts.models.user import NotificationType
from murada.notifications.models import Notification, NotificationQuerySet, filter_actor_comments
from murada.routes.models import RouteStop

# The badge shows "99+" past this count, so counting stops there.
MAX_UNREAD_COUNT = 100


def list_notifications(*, recipient: User) -> NotificationQuerySet:
    newest_body = Subquery(filter_actor_comments().order_by("-created_at").values("body")[:1])
    actors = User.objects.annotate(follow_status=build_follow_status(recipient))
    stops = RouteStop.objects.filter_visible(recipient).select_related("mural__cover_photo")
    return (
        Notification.objects.filter_visible(recipient)
        .select_related("mural__cover_photo", "route")
        .defer("mural__public_location", "route__geometry", "route__legs", "route__start_location")
        .prefetch_related(
            Prefetch("actor", actors), Prefetch("route__stops", stops[:1], "first_stops")
        )
        .annotate(comment_body=Case(When(type=NotificationType.COMMENT, then=newest_body)))
        .order_by("-created_at", "-id")
    )


def count_unread_notifications(*, recipient: User) -> int:
    unread_notifications = Notification.objects.filter_visible(recipient).filter(is_read=False)
    return unread_notifications[:MAX_UNREAD_COUNT].count()
