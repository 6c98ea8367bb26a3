from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_viewer
from murada.common.serializers import validate_input
from murada.murals.models import Tag
from murada.search.selectors.tags import list_style_covers, search_tags
from murada.search.serializers.queries import TextQuerySerializer
from murada.search.serializers.results import StyleCoverListSerializer, TagResultSerializer


@extend_schema_view(get=extend_schema(operation_id="list_tags", parameters=[TextQuerySerializer]))
class TagSearchView(ListAPIView):
    """Searches the tags of the murals that the viewer sees, in alphabetical order."""

    serializer_class = TagResultSerializer

    def get_queryset(self) -> QuerySet[Tag]:
        query = validate_input(TextQuerySerializer, self.request.query_params)
        return search_tags(viewer=get_viewer(self.request), **query)


class StylesView(APIView):
    @extend_schema(operation_id="list_styles", responses=StyleCoverListSerializer)
    def get(self, request: Request) -> Response:
        """Returns each style that has a mural, with the thumbnail of its most popular one."""
        covers = list_style_covers(viewer=get_viewer(request))
        serializer = StyleCoverListSerializer({"results": covers}, context={"request": request})
        return Response(serializer.data)
