from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from murada.accounts.models.user import NotificationType
from murada.accounts.serializers.related import RelatedUserSerializer
from murada.common.serializers import OutputSerializer
from murada.murals.serializers.summary import PhotoContainerSerializer, PhotoSerializer
from murada.notifications.models import Notification, NotificationTargetType
from murada.routes.serializers.summary import list_first_murals


class NotificationSerializer(PhotoContainerSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(NotificationType.choices)
    actor = RelatedUserSerializer()
    target_type = serializers.ChoiceField(NotificationTargetType.choices)
    target_id = serializers.UUIDField()
    target_title = serializers.SerializerMethodField()
    photo = serializers.SerializerMethodField(help_text="Of the mural or the route's first stop.")
    comment_body = serializers.CharField(allow_null=True)
    is_actor_artist = serializers.SerializerMethodField(
        help_text="The actor is credited for the mural and did not add it."
    )
    read = serializers.BooleanField(source="is_read")
    created_at = serializers.DateTimeField()

    def to_representation(self, notification: Any) -> dict[str, Any]:
        # select_related cannot annotate the actor itself.
        notification.actor.follow_status = notification.actor_follow_status
        return super().to_representation(notification)

    def get_target_title(self, notification: Notification) -> str:
        target = notification.mural or notification.route
        return target.title if target else ""

    def get_is_actor_artist(self, notification: Notification) -> bool:
        mural = notification.mural
        return mural is not None and mural.owner_id != notification.actor_id == mural.artist_id

    @extend_schema_field(PhotoSerializer(allow_null=True))
    def get_photo(self, notification: Notification) -> Any:
        mural = notification.mural
        if notification.route:
            mural = next(iter(list_first_murals(notification.route)), None)
        if mural is None or mural.cover_photo is None:
            return None
        return self.photo_serializer.to_representation(mural.cover_photo)


class UnreadCountSerializer(OutputSerializer):
    unread_count = serializers.IntegerField()


class MarkReadSerializer(serializers.Serializer):
    until = serializers.DateTimeField(
        required=False, help_text="Leaves notifications created after this time unread."
    )
