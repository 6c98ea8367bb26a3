from functools import cached_property

from rest_framework import serializers

from murada.accounts.models import User
from murada.accounts.models.content import ContentStatus, Visibility
from murada.accounts.serializers.summary import UserSummarySerializer
from murada.accounts.viewer import get_viewer
from murada.common.serializers import OutputSerializer
from murada.murals.models import Mural, Photo
from murada.murals.models.categories import Style, Theme
from murada.murals.models.photo import UploadState, get_photo_path, get_thumbnail_path


class PhotoSerializer(OutputSerializer):
    id = serializers.UUIDField()
    url = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    blurhash = serializers.CharField()
    upload_state = serializers.ChoiceField(UploadState.choices)

    def get_url(self, photo: Photo) -> str:
        return self.base_url + get_photo_path(photo.id)

    def get_thumbnail_url(self, photo: Photo) -> str:
        return self.base_url + get_thumbnail_path(photo.id)


class PhotoContainerSerializer(OutputSerializer):
    # Base of the rows that choose their photos in a method. Creating a serializer costs more
    # than running it, so all rows share one.

    @cached_property
    def photo_serializer(self) -> PhotoSerializer:
        return PhotoSerializer(context=self.context)


class MuralSummarySerializer(OutputSerializer):
    """A mural in a list."""

    id = serializers.UUIDField()
    title = serializers.CharField()
    owner = UserSummarySerializer(allow_null=True)
    artist = UserSummarySerializer(allow_null=True)
    artist_name = serializers.CharField()
    style = serializers.ChoiceField(Style.choices)
    theme = serializers.ChoiceField(Theme.choices)
    lat = serializers.SerializerMethodField()
    lng = serializers.SerializerMethodField()
    address = serializers.SerializerMethodField()
    neighbourhood = serializers.CharField()
    # Null unless the selector annotates it.
    distance_m = serializers.FloatField(allow_null=True)
    cover_photo = PhotoSerializer(allow_null=True)
    visibility = serializers.ChoiceField(Visibility.choices)
    status = serializers.ChoiceField(ContentStatus.choices)
    published_at = serializers.DateTimeField(allow_null=True)
    photo_count = serializers.IntegerField()
    like_count = serializers.IntegerField()
    comment_count = serializers.IntegerField()
    save_count = serializers.IntegerField()
    is_gone = serializers.BooleanField()
    is_liked = serializers.BooleanField()
    is_saved = serializers.BooleanField()
    is_seen = serializers.BooleanField()

    @cached_property
    def viewer(self) -> User | None:
        return get_viewer(self.context["request"])

    def get_lat(self, mural: Mural) -> float:
        return mural.get_position(self.viewer).lat

    def get_lng(self, mural: Mural) -> float:
        return mural.get_position(self.viewer).lng

    def get_address(self, mural: Mural) -> str:
        return mural.get_address(self.viewer)
