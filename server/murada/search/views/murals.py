from dataclasses import replace

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_viewer
from murada.common.serializers import get_base_url, validate_input
from murada.murals.serializers.summary import MuralSummarySerializer
from murada.murals.views.murals import MuralCollectionView
from murada.search.pagination import IndexOrderPagination
from murada.search.selectors.murals import load_matches, search_murals
from murada.search.selectors.pins import get_map_content
from murada.search.serializers.pins import PinCollectionSerializer, build_feature_collection
from murada.search.serializers.queries import MuralQuerySerializer, PinQuerySerializer
from murada.social.selectors.profiles import get_profile


class MuralSearchView(MuralCollectionView):
    pagination_class = IndexOrderPagination
    serializer_class = MuralSummarySerializer

    @extend_schema(
        operation_id="list_murals",
        parameters=[MuralQuerySerializer],
        responses=MuralSummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Searches murals. `distance_m` is measured from lat and lng, or from bbox's centre."""
        viewer = get_viewer(request)
        filters = validate_input(MuralQuerySerializer, request.query_params)["filters"]
        matches = self.paginate_queryset(search_murals(viewer=viewer, filters=filters))
        murals = load_matches(viewer=viewer, matches=list(matches or []))
        return self.get_paginated_response(self.get_serializer(murals, many=True).data)


class PinsView(APIView):
    @extend_schema(
        operation_id="list_mural_pins",
        parameters=[PinQuerySerializer],
        responses=PinCollectionSerializer,
    )
    def get(self, request: Request) -> Response:
        """Returns up to 200 murals as pins, most popular first, or else one feature a cell."""
        viewer = get_viewer(request)
        query = validate_input(PinQuerySerializer, request.query_params)
        filters = query["filters"]
        if query["handle"]:
            filters = replace(filters, profile=get_profile(viewer=viewer, handle=query["handle"]))
        content = get_map_content(
            viewer=viewer, filters=filters, box=filters.bbox, zoom=query["zoom"]
        )
        base_url = get_base_url(request)
        return Response(build_feature_collection(content, viewer=viewer, base_url=base_url))
