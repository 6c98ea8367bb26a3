from rest_framework import serializers

from murada.common.serializers import OutputSerializer, PositionSerializer
from murada.murals.models.categories import Style, Theme
from murada.murals.serializers.summary import MuralSummarySerializer

MIN_WALK_DURATION_S = 10 * 60
MAX_WALK_DURATION_S = 4 * 60 * 60


class LegSerializer(OutputSerializer):
    """The part of a line between two consecutive points."""

    geometry = serializers.CharField(help_text="An encoded polyline of precision 5.")
    distance_m = serializers.IntegerField()
    duration_s = serializers.IntegerField()


class WalkSerializer(OutputSerializer):
    # Base of the bodies whose object has a `walk`.

    geometry = serializers.CharField(
        source="walk.geometry", help_text="An encoded polyline of precision 5; empty without legs."
    )
    legs = LegSerializer(source="walk.legs", many=True)
    distance_m = serializers.IntegerField(source="walk.distance_m")
    duration_s = serializers.IntegerField(source="walk.duration_s", help_text="The walking time.")
    is_approximate = serializers.BooleanField(source="walk.is_approximate")


class PreviewRouteSerializer(serializers.Serializer):
    points = PositionSerializer(many=True, help_text="2 to 30 points.")
    should_optimize = serializers.BooleanField(default=False)


class RoutePreviewSerializer(WalkSerializer):
    order = serializers.ListField(
        child=serializers.IntegerField(), help_text="Indexes of `points`, in walking order."
    )


class GenerateWalkSerializer(PositionSerializer):
    duration_s = serializers.IntegerField(
        min_value=MIN_WALK_DURATION_S, max_value=MAX_WALK_DURATION_S
    )
    styles = serializers.ListField(child=serializers.ChoiceField(Style.choices), required=False)
    themes = serializers.ListField(child=serializers.ChoiceField(Theme.choices), required=False)
    only_unseen = serializers.BooleanField(default=False)
    is_loop = serializers.BooleanField(default=False, help_text="End at the start.")


class MuralAreaSerializer(OutputSerializer):
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    name = serializers.CharField(help_text="The neighbourhood; empty when unknown.")
    distance_m = serializers.IntegerField()
    mural_count = serializers.IntegerField()


class GeneratedWalkSerializer(WalkSerializer):
    """`legs[i]` arrives at `stops[i]`; a loop has one more leg, back to the start."""

    stops = MuralSummarySerializer(many=True, help_text="Empty when fewer than two murals fit.")
    total_duration_s = serializers.IntegerField(help_text="With two minutes at each stop.")
    nearest_area = MuralAreaSerializer(allow_null=True, help_text="Only when `stops` is empty.")
