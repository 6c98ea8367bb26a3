from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.models.user import UserQuerySet
from murada.accounts.serializers.related import RelatedUserSerializer
from murada.accounts.viewer import get_signed_in_user
from murada.social.selectors.users import list_blocked_users
from murada.social.services.blocks import block_user, unblock_user


@extend_schema_view(get=extend_schema(operation_id="list_blocked_users"))
class BlocksView(ListAPIView):
    permission_classes = [IsAuthenticated]
    serializer_class = RelatedUserSerializer

    def get_queryset(self) -> UserQuerySet:
        return list_blocked_users(blocker=get_signed_in_user(self.request))


class BlockView(APIView):
    @extend_schema(operation_id="create_block", request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        block_user(blocker=get_signed_in_user(request), blocked_id=user_id)
        return Response(status=204)

    @extend_schema(operation_id="delete_block", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        unblock_user(blocker=get_signed_in_user(request), blocked_id=user_id)
        return Response(status=204)
