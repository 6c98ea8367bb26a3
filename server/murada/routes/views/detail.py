from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_signed_in_user, get_viewer
from murada.common.serializers import validate_input
from murada.routes.selectors.details import get_route_detail
from murada.routes.serializers.detail import (
    RouteDetailSerializer,
    RouteSeenSerializer,
    UpdateRouteSerializer,
)
from murada.routes.services.editing import add_stop, update_route
from murada.routes.services.follows import mark_route_seen
from murada.routes.services.status import delete_own_route
from murada.routes.throttles import RoutingThrottle


def serialize_route(request: Request, route_id: UUID) -> Any:
    detail = get_route_detail(route_id=route_id, viewer=get_viewer(request))
    return RouteDetailSerializer(detail, context={"request": request}).data


class RouteDetailView(APIView):
    throttle_classes = [RoutingThrottle]

    @extend_schema(operation_id="get_route", responses=RouteDetailSerializer)
    def get(self, request: Request, route_id: UUID) -> Response:
        return Response(serialize_route(request, route_id))

    @extend_schema(
        operation_id="update_route", request=UpdateRouteSerializer, responses=RouteDetailSerializer
    )
    def patch(self, request: Request, route_id: UUID) -> Response:
        values = validate_input(UpdateRouteSerializer, request.data)
        update_route(owner=get_signed_in_user(request), route_id=route_id, **values)
        return Response(serialize_route(request, route_id))

    @extend_schema(operation_id="delete_route", responses={204: None})
    def delete(self, request: Request, route_id: UUID) -> Response:
        delete_own_route(owner=get_signed_in_user(request), route_id=route_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class RouteStopView(APIView):
    throttle_classes = [RoutingThrottle]

    @extend_schema(operation_id="add_route_stop", request=None, responses=RouteDetailSerializer)
    def put(self, request: Request, route_id: UUID, mural_id: UUID) -> Response:
        """Appends the mural to the route, unless it is a stop already."""
        add_stop(owner=get_signed_in_user(request), route_id=route_id, mural_id=mural_id)
        return Response(serialize_route(request, route_id))


class RouteSeenView(APIView):
    @extend_schema(
        operation_id="mark_route_seen", request=RouteSeenSerializer, responses={204: None}
    )
    def put(self, request: Request, route_id: UUID) -> Response:
        """Clears the follower's `has_changed`, unless the route has changed since `updated_at`."""
        values = validate_input(RouteSeenSerializer, request.data)
        mark_route_seen(user=get_signed_in_user(request), route_id=route_id, **values)
        return Response(status=status.HTTP_204_NO_CONTENT)
