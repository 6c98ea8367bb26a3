from rest_framework import serializers

from murada.accounts.models.user import NotificationType
from murada.accounts.serializers.summary import UserSummarySerializer
from murada.common.serializers import OutputSerializer
from murada.murals.serializers.summary import PhotoSerializer
from murada.notifications.models import Notification, NotificationTargetType


class NotificationSerializer(OutputSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(NotificationType.choices)
    actor = UserSummarySerializer()
    target_type = serializers.ChoiceField(NotificationTargetType.choices)
    target_id = serializers.UUIDField()
    target_title = serializers.SerializerMethodField()
    photo = PhotoSerializer(source="mural.cover_photo", allow_null=True)
    comment_body = serializers.CharField(allow_null=True)
    read = serializers.BooleanField(source="is_read")
    created_at = serializers.DateTimeField()

    def get_target_title(self, notification: Notification) -> str:
        target = notification.mural or notification.route
        return target.title if target else ""


class UnreadCountSerializer(OutputSerializer):
    unread_count = serializers.IntegerField()


class MarkReadSerializer(serializers.Serializer):
    until = serializers.DateTimeField(
        required=False, help_text="Leaves notifications created after this time unread."
    )
