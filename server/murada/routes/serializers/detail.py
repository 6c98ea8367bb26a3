from rest_framework import serializers

from murada.accounts.models.content import Visibility
from murada.accounts.viewer import get_viewer
from murada.common.serializers import SingleLineField
from murada.murals.models.categories import Theme
from murada.murals.models.tag import MAX_TAGS_PER_MURAL, TagKind
from murada.murals.serializers.inputs import PatchSerializer, TagSerializer
from murada.murals.serializers.summary import MuralSummarySerializer
from murada.routes.selectors.details import RouteDetail
from murada.routes.serializers.summary import RouteSummarySerializer
from murada.routes.serializers.walks import WalkSerializer


class RouteTagSerializer(TagSerializer):
    kind = serializers.ChoiceField(TagKind.choices, required=False, help_text="Defaults to place.")


class RouteDetailSerializer(WalkSerializer, RouteSummarySerializer):
    """`legs[i]` joins `stops[i]` to `stops[i + 1]`."""

    description = serializers.CharField()
    tags = RouteTagSerializer(many=True)
    stops = MuralSummarySerializer(many=True)
    can_edit = serializers.SerializerMethodField(help_text="Edit, add a stop and delete.")
    can_follow = serializers.SerializerMethodField()
    can_report = serializers.SerializerMethodField()

    def get_can_edit(self, detail: RouteDetail) -> bool:
        return detail.route.is_owned_by(get_viewer(self.context["request"]))

    def get_can_follow(self, detail: RouteDetail) -> bool:
        return not self.get_can_edit(detail)

    def get_can_report(self, detail: RouteDetail) -> bool:
        return not self.get_can_edit(detail)


class RouteValuesSerializer(serializers.Serializer):
    title = SingleLineField(max_length=80)
    description = serializers.CharField(max_length=1000, allow_blank=True, required=False)
    theme = serializers.ChoiceField(Theme.choices, required=False)
    visibility = serializers.ChoiceField(Visibility.choices, required=False)
    tags = serializers.ListField(
        child=RouteTagSerializer(), max_length=MAX_TAGS_PER_MURAL, required=False
    )
    mural_ids = serializers.ListField(child=serializers.UUIDField(), help_text="2 to 30 stops.")


class UpdateRouteSerializer(PatchSerializer, RouteValuesSerializer):
    """An omitted field keeps its value."""


class CreateRouteSerializer(RouteValuesSerializer):
    """Without `tags`, the route is tagged with the neighbourhoods of its stops."""

    id = serializers.UUIDField(source="route_id")


class RouteSeenSerializer(serializers.Serializer):
    updated_at = serializers.DateTimeField(help_text="Of the route that the follower was shown.")
