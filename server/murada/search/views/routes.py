from drf_spectacular.utils import extend_schema
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from murada.accounts.viewer import get_viewer
from murada.common.serializers import validate_input
from murada.routes.serializers.summary import RouteSummarySerializer
from murada.routes.views.collection import RouteCollectionView
from murada.search.pagination import IndexOrderPagination
from murada.search.selectors.routes import search_routes
from murada.search.serializers.queries import RouteQuerySerializer


class RouteSearchView(RouteCollectionView, GenericAPIView):
    pagination_class = IndexOrderPagination
    serializer_class = RouteSummarySerializer

    @extend_schema(
        operation_id="list_routes",
        parameters=[RouteQuerySerializer],
        responses=RouteSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Searches complete routes. A route's position is that of its first stop."""
        filters = validate_input(RouteQuerySerializer, request.query_params)["filters"]
        routes = self.paginate_queryset(search_routes(viewer=get_viewer(request), filters=filters))
        return self.get_paginated_response(self.get_serializer(routes, many=True).data)
