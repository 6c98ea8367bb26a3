from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from murada.accounts.models.content import ContentStatus, Visibility
from murada.accounts.serializers.summary import UserSummarySerializer
from murada.accounts.viewer import get_viewer
from murada.murals.models import Mural
from murada.murals.models.categories import Theme
from murada.murals.serializers.summary import PhotoContainerSerializer, PhotoSerializer
from murada.routes.models import Route
from murada.routes.selectors.details import build_route_detail


def list_first_murals(route: Any) -> list[Mural]:
    """Reads the `first_stops` that select_route_summaries prefetches."""
    return [stop.mural for stop in route.first_stops]


class RouteSummarySerializer(PhotoContainerSerializer):
    """A route in a list."""

    id = serializers.UUIDField()
    title = serializers.CharField()
    owner = UserSummarySerializer(allow_null=True)
    theme = serializers.ChoiceField(Theme.choices)
    distance_m = serializers.IntegerField(help_text="The length of the line.")
    duration_s = serializers.IntegerField(help_text="The walking time.")
    stop_count = serializers.IntegerField(source="visible_stop_count")
    cover_photos = serializers.SerializerMethodField(help_text="Of the first three stops.")
    lat = serializers.SerializerMethodField(help_text="Of the first stop.")
    lng = serializers.SerializerMethodField(help_text="Of the first stop.")
    start_distance_m = serializers.FloatField(
        allow_null=True, help_text="From the request's position to the first stop."
    )
    follower_count = serializers.IntegerField()
    is_following = serializers.BooleanField()
    is_saved = serializers.BooleanField()
    has_changed = serializers.BooleanField(
        help_text="Since the viewer followed the route or last marked it as seen."
    )
    is_approximate = serializers.BooleanField()
    is_incomplete = serializers.BooleanField()
    visibility = serializers.ChoiceField(Visibility.choices)
    status = serializers.ChoiceField(ContentStatus.choices)
    published_at = serializers.DateTimeField(allow_null=True)
    updated_at = serializers.DateTimeField()

    def to_representation(self, route: Any) -> dict[str, Any]:
        row: dict[str, Any] = super().to_representation(route)
        # The stored measures include a stop that a block hides from this viewer.
        if isinstance(route, Route) and row["stop_count"] < route.stop_count:
            detail = build_route_detail(route=route, viewer=get_viewer(self.context["request"]))
            row.update(
                distance_m=detail.walk.distance_m,
                duration_s=detail.walk.duration_s,
                is_approximate=detail.walk.is_approximate,
                is_incomplete=detail.is_incomplete,
            )
        return row

    @extend_schema_field(PhotoSerializer(many=True))
    def get_cover_photos(self, route: Any) -> Any:
        photos = [mural.cover_photo for mural in list_first_murals(route) if mural.cover_photo]
        return [self.photo_serializer.to_representation(photo) for photo in photos]

    def get_lat(self, route: Any) -> float | None:
        return next((mural.public_lat for mural in list_first_murals(route)), None)

    def get_lng(self, route: Any) -> float | None:
        return next((mural.public_lng for mural in list_first_murals(route)), None)
