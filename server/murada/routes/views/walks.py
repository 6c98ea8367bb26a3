"""Lines that are computed and not stored. Guests may ask for them too."""

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_viewer
from murada.common.geometry import Position
from murada.common.serializers import validate_input
from murada.geo.walking.planning import compute_best_walk, compute_walk
from murada.routes.selectors.generation import generate_walk
from murada.routes.serializers.walks import (
    GeneratedWalkSerializer,
    GenerateWalkSerializer,
    PreviewRouteSerializer,
    RoutePreviewSerializer,
)
from murada.routes.services.validation import check_stop_count
from murada.routes.throttles import RoutingThrottle


class RoutePreviewView(APIView):
    permission_classes = [AllowAny]
    throttle_classes = [RoutingThrottle]

    @extend_schema(
        operation_id="preview_route",
        request=PreviewRouteSerializer,
        responses=RoutePreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        """The line through the points. The best order keeps the first point first."""
        values = validate_input(PreviewRouteSerializer, request.data)
        positions = [Position(**point) for point in values["points"]]
        check_stop_count(positions, field="points")
        if values["should_optimize"]:
            order, walk = compute_best_walk(positions)
        else:
            order, walk = list(range(len(positions))), compute_walk(positions)
        return Response(RoutePreviewSerializer({"order": order, "walk": walk}).data)


class WalkGenerationView(APIView):
    permission_classes = [AllowAny]
    throttle_classes = [RoutingThrottle]

    @extend_schema(
        operation_id="generate_walk",
        request=GenerateWalkSerializer,
        responses=GeneratedWalkSerializer,
    )
    def post(self, request: Request) -> Response:
        """Picks and orders the best murals that fit the time, from the given position."""
        values = validate_input(GenerateWalkSerializer, request.data)
        generated_walk = generate_walk(viewer=get_viewer(request), **values)
        return Response(GeneratedWalkSerializer(generated_walk, context={"request": request}).data)
