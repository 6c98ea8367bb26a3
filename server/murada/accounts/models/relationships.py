from typing import Self
from uuid import UUID

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from murada.common.queries import SelectColumn, UnionAll


class FollowStatus(models.TextChoices):
    PENDING = "pending"
    ACCEPTED = "accepted"


class UserFollowQuerySet(models.QuerySet["UserFollow"]):
    def filter_accepted(self) -> Self:
        return self.filter(status=FollowStatus.ACCEPTED)


class UserFollow(models.Model):
    follower = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="outgoing_follows", db_index=False
    )
    followee = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="incoming_follows", db_index=False
    )
    status = models.CharField(max_length=8, choices=FollowStatus, default=FollowStatus.ACCEPTED)
    created_at = models.DateTimeField(default=timezone.now)

    objects = UserFollowQuerySet.as_manager()

    class Meta:
        constraints = [
            # With the status, the index alone answers whom a viewer follows.
            models.UniqueConstraint(
                fields=["follower", "followee"], include=["status"], name="user_follow_unique"
            ),
            models.CheckConstraint(
                condition=~Q(follower=F("followee")), name="user_follow_not_self"
            ),
        ]
        indexes = [models.Index(fields=["followee", "id"], name="user_follow_followee")]

    def __str__(self) -> str:
        return f"{self.follower_id} follows {self.followee_id}"


class Block(models.Model):
    blocker = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="outgoing_blocks", db_index=False
    )
    blocked = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="incoming_blocks"
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique"),
            models.CheckConstraint(condition=~Q(blocker=F("blocked")), name="block_not_self"),
        ]

    def __str__(self) -> str:
        return f"{self.blocker_id} blocks {self.blocked_id}"


def select_followee_ids(viewer_id: UUID) -> SelectColumn:
    """Selects the users that the viewer follows with approval."""
    status = FollowStatus.ACCEPTED.value
    return SelectColumn(UserFollow, "followee_id", follower_id=viewer_id, status=status)


def select_blocked_ids(viewer_id: UUID) -> UnionAll:
    """Selects the users who block the viewer or are blocked by the viewer."""
    return UnionAll(
        SelectColumn(Block, "blocked_id", blocker_id=viewer_id),
        SelectColumn(Block, "blocker_id", blocked_id=viewer_id),
    )


def match_followed(user_field: str, viewer_id: UUID) -> Q:
    return Q((f"{user_field}__any", select_followee_ids(viewer_id)))


def match_blocked(user_field: str, viewer_id: UUID) -> Q:
    return Q((f"{user_field}__any", select_blocked_ids(viewer_id)))
