from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated

from murada.accounts.viewer import get_signed_in_user
from murada.murals.models.mural import MuralQuerySet
from murada.murals.serializers.summary import MuralSummarySerializer
from murada.routes.models import RouteQuerySet
from murada.routes.serializers.summary import RouteSummarySerializer
from murada.social.selectors.favourites import (
    list_followed_routes,
    list_saved_murals,
    list_saved_routes,
)


@extend_schema_view(get=extend_schema(operation_id="list_saved_murals"))
class SavedMuralsView(ListAPIView):
    permission_classes = [IsAuthenticated]
    serializer_class = MuralSummarySerializer

    def get_queryset(self) -> MuralQuerySet:
        return list_saved_murals(user=get_signed_in_user(self.request))


@extend_schema_view(get=extend_schema(operation_id="list_saved_routes"))
class SavedRoutesView(ListAPIView):
    permission_classes = [IsAuthenticated]
    serializer_class = RouteSummarySerializer

    def get_queryset(self) -> RouteQuerySet:
        return list_saved_routes(user=get_signed_in_user(self.request))


@extend_schema_view(get=extend_schema(operation_id="list_followed_routes"))
class FollowedRoutesView(ListAPIView):
    permission_classes = [IsAuthenticated]
    serializer_class = RouteSummarySerializer

    def get_queryset(self) -> RouteQuerySet:
        return list_followed_routes(user=get_signed_in_user(self.request))
