from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.models import User
from murada.accounts.serializers.me import AvatarSerializer, MeSerializer
from murada.accounts.services.avatars import get_avatar_key, remove_avatar, set_avatar
from murada.accounts.viewer import get_signed_in_user
from murada.accounts.views.me import build_me_response
from murada.common.media import ImageUploadParser, build_jpeg_response
from murada.common.serializers import validate_input


class AvatarView(APIView):
    permission_classes = [IsAuthenticated]
    parser_classes = [ImageUploadParser]

    @extend_schema(operation_id="upload_avatar", request=AvatarSerializer, responses=MeSerializer)
    def put(self, request: Request) -> Response:
        """Replaces the avatar with the central square of `file`."""
        body = validate_input(AvatarSerializer, request.data)
        return build_me_response(request, set_avatar(user=get_signed_in_user(request), **body))

    @extend_schema(operation_id="remove_avatar", responses={200: MeSerializer})
    def delete(self, request: Request) -> Response:
        return build_me_response(request, remove_avatar(user=get_signed_in_user(request)))


@require_safe
def serve_avatar(request: HttpRequest, avatar_id: UUID) -> HttpResponse:
    get_object_or_404(User.objects.filter_visible(None), avatar_id=avatar_id)
    return build_jpeg_response(get_avatar_key(avatar_id), cache_control="public, max-age=86400")
