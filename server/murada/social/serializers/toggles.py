from rest_framework import serializers

from murada.accounts.follow_status import FollowState
from murada.common.serializers import OutputSerializer
from murada.social.models import ContentKind, FollowTargetType


class LikeSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="write_id")
    mural_id = serializers.UUIDField()
    is_liked = serializers.BooleanField()


class LikeStateSerializer(OutputSerializer):
    is_liked = serializers.BooleanField(source="is_active")
    like_count = serializers.IntegerField(source="total_count")


class SaveSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="write_id")
    target_type = serializers.ChoiceField(ContentKind.choices)
    target_id = serializers.UUIDField()
    is_saved = serializers.BooleanField()


class SaveStateSerializer(OutputSerializer):
    is_saved = serializers.BooleanField(source="is_active")
    save_count = serializers.IntegerField(source="total_count")


class FollowSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    target_type = serializers.ChoiceField(FollowTargetType.choices)
    target_id = serializers.UUIDField()


class FollowTargetSerializer(serializers.Serializer):
    target_type = serializers.ChoiceField(FollowTargetType.choices)


class FollowResultSerializer(OutputSerializer):
    status = serializers.ChoiceField(FollowState.choices)
    follower_count = serializers.IntegerField()
