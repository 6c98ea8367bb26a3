from uuid import UUID

from murada.accounts.models import User
from murada.murals.models import Comment, Mural
from murada.murals.models.comment import CommentQuerySet


def list_comments(*, viewer: User | None, mural_id: UUID) -> CommentQuerySet:
    mural = Mural.objects.filter_visible(viewer).only("id").get(id=mural_id)
    comments = Comment.objects.filter_visible(viewer).filter(mural=mural)
    return comments.select_related("author").order_by("-created_at", "-id")
