from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated

from murada.accounts.viewer import get_signed_in_user
from murada.murals.models.mural import MuralQuerySet
from murada.murals.selectors.lists import list_own_murals
from murada.murals.serializers.summary import MuralSummarySerializer


@extend_schema_view(get=extend_schema(operation_id="list_own_murals"))
class OwnMuralsView(ListAPIView):
    """The signed-in user's murals, including unpublished and hidden ones."""

    permission_classes = [IsAuthenticated]
    serializer_class = MuralSummarySerializer

    def get_queryset(self) -> MuralQuerySet:
        return list_own_murals(owner=get_signed_in_user(self.request))
