from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_signed_in_user
from murada.common.serializers import validate_input
from murada.murals.models.mural import MuralQuerySet
from murada.murals.selectors.detail import get_mural
from murada.murals.selectors.lists import list_seen_murals
from murada.murals.serializers.detail import MuralPresenceSerializer
from murada.murals.serializers.inputs import SetSightingSerializer
from murada.murals.serializers.summary import MuralSummarySerializer
from murada.murals.services.sightings import delete_sighting, set_sighting


class SightingView(APIView):
    @extend_schema(
        operation_id="set_sighting",
        request=SetSightingSerializer,
        responses=MuralPresenceSerializer,
    )
    def put(self, request: Request, mural_id: UUID) -> Response:
        """Records that the user saw the work, or found it gone."""
        user = get_signed_in_user(request)
        values = validate_input(SetSightingSerializer, request.data)
        set_sighting(user=user, mural_id=mural_id, **values)
        return Response(MuralPresenceSerializer(get_mural(mural_id=mural_id, viewer=user)).data)

    @extend_schema(operation_id="delete_sighting", responses={200: MuralPresenceSerializer})
    def delete(self, request: Request, mural_id: UUID) -> Response:
        """Undoes the user's seen mark or gone report."""
        user = get_signed_in_user(request)
        delete_sighting(user=user, mural_id=mural_id)
        return Response(MuralPresenceSerializer(get_mural(mural_id=mural_id, viewer=user)).data)


@extend_schema_view(get=extend_schema(operation_id="list_seen_murals"))
class SeenMuralsView(ListAPIView):
    """The signed-in user's private seen log, latest first."""

    permission_classes = [IsAuthenticated]
    serializer_class = MuralSummarySerializer

    def get_queryset(self) -> MuralQuerySet:
        return list_seen_murals(user=get_signed_in_user(self.request))
