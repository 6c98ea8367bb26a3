from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from murada.accounts.follow_status import FollowState
from murada.common.serializers import OutputSerializer
from murada.murals.models import Mural
from murada.murals.models.photo import UploadState
from murada.murals.models.reactions import SightingState
from murada.murals.models.tag import TagKind, get_neighbourhood_tag_name
from murada.murals.selectors.detail import (
    list_latest_comments,
    list_mural_photos,
    list_murals_by_same_artist,
)
from murada.murals.selectors.proximity import list_nearby_murals
from murada.murals.serializers.comment import CommentSerializer
from murada.murals.serializers.summary import MuralSummarySerializer, PhotoSerializer


class MuralTagSerializer(OutputSerializer):
    name = serializers.CharField()
    kind = serializers.ChoiceField(TagKind.choices)
    is_neighbourhood = serializers.BooleanField(help_text="The server derived it from lat and lng.")


class MuralPresenceSerializer(OutputSerializer):
    """Whether the work is still there, and what the viewer reported."""

    is_gone = serializers.BooleanField()
    is_seen = serializers.BooleanField()
    gone_at = serializers.DateTimeField(allow_null=True)
    confirmed_at = serializers.DateTimeField(allow_null=True)
    sighting_state = serializers.ChoiceField(SightingState.choices, allow_null=True)


class MuralDetailSerializer(MuralPresenceSerializer, MuralSummarySerializer):
    """Everything that the first view of a mural shows."""

    description = serializers.CharField()
    created_date = serializers.DateField(allow_null=True)
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()
    is_location_hidden = serializers.BooleanField()
    artist_follow_status = serializers.ChoiceField(FollowState.choices)
    photos = serializers.SerializerMethodField()
    tags = serializers.SerializerMethodField()
    latest_comments = serializers.SerializerMethodField()
    nearby = serializers.SerializerMethodField()
    more_by_artist = serializers.SerializerMethodField()
    can_edit = serializers.SerializerMethodField("is_owner")
    can_delete = serializers.SerializerMethodField("is_owner")
    can_remove_credit = serializers.SerializerMethodField()
    can_report = serializers.SerializerMethodField()

    @extend_schema_field(PhotoSerializer(many=True))
    def get_photos(self, mural: Mural) -> Any:
        photos = list_mural_photos(mural=mural, viewer=self.viewer)
        return PhotoSerializer(photos, many=True, context=self.context).data

    @extend_schema_field(MuralTagSerializer(many=True))
    def get_tags(self, mural: Mural) -> list[dict[str, Any]]:
        place_name = get_neighbourhood_tag_name(mural.neighbourhood)
        return [
            {"name": tag.name, "kind": tag.kind, "is_neighbourhood": tag.name == place_name}
            for tag in mural.tags.order_by("name")
        ]

    @extend_schema_field(CommentSerializer(many=True))
    def get_latest_comments(self, mural: Mural) -> Any:
        comments = list_latest_comments(mural=mural, viewer=self.viewer)
        return CommentSerializer(comments, many=True, context=self.context).data

    @extend_schema_field(MuralSummarySerializer(many=True))
    def get_nearby(self, mural: Mural) -> Any:
        murals = list_nearby_murals(mural=mural, viewer=self.viewer)
        return MuralSummarySerializer(murals, many=True, context=self.context).data

    @extend_schema_field(MuralSummarySerializer(many=True))
    def get_more_by_artist(self, mural: Mural) -> Any:
        murals = list_murals_by_same_artist(mural=mural, viewer=self.viewer)
        return MuralSummarySerializer(murals, many=True, context=self.context).data

    def is_owner(self, mural: Mural) -> bool:
        return mural.is_owned_by(self.viewer)

    def get_can_remove_credit(self, mural: Mural) -> bool:
        return mural.is_credited_to(self.viewer)

    def get_can_report(self, mural: Mural) -> bool:
        return not mural.is_owned_by(self.viewer)


class PhotoUploadSerializer(OutputSerializer):
    id = serializers.UUIDField()
    storage_key = serializers.CharField()
    upload_state = serializers.ChoiceField(UploadState.choices)


class DuplicateListSerializer(OutputSerializer):
    results = MuralSummarySerializer(many=True)
