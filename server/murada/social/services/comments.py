"""Comment writes. A write that locks both rows locks the comment before its mural."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied

from murada.accounts.models import User
from murada.accounts.models.user import NotificationType
from murada.common.errors import ApiError
from murada.common.idempotency import find_replayed_row
from murada.common.locks import lock_row
from murada.murals.models import Comment
from murada.murals.models.comment import COMMENT_EDIT_WINDOW, CommentStatus
from murada.murals.services.locks import lock_mural, lock_visible_mural
from murada.notifications.services.direct import create_notification
from murada.realtime.events import get_mural_group, publish_messages


@transaction.atomic
def create_comment(*, comment_id: UUID, author: User, mural_id: UUID, body: str) -> Comment:
    comment = find_replayed_row(Comment, row_id=comment_id, author_id=author.id, mural_id=mural_id)
    if comment is not None:
        return comment
    mural = lock_visible_mural(viewer=author, mural_id=mural_id)
    comment = Comment.objects.create(id=comment_id, mural=mural, author=author, body=body)
    recount_comments(mural_id=mural.id)
    create_notification(
        recipient_id=mural.owner_id,
        notification_type=NotificationType.COMMENT,
        actor_id=author.id,
        mural=mural,
    )
    _publish_comment_change(comment)
    return comment


@transaction.atomic
def update_comment(*, comment_id: UUID, author: User, body: str) -> Comment:
    comment = _lock_own_comment(comment_id, author)
    if comment.is_deleted:
        raise Comment.DoesNotExist
    # A replay succeeds after the window has closed.
    if comment.body == body:
        return comment
    if not comment.is_editable_by(author):
        message = f"A comment is editable for {COMMENT_EDIT_WINDOW.seconds // 60} minutes."
        raise ApiError("comment_edit_expired", message, status_code=403)
    comment.body = body
    comment.edited_at = timezone.now()
    comment.is_auto_hide_exempt = False
    comment.save(update_fields=["body", "edited_at", "is_auto_hide_exempt"])
    _publish_comment_change(comment)
    return comment


@transaction.atomic
def delete_comment(*, comment_id: UUID, author: User) -> None:
    comment = _lock_own_comment(comment_id, author)
    if comment.is_deleted:
        return
    comment.status = CommentStatus.DELETED
    comment.body = ""
    comment.save(update_fields=["status", "body"])
    recount_comments(mural_id=comment.mural_id)
    _publish_comment_change(comment)


@transaction.atomic
def set_comment_hidden(*, comment_id: UUID, is_hidden: bool) -> None:
    """Hides or restores a comment for moderation. A deleted comment stays deleted."""
    comment = lock_row(Comment.objects.all(), comment_id)
    if comment.is_deleted:
        return
    comment.status = CommentStatus.HIDDEN if is_hidden else CommentStatus.VISIBLE
    comment.save(update_fields=["status"])
    recount_comments(mural_id=comment.mural_id)
    _publish_comment_change(comment)


@transaction.atomic
def recount_comments(*, mural_id: UUID) -> None:
    """Sets the mural's comment_count to the number of its visible comments."""
    mural = lock_mural(mural_id=mural_id)
    mural.comment_count = mural.comments.filter(status=CommentStatus.VISIBLE).count()
    mural.save(update_fields=["comment_count"])


def _lock_own_comment(comment_id: UUID, author: User) -> Comment:
    comment = lock_row(Comment.objects.filter_visible(author), comment_id)
    if comment.author_id != author.id:
        raise PermissionDenied("Only the author may change this comment.")
    return comment


def _publish_comment_change(comment: Comment) -> None:
    event = {"type": "comment", "mural_id": str(comment.mural_id), "comment_id": str(comment.id)}
    message = {"type": "forward_comment_event", "event": event}
    publish_messages({get_mural_group(comment.mural_id): message})
