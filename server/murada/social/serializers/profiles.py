from rest_framework import serializers

from murada.accounts.serializers.related import RelatedUserSerializer
from murada.common.serializers import OutputSerializer
from murada.murals.serializers.summary import PhotoSerializer


class ProfileUserSerializer(RelatedUserSerializer):
    bio = serializers.CharField()
    follower_count = serializers.IntegerField()
    following_count = serializers.IntegerField()


class ProfileSerializer(OutputSerializer):
    """The mural counts and the cover photo include only what the viewer may see."""

    user = ProfileUserSerializer(source="profile.user")
    is_own = serializers.BooleanField(source="profile.is_own")
    can_view_content = serializers.BooleanField(source="profile.can_view_content")
    follows_viewer = serializers.BooleanField()
    cover_photo = PhotoSerializer(allow_null=True)
    mural_count = serializers.IntegerField()
    credited_count = serializers.IntegerField()
    seen_credited_count = serializers.IntegerField(help_text="Seen by the viewer.")
    follow_request_count = serializers.IntegerField(help_text="0 on another user's profile.")
