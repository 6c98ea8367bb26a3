from rest_framework import serializers

from murada.accounts.models import User
from murada.common.serializers import OutputSerializer


class UserSummarySerializer(OutputSerializer):
    id = serializers.UUIDField()
    handle = serializers.CharField()
    display_name = serializers.CharField()
    avatar_url = serializers.SerializerMethodField()
    is_artist = serializers.BooleanField()

    def get_avatar_url(self, user: User) -> str | None:
        if user.avatar_id is None:
            return None
        return f"{self.base_url}/avatars/{user.avatar_id}.jpg"
