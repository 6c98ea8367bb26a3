from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import GenericAPIView, ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from murada.accounts.viewer import get_signed_in_user, get_viewer
from murada.common.serializers import validate_input
from murada.murals.models.comment import CommentQuerySet
from murada.murals.serializers.comment import CommentSerializer
from murada.social.selectors.comments import list_comments
from murada.social.serializers.comments import CommentEditSerializer, NewCommentSerializer
from murada.social.services.comments import create_comment, delete_comment, update_comment


@extend_schema_view(get=extend_schema(operation_id="list_comments"))
class CommentsView(ListAPIView):
    serializer_class = CommentSerializer

    def get_queryset(self) -> CommentQuerySet:
        return list_comments(viewer=get_viewer(self.request), mural_id=self.kwargs["mural_id"])

    @extend_schema(
        operation_id="create_comment",
        request=NewCommentSerializer,
        responses={201: CommentSerializer},
    )
    def post(self, request: Request, mural_id: UUID) -> Response:
        body = validate_input(NewCommentSerializer, request.data)
        comment = create_comment(author=get_signed_in_user(request), mural_id=mural_id, **body)
        return Response(self.get_serializer(comment).data, status=201)


class CommentView(GenericAPIView):
    serializer_class = CommentSerializer

    @extend_schema(operation_id="update_comment", request=CommentEditSerializer)
    def patch(self, request: Request, comment_id: UUID) -> Response:
        body = validate_input(CommentEditSerializer, request.data)
        comment = update_comment(comment_id=comment_id, author=get_signed_in_user(request), **body)
        return Response(self.get_serializer(comment).data)

    @extend_schema(operation_id="delete_comment", responses={204: None})
    def delete(self, request: Request, comment_id: UUID) -> Response:
        delete_comment(comment_id=comment_id, author=get_signed_in_user(request))
        return Response(status=204)
