import uuid
from datetime import datetime, timedelta
from typing import Self

from django.db import models
from django.db.models import Q
from django.utils import timezone

from murada.accounts.models import User
from murada.accounts.models.content import match_visible
from murada.accounts.models.relationships import match_blocked
from murada.common.models import Reportable
from murada.common.queries import match_related
from murada.murals.models.mural import Mural

COMMENT_EDIT_WINDOW = timedelta(minutes=15)


class CommentStatus(models.TextChoices):
    VISIBLE = "visible"
    HIDDEN = "hidden"
    DELETED = "deleted"


class CommentQuerySet(models.QuerySet["Comment"]):
    def filter_visible(self, viewer: User | None) -> Self:
        """Keeps the comments that `viewer` may read, with the empty rows of deleted ones."""
        comments = self.filter(match_related("mural", match_visible(viewer)))
        is_shown = ~Q(status=CommentStatus.HIDDEN)
        if viewer is None:
            return comments.filter(is_shown)
        is_from_blocked = match_blocked("author_id", viewer.id)
        return comments.filter((is_shown & ~is_from_blocked) | Q(author_id=viewer.id))


class Comment(Reportable):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    mural = models.ForeignKey(Mural, models.CASCADE, related_name="comments", db_index=False)
    author = models.ForeignKey(
        User, models.SET_NULL, null=True, blank=True, related_name="comments"
    )
    body = models.CharField(max_length=500, blank=True)
    status = models.CharField(max_length=7, choices=CommentStatus, default=CommentStatus.VISIBLE)
    created_at = models.DateTimeField(default=timezone.now)
    edited_at = models.DateTimeField(null=True, blank=True)

    objects = CommentQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["mural", "-created_at", "-id"], name="comment_newest")]

    def __str__(self) -> str:
        return self.body

    @property
    def is_deleted(self) -> bool:
        return self.status == CommentStatus.DELETED

    @property
    def shown_author(self) -> User | None:
        return None if self.is_deleted else self.author

    @property
    def shown_body(self) -> str:
        return "" if self.is_deleted else self.body

    @property
    def editable_until(self) -> datetime:
        return self.created_at + COMMENT_EDIT_WINDOW

    def is_deletable_by(self, viewer: User | None) -> bool:
        return viewer is not None and self.author_id == viewer.id and not self.is_deleted

    def is_editable_by(self, viewer: User | None) -> bool:
        return self.is_deletable_by(viewer) and timezone.now() <= self.editable_until
