from datetime import date, timedelta
from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from murada.accounts.models.content import Visibility
from murada.common.serializers import (
    LatitudeField,
    LongitudeField,
    PositionSerializer,
    SingleLineField,
)
from murada.murals.models.categories import Style, Theme
from murada.murals.models.photo import MAX_PHOTOS_PER_MURAL
from murada.murals.models.reactions import SightingState
from murada.murals.models.tag import (
    MAX_TAG_LENGTH,
    MAX_TAGS_PER_MURAL,
    TagKind,
    normalize_tag_name,
)


class TagNameField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        return normalize_tag_name(super().to_internal_value(data)) or self.fail("blank")


class TagSerializer(serializers.Serializer):
    name = TagNameField(max_length=MAX_TAG_LENGTH)
    kind = serializers.ChoiceField(TagKind.choices, default=TagKind.THEME)


class PatchSerializer(serializers.Serializer):
    # Makes each field optional. Unlike partial=True, it keeps the rules and defaults of nested
    # serializers. A docstring here would become the schema description of its subclasses.

    def get_fields(self) -> dict[str, serializers.Field]:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields


class MuralValuesSerializer(serializers.Serializer):
    title = SingleLineField(max_length=80)
    lat = LatitudeField()
    lng = LongitudeField()
    photo_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_PHOTOS_PER_MURAL
    )
    description = serializers.CharField(max_length=1000, required=False, allow_blank=True)
    artist_id = serializers.UUIDField(required=False, allow_null=True)
    artist_name = SingleLineField(max_length=80, required=False, allow_blank=True)
    style = serializers.ChoiceField(Style.choices, required=False)
    theme = serializers.ChoiceField(Theme.choices, required=False)
    created_date = serializers.DateField(required=False, allow_null=True)
    visibility = serializers.ChoiceField(Visibility.choices, required=False)
    tags = serializers.ListField(
        child=TagSerializer(), max_length=MAX_TAGS_PER_MURAL, required=False
    )

    def validate_photo_ids(self, photo_ids: list[UUID]) -> list[UUID]:
        if len(set(photo_ids)) != len(photo_ids):
            raise serializers.ValidationError("Each id must appear once.", code="unique")
        return photo_ids

    def validate_created_date(self, created_date: date | None) -> date | None:
        # The uploader's calendar can be one day ahead of UTC.
        if created_date and created_date > timezone.localdate() + timedelta(days=1):
            raise serializers.ValidationError("The date is in the future.", code="date_in_future")
        return created_date


class CreateMuralSerializer(MuralValuesSerializer):
    id = serializers.UUIDField(source="mural_id")


class UpdateMuralSerializer(PatchSerializer, MuralValuesSerializer):
    """An omitted field keeps its value. `photo_ids` reorders, removes and declares photos."""

    def validate(self, values: dict[str, Any]) -> dict[str, Any]:
        missing_names = {"lat", "lng"} - values.keys()
        if len(missing_names) == 1:
            errors = {missing_names.pop(): "lat and lng change together."}
            raise serializers.ValidationError(errors, code="required")
        return values


class UploadPhotoSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="photo_id")
    file = serializers.FileField()


class DuplicateQuerySerializer(PositionSerializer):
    title = SingleLineField(max_length=80)


class SetSightingSerializer(serializers.Serializer):
    id = serializers.UUIDField(source="write_id")
    state = serializers.ChoiceField(SightingState.choices)
    age_s = serializers.IntegerField(
        min_value=0, required=False, help_text="How long the client held the sighting unsent."
    )
