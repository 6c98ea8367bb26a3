import math
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from murada.common.geometry import Position
from murada.common.serializers import FiniteFloatField, LatitudeField, LongitudeField
from murada.common.spatial import BoundingBox, wrap_longitude
from murada.murals.models.categories import Style, Theme
from murada.search.documents import MAX_QUERY_LENGTH
from murada.search.filters import SearchFilters, SearchSort, SearchTab

MAX_DISTANCE_KM = 20_000
MAX_ZOOM = 24


class TextField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_QUERY_LENGTH, allow_blank=True, default="", **kwargs)


@extend_schema_field(str)
class BoundingBoxField(serializers.Field):
    default_error_messages = {
        "invalid": "Expected west,south,east,north in degrees, with -90 <= south <= north <= 90."
    }

    def to_internal_value(self, data: str) -> BoundingBox:
        try:
            west, south, east, north = map(float, data.split(","))
        except ValueError:
            self.fail("invalid")
        if not (math.isfinite(west) and math.isfinite(east) and -90 <= south <= north <= 90):
            self.fail("invalid")
        # A map that is panned across the antimeridian reports longitudes past 180.
        if east - west >= 360:
            return BoundingBox(-180, south, 180, north)
        return BoundingBox(wrap_longitude(west), south, wrap_longitude(east), north)


class TextQuerySerializer(serializers.Serializer):
    q = TextField()


class UserQuerySerializer(TextQuerySerializer):
    is_artist = serializers.BooleanField(default=False, help_text="True keeps only artists.")


class RouteQuerySerializer(TextQuerySerializer):
    """Validates to `{"filters": SearchFilters}`, plus the parameters that are not filters."""

    bbox = BoundingBoxField(required=False, help_text="west,south,east,north")
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    distance = FiniteFloatField(
        required=False, min_value=0.001, max_value=MAX_DISTANCE_KM, help_text="A radius in km."
    )
    to = serializers.DateField(source="to_date", required=False)
    theme = serializers.ListField(
        source="themes", child=serializers.ChoiceField(Theme.choices), required=False
    )
    tag = TextField()
    sort = serializers.ChoiceField(SearchSort.choices, default=SearchSort.NEWEST.value)

    def get_fields(self) -> dict[str, serializers.Field]:
        # `from` is a Python keyword, so it cannot be declared above.
        from_field = serializers.DateField(source="from_date", required=False)
        return {**super().get_fields(), "from": from_field}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        zoom, handle = attrs.pop("zoom", None), attrs.pop("handle", "")
        origin = self._pop_origin(attrs)
        distance_km = attrs.pop("distance", None)
        filters = SearchFilters(origin=origin, radius_m=distance_km and distance_km * 1000, **attrs)
        if origin is None and (filters.radius_m or filters.sort == SearchSort.NEAREST):
            message = "distance and sort=nearest need lat and lng, or bbox."
            raise serializers.ValidationError({"lat": message}, code="required")
        if filters.from_date and filters.to_date and filters.from_date > filters.to_date:
            raise serializers.ValidationError({"to": "to is before from."}, code="date_range")
        return {"filters": filters, "zoom": zoom, "handle": handle}

    def _pop_origin(self, attrs: dict[str, Any]) -> Position | None:
        lat, lng = attrs.pop("lat", None), attrs.pop("lng", None)
        if lat is None and lng is None:
            return attrs["bbox"].center if "bbox" in attrs else None
        if lat is None or lng is None:
            missing_name = "lat" if lat is None else "lng"
            message = "lat and lng are given together."
            raise serializers.ValidationError({missing_name: message}, code="required")
        return Position(lat, lng)


class MuralQuerySerializer(RouteQuerySerializer):
    tab = serializers.ChoiceField(
        SearchTab.choices, default=SearchTab.MURALS.value, help_text="Selects what q matches."
    )
    style = serializers.ListField(
        source="styles", child=serializers.ChoiceField(Style.choices), required=False
    )
    artist_name = TextField()
    only_unseen = serializers.BooleanField(default=False)
    include_gone = serializers.BooleanField(default=False)


class PinQuerySerializer(MuralQuerySerializer):
    bbox = BoundingBoxField(help_text="west,south,east,north")
    zoom = FiniteFloatField(min_value=0, max_value=MAX_ZOOM)
    profile = TextField(source="handle", help_text="A handle. Keeps the murals of that profile.")
