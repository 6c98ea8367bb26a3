import re
from typing import Any

from rest_framework import serializers

from murada.accounts.models.user import Locale, NotificationType
from murada.accounts.serializers.summary import UserSummarySerializer
from murada.common.serializers import LatitudeField, LongitudeField, SingleLineField

HANDLE_PATTERN = re.compile(r"[a-z0-9_][a-z0-9_.]{1,28}[a-z0-9_]")


class MeSerializer(UserSummarySerializer):
    email = serializers.EmailField()
    bio = serializers.CharField()
    locale = serializers.ChoiceField(Locale.choices)
    home_city = serializers.CharField()
    home_lat = serializers.FloatField(allow_null=True)
    home_lng = serializers.FloatField(allow_null=True)
    profile_public = serializers.BooleanField()
    show_location = serializers.BooleanField()
    disabled_notification_types = serializers.ListField(
        child=serializers.ChoiceField(NotificationType.choices)
    )
    is_moderator = serializers.BooleanField()
    has_generated_handle = serializers.BooleanField()
    follower_count = serializers.IntegerField()
    following_count = serializers.IntegerField()
    created_at = serializers.DateTimeField()


class MeUpdateSerializer(serializers.Serializer):
    display_name = SingleLineField(required=False, min_length=2, max_length=40)
    handle = serializers.CharField(required=False, max_length=100)
    bio = serializers.CharField(required=False, allow_blank=True, max_length=300)
    is_artist = serializers.BooleanField(required=False)
    locale = serializers.ChoiceField(Locale.choices, required=False)
    home_city = serializers.CharField(required=False, allow_blank=True, max_length=120)
    home_lat = LatitudeField(required=False, allow_null=True)
    home_lng = LongitudeField(required=False, allow_null=True)
    profile_public = serializers.BooleanField(required=False)
    show_location = serializers.BooleanField(required=False)
    disabled_notification_types = serializers.ListField(
        child=serializers.ChoiceField(NotificationType.choices), required=False, max_length=20
    )

    def validate_handle(self, typed_handle: str) -> str:
        handle = typed_handle.removeprefix("@").lower()
        if not HANDLE_PATTERN.fullmatch(handle):
            message = "handle must be 3 to 30 letters a-z, digits, underscores or inner dots."
            raise serializers.ValidationError(message, "handle_invalid")
        return handle

    def validate_disabled_notification_types(self, types: list[str]) -> list[str]:
        return sorted(set(types))

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        lat_state, lng_state = (
            (name in attrs, attrs.get(name) is None) for name in ("home_lat", "home_lng")
        )
        if lat_state != lng_state:
            message = "home_lat and home_lng must be set or cleared together."
            raise serializers.ValidationError({"home_lat": message, "home_lng": message})
        return attrs


class DeviceSerializer(serializers.Serializer):
    push_token = serializers.CharField(max_length=512)


class AvatarSerializer(serializers.Serializer):
    file = serializers.FileField()
