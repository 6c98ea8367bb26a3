from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated

from murada.accounts.viewer import get_signed_in_user
from murada.routes.models import RouteQuerySet
from murada.routes.selectors.lists import list_own_routes
from murada.routes.serializers.summary import RouteSummarySerializer


@extend_schema_view(get=extend_schema(operation_id="list_own_routes"))
class OwnRoutesView(ListAPIView):
    """The signed-in user's routes, including incomplete and hidden ones."""

    permission_classes = [IsAuthenticated]
    serializer_class = RouteSummarySerializer

    def get_queryset(self) -> RouteQuerySet:
        return list_own_routes(owner=get_signed_in_user(self.request))
