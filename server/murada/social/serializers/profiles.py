from rest_framework import serializers

from murada.accounts.follow_status import FollowState
from murada.accounts.serializers.summary import UserSummarySerializer
from murada.common.serializers import OutputSerializer
from murada.murals.serializers.summary import PhotoSerializer


class ProfileUserSerializer(UserSummarySerializer):
    bio = serializers.CharField()
    profile_public = serializers.BooleanField()
    follower_count = serializers.IntegerField()
    following_count = serializers.IntegerField()


class ProfileSerializer(OutputSerializer):
    """The mural counts and the cover photo include only what the viewer may see."""

    user = ProfileUserSerializer(source="profile.user")
    follow_status = serializers.ChoiceField(FollowState.choices, source="profile.follow_status")
    is_own = serializers.BooleanField(source="profile.is_own")
    can_view_content = serializers.BooleanField(source="profile.can_view_content")
    follows_viewer = serializers.BooleanField()
    cover_photo = PhotoSerializer(allow_null=True)
    mural_count = serializers.IntegerField()
    credited_count = serializers.IntegerField()
    seen_credited_count = serializers.IntegerField(help_text="Seen by the viewer.")
    follow_request_count = serializers.IntegerField(help_text="0 on another user's profile.")
