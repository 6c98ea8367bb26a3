from django.utils.translation import get_language_from_request
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.common.serializers import PositionSerializer, validate_input
from murada.geo.projection import project_point
from murada.geo.selectors.addresses import GeocodedAddress, reverse_geocode
from murada.geo.selectors.places import search_places
from murada.geo.serializers import (
    GeocodedAddressSerializer,
    PlaceListSerializer,
    PlaceQuerySerializer,
)


class ReverseGeocodeView(APIView):
    @extend_schema(
        operation_id="reverse_geocode",
        parameters=[PositionSerializer],
        responses=GeocodedAddressSerializer,
    )
    def get(self, request: Request) -> Response:
        position = validate_input(PositionSerializer, request.query_params)
        address = reverse_geocode(**position) or GeocodedAddress()
        return Response(GeocodedAddressSerializer(address).data)


class PlaceSearchView(APIView):
    @extend_schema(
        operation_id="search_places",
        parameters=[PlaceQuerySerializer],
        responses=PlaceListSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(PlaceQuerySerializer, request.query_params)
        has_position = "lat" in query and "lng" in query
        places = search_places(
            query=query["q"],
            language=query.get("lang") or get_language_from_request(request),
            kind=query.get("kind"),
            near=project_point(lat=query["lat"], lng=query["lng"]) if has_position else None,
        )
        return Response(PlaceListSerializer({"results": places, "next_cursor": None}).data)
