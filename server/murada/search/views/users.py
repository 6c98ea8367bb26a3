from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.models import User
from murada.accounts.viewer import get_viewer
from murada.common.serializers import validate_input
from murada.search.selectors.users import search_artist_names, search_users
from murada.search.serializers.queries import TextQuerySerializer, UserQuerySerializer
from murada.search.serializers.results import ArtistNameListSerializer, UserResultSerializer


@extend_schema_view(get=extend_schema(operation_id="list_users", parameters=[UserQuerySerializer]))
class UserSearchView(ListAPIView):
    """Searches handles and display names. Artists come first, and then the most followed."""

    serializer_class = UserResultSerializer

    def get_queryset(self) -> QuerySet[User]:
        query = validate_input(UserQuerySerializer, self.request.query_params)
        return search_users(viewer=get_viewer(self.request), **query)


class ArtistNamesView(APIView):
    @extend_schema(
        operation_id="list_artist_names",
        parameters=[TextQuerySerializer],
        responses=ArtistNameListSerializer,
    )
    def get(self, request: Request) -> Response:
        """Returns up to ten free-text artist credits that match q."""
        query = validate_input(TextQuerySerializer, request.query_params)
        names = search_artist_names(viewer=get_viewer(request), **query)
        return Response(ArtistNameListSerializer({"results": names}).data)
