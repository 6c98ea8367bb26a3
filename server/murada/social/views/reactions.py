from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_signed_in_user
from murada.common.serializers import validate_input
from murada.social.models import ContentKind
from murada.social.serializers.toggles import (
    LikeSerializer,
    LikeStateSerializer,
    SaveSerializer,
    SaveStateSerializer,
)
from murada.social.services.reactions import set_like, set_mural_save, set_route_save


class LikesView(APIView):
    @extend_schema(operation_id="set_like", request=LikeSerializer, responses=LikeStateSerializer)
    def put(self, request: Request) -> Response:
        body = validate_input(LikeSerializer, request.data)
        state = set_like(user=get_signed_in_user(request), **body)
        return Response(LikeStateSerializer(state).data)


class SavesView(APIView):
    @extend_schema(operation_id="set_save", request=SaveSerializer, responses=SaveStateSerializer)
    def put(self, request: Request) -> Response:
        body = validate_input(SaveSerializer, request.data)
        is_mural = body.pop("target_type") == ContentKind.MURAL
        set_save = set_mural_save if is_mural else set_route_save
        state = set_save(user=get_signed_in_user(request), **body)
        return Response(SaveStateSerializer(state).data)
