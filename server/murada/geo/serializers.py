from django.conf import settings
from rest_framework import serializers

from murada.common.serializers import LatitudeField, LongitudeField, OutputSerializer
from murada.geo.models import PlaceKind

MAX_QUERY_LENGTH = 100


class GeocodedAddressSerializer(OutputSerializer):
    """An unknown part is an empty string; outside imported cities, every part is."""

    address = serializers.CharField()
    street = serializers.CharField()
    house_number = serializers.CharField()
    neighbourhood = serializers.CharField()
    city = serializers.CharField()


class PlaceQuerySerializer(serializers.Serializer):
    q = serializers.CharField(max_length=MAX_QUERY_LENGTH, allow_blank=True)
    kind = serializers.ChoiceField(PlaceKind.choices, required=False)
    lang = serializers.ChoiceField(
        settings.LANGUAGES, required=False, help_text="Defaults to the Accept-Language header."
    )
    lat = LatitudeField(required=False, help_text="With lng, ranks nearby places first.")
    lng = LongitudeField(required=False)


class PlaceSerializer(OutputSerializer):
    name = serializers.CharField()
    kind = serializers.ChoiceField(PlaceKind.choices)
    context = serializers.CharField(help_text="The enclosing neighbourhood, city or country.")
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    zoom = serializers.IntegerField()


class PlaceListSerializer(OutputSerializer):
    results = PlaceSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True, help_text="Null: there is one page.")
