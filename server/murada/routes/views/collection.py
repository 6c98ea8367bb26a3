from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_signed_in_user
from murada.common.serializers import validate_input
from murada.routes.serializers.detail import CreateRouteSerializer, RouteDetailSerializer
from murada.routes.services.editing import create_route
from murada.routes.throttles import RoutingThrottle
from murada.routes.views.detail import serialize_route


class RouteCollectionView(APIView):
    throttle_classes = [RoutingThrottle]

    @extend_schema(
        operation_id="create_route",
        request=CreateRouteSerializer,
        responses={201: RouteDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(CreateRouteSerializer, request.data)
        route = create_route(owner=get_signed_in_user(request), **values)
        return Response(serialize_route(request, route.id), status.HTTP_201_CREATED)
