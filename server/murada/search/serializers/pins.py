"""The GeoJSON of the map. The serializers describe it; `build_feature_collection` builds it."""

from typing import Any

from rest_framework import serializers

from murada.accounts.models import User
from murada.common.serializers import OutputSerializer
from murada.murals.models.photo import get_thumbnail_path
from murada.search.selectors.pins import MapContent


class PinPropertiesSerializer(serializers.Serializer):
    """A cluster has only `mural_count`. A pin has every property."""

    mural_count = serializers.IntegerField()
    id = serializers.UUIDField(required=False)
    title = serializers.CharField(required=False)
    artist_handle = serializers.CharField(required=False, allow_null=True)
    artist_name = serializers.CharField(required=False, allow_blank=True)
    address = serializers.CharField(required=False, allow_blank=True)
    thumbnail_url = serializers.URLField(required=False)
    like_count = serializers.IntegerField(required=False)
    photo_count = serializers.IntegerField(required=False)
    is_gone = serializers.BooleanField(required=False)
    is_saved = serializers.BooleanField(required=False)
    is_seen = serializers.BooleanField(required=False)


class PointGeometrySerializer(OutputSerializer):
    type = serializers.ChoiceField(["Point"])
    coordinates = serializers.ListField(child=serializers.FloatField(), min_length=2, max_length=2)


class PinFeatureSerializer(OutputSerializer):
    type = serializers.ChoiceField(["Feature"])
    geometry = PointGeometrySerializer()
    properties = PinPropertiesSerializer()


class PinCollectionSerializer(OutputSerializer):
    type = serializers.ChoiceField(["FeatureCollection"])
    features = PinFeatureSerializer(many=True)


def build_feature_collection(
    content: MapContent, *, viewer: User | None, base_url: str
) -> dict[str, Any]:
    pins = [_build_pin(pin, viewer, base_url) for pin in content.pins]
    clusters = [
        _build_feature(*cell.centroid, {"mural_count": cell.mural_count})
        for cell in content.clusters
    ]
    return {"type": "FeatureCollection", "features": pins + clusters}


def _build_pin(pin: Any, viewer: User | None, base_url: str) -> dict[str, Any]:
    is_exact = not pin.is_location_hidden or (viewer is not None and pin.owner_id == viewer.id)
    lat, lng = (pin.lat, pin.lng) if is_exact else (pin.public_lat, pin.public_lng)
    properties = {
        "mural_count": 1,
        "id": pin.id,
        "title": pin.title,
        "artist_handle": pin.artist__handle,
        "artist_name": pin.artist_name,
        "address": pin.address if is_exact else pin.address_without_number,
        "thumbnail_url": base_url + get_thumbnail_path(pin.cover_photo_id),
        "like_count": pin.like_count,
        "photo_count": pin.photo_count,
        "is_gone": pin.gone_at is not None,
        "is_saved": pin.is_saved,
        "is_seen": pin.is_seen,
    }
    return _build_feature(lat, lng, properties)


def _build_feature(lat: float, lng: float, properties: dict[str, Any]) -> dict[str, Any]:
    geometry = {"type": "Point", "coordinates": [lng, lat]}
    return {"type": "Feature", "geometry": geometry, "properties": properties}
