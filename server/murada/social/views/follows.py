from uuid import UUID

from drf_spectacular.utils import OpenApiParameter, extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.follow_status import FollowState
from murada.accounts.models.relationships import FollowStatus
from murada.accounts.models.user import UserQuerySet
from murada.accounts.serializers.related import RelatedUserSerializer
from murada.accounts.viewer import get_signed_in_user
from murada.common.serializers import validate_input
from murada.social.models import FollowTargetType
from murada.social.selectors.users import list_followers
from murada.social.serializers.toggles import (
    FollowResultSerializer,
    FollowSerializer,
    FollowTargetSerializer,
)
from murada.social.services import follows
from murada.social.services.reactions import follow_route, unfollow_route


class FollowsView(APIView):
    @extend_schema(
        operation_id="create_follow", request=FollowSerializer, responses=FollowResultSerializer
    )
    def post(self, request: Request) -> Response:
        """Follows a user or route. The status is `pending` until a private profile approves."""
        body = validate_input(FollowSerializer, request.data)
        user, write_id, target_id = get_signed_in_user(request), body["id"], body["target_id"]
        if body["target_type"] == FollowTargetType.USER:
            result = follows.follow_user(write_id=write_id, follower=user, followee_id=target_id)
        else:
            state = follow_route(write_id=write_id, user=user, route_id=target_id)
            status = FollowState.ACCEPTED if state.is_active else FollowState.NONE
            result = follows.FollowResult(status, state.total_count)
        return Response(FollowResultSerializer(result).data)


class FollowView(APIView):
    @extend_schema(
        operation_id="delete_follow",
        parameters=[OpenApiParameter("target_type", location="path", enum=FollowTargetType.values)],
        responses={204: None},
    )
    def delete(self, request: Request, target_type: str, target_id: UUID) -> Response:
        validate_input(FollowTargetSerializer, {"target_type": target_type})
        user = get_signed_in_user(request)
        if target_type == FollowTargetType.USER:
            follows.end_follow(follower_id=user.id, followee_id=target_id)
        else:
            unfollow_route(user_id=user.id, route_id=target_id)
        return Response(status=204)


class FollowerView(APIView):
    @extend_schema(operation_id="remove_follower", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        follows.end_follow(follower_id=user_id, followee_id=get_signed_in_user(request).id)
        return Response(status=204)


@extend_schema_view(get=extend_schema(operation_id="list_follow_requests"))
class FollowRequestsView(ListAPIView):
    permission_classes = [IsAuthenticated]
    serializer_class = RelatedUserSerializer

    def get_queryset(self) -> UserQuerySet:
        user = get_signed_in_user(self.request)
        return list_followers(viewer=user, followee=user, status=FollowStatus.PENDING)


class FollowRequestView(APIView):
    @extend_schema(operation_id="approve_follow_request", request=None, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        followee = get_signed_in_user(request)
        follows.approve_follow_request(follower_id=user_id, followee_id=followee.id)
        return Response(status=204)

    @extend_schema(operation_id="decline_follow_request", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        followee = get_signed_in_user(request)
        follows.decline_follow_request(follower_id=user_id, followee_id=followee.id)
        return Response(status=204)
