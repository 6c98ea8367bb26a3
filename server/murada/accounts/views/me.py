from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.authentication import Credentials
from murada.accounts.models import User
from murada.accounts.serializers.me import DeviceSerializer, MeSerializer, MeUpdateSerializer
from murada.accounts.services.devices import register_device
from murada.accounts.services.users import update_user
from murada.accounts.viewer import get_signed_in_user
from murada.common.serializers import validate_input


def build_me_response(request: Request, user: User) -> Response:
    return Response(MeSerializer(user, context={"request": request}).data)


class MeView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="get_me", responses=MeSerializer)
    def get(self, request: Request) -> Response:
        """The signed-in user's profile and settings."""
        return build_me_response(request, get_signed_in_user(request))

    @extend_schema(operation_id="update_me", request=MeUpdateSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        """Changes the given profile fields and settings."""
        values = validate_input(MeUpdateSerializer, request.data)
        return build_me_response(request, update_user(user=get_signed_in_user(request), **values))


class DeviceView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="register_device", request=DeviceSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        """Stores the push token of this session's device until the session ends."""
        body = validate_input(DeviceSerializer, request.data)
        credentials = cast(Credentials, request.auth)
        register_device(user=credentials.user, session_id=credentials.session_id, **body)
        return Response(status=204)
