from typing import Any

from rest_framework import serializers

from murada.accounts.follow_status import FollowState
from murada.accounts.serializers.summary import UserSummarySerializer
from murada.common.serializers import OutputSerializer
from murada.murals.models.categories import Style
from murada.murals.models.photo import get_thumbnail_path
from murada.murals.models.tag import TagKind


class ThumbnailUrlField(serializers.URLField):
    def to_representation(self, value: Any) -> str:
        return str(self.context["request"].build_absolute_uri(get_thumbnail_path(value)))


class UserResultSerializer(UserSummarySerializer):
    bio = serializers.CharField()
    profile_public = serializers.BooleanField()
    follower_count = serializers.IntegerField()
    follow_status = serializers.ChoiceField(FollowState.choices)
    thumbnail_url = ThumbnailUrlField(
        source="cover_photo_id", allow_null=True, help_text="Of the latest credited work."
    )


class ArtistNameSerializer(OutputSerializer):
    """An artist who is credited by name and has no account."""

    name = serializers.CharField()
    mural_count = serializers.IntegerField()


class ArtistNameListSerializer(OutputSerializer):
    results = ArtistNameSerializer(many=True)


class TagResultSerializer(OutputSerializer):
    name = serializers.CharField()
    kind = serializers.ChoiceField(TagKind.choices)
    mural_count = serializers.SerializerMethodField(help_text="100 means 100 or more.")
    thumbnail_url = ThumbnailUrlField(source="cover_photo_id", allow_null=True)

    def get_mural_count(self, tag: Any) -> int:
        return len(tag.cover_photo_ids)


class StyleCoverSerializer(OutputSerializer):
    style = serializers.ChoiceField(Style.choices)
    thumbnail_url = ThumbnailUrlField(source="cover_photo_id", allow_null=True)


class StyleCoverListSerializer(OutputSerializer):
    results = StyleCoverSerializer(many=True)
