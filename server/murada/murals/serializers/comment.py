from datetime import datetime

from rest_framework import serializers

from murada.accounts.serializers.summary import UserSummarySerializer
from murada.accounts.viewer import get_viewer
from murada.common.serializers import OutputSerializer
from murada.murals.models import Comment
from murada.murals.models.comment import CommentStatus


class CommentSerializer(OutputSerializer):
    """A comment. A deleted one keeps its row, without author or body."""

    id = serializers.UUIDField()
    mural_id = serializers.UUIDField()
    author = UserSummarySerializer(source="shown_author", allow_null=True)
    body = serializers.CharField(source="shown_body")
    status = serializers.ChoiceField(CommentStatus.choices)
    created_at = serializers.DateTimeField()
    edited_at = serializers.DateTimeField(allow_null=True)
    can_edit = serializers.SerializerMethodField()
    can_delete = serializers.SerializerMethodField()
    editable_until = serializers.SerializerMethodField()

    def get_can_edit(self, comment: Comment) -> bool:
        return comment.is_editable_by(get_viewer(self.context["request"]))

    def get_can_delete(self, comment: Comment) -> bool:
        return comment.is_deletable_by(get_viewer(self.context["request"]))

    def get_editable_until(self, comment: Comment) -> datetime | None:
        return comment.editable_until if self.get_can_edit(comment) else None
