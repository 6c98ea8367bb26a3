import uuid
from typing import Self

from django.db import models
from django.db.models import Exists, F, OuterRef, Q, QuerySet
from django.db.models.lookups import Exact
from django.utils import timezone

from murada.accounts.models import User, UserFollow
from murada.accounts.models.content import match_listed, match_visible
from murada.accounts.models.relationships import FollowStatus, match_blocked
from murada.accounts.models.user import ENABLED_USER_STATUSES, NotificationType
from murada.common.queries import SelectColumn, match_related
from murada.murals.models import Comment, Mural
from murada.murals.models.comment import CommentStatus
from murada.routes.models import Route


class NotificationTargetType(models.TextChoices):
    MURAL = "mural"
    ROUTE = "route"
    USER = "user"


class Activity(models.Model):
    """What an actor did. The target is the mural, the route or, without either, the actor."""

    type = models.CharField(max_length=16, choices=NotificationType)
    actor = models.ForeignKey(User, models.CASCADE, related_name="+")
    mural = models.ForeignKey(Mural, models.CASCADE, null=True, blank=True, related_name="+")
    route = models.ForeignKey(Route, models.CASCADE, null=True, blank=True, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"{self.type} by {self.actor_id}"

    @property
    def target_type(self) -> NotificationTargetType:
        if self.mural_id:
            return NotificationTargetType.MURAL
        return NotificationTargetType.ROUTE if self.route_id else NotificationTargetType.USER

    @property
    def target_id(self) -> uuid.UUID:
        return self.mural_id or self.route_id or self.actor_id


def filter_actor_comments() -> QuerySet[Comment]:
    """Returns the visible comments of the outer notification's actor on its mural."""
    return Comment.objects.filter(
        mural_id=OuterRef("mural_id"), author_id=OuterRef("actor_id"), status=CommentStatus.VISIBLE
    )


def match_visible_target(viewer: User) -> Q:
    return (
        Q(mural=None, route=None)
        | match_related("mural", match_visible(viewer))
        | match_related("route", match_listed(viewer))
    )


def match_current_cause(viewer: User) -> Q:
    """Matches the notifications whose comment, follow request or credit still exists."""
    follow_status = SelectColumn(
        UserFollow, "status", follower_id=F("actor_id"), followee_id=viewer.id
    )
    is_follow_pending = Exact(follow_status, FollowStatus.PENDING)
    is_by_owner_or_artist = Q(actor=F("mural__owner")) | Q(actor=F("mural__artist"))
    return (
        Q(type__in=[NotificationType.LIKE, NotificationType.FOLLOW, NotificationType.NEW_ROUTE])
        | (Q(type=NotificationType.NEW_MURAL) & is_by_owner_or_artist)
        | (Q(type=NotificationType.COMMENT) & Exists(filter_actor_comments()))
        | (Q(type=NotificationType.FOLLOW_REQUEST) & Q(is_follow_pending))
        | Q(type=NotificationType.CREDIT, mural__artist_id=viewer.id)
    )


class NotificationQuerySet(models.QuerySet["Notification"]):
    def filter_visible(self, viewer: User) -> Self:
        return self.filter(
            ~match_blocked("actor_id", viewer.id),
            match_visible_target(viewer),
            match_current_cause(viewer),
            recipient_id=viewer.id,
            actor__status__in=ENABLED_USER_STATUSES,
        )


class Notification(Activity):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    recipient = models.ForeignKey(
        User, models.CASCADE, related_name="notifications", db_index=False
    )
    is_read = models.BooleanField(default=False)

    objects = NotificationQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["recipient", "type", "actor", "mural", "route"],
                nulls_distinct=False,
                name="notification_unique",
            )
        ]
        indexes = [
            models.Index(fields=["recipient", "-created_at", "-id"], name="notification_newest"),
            models.Index(
                fields=["recipient"], condition=Q(is_read=False), name="notification_unread"
            ),
        ]


class FanOut(Activity):
    """An unfinished job that notifies the actor's followers of a new mural or route."""

    # The id of the last UserFollow that a batch has processed.
    last_follow_id = models.BigIntegerField(default=0)
    updated_at = models.DateTimeField(default=timezone.now)
