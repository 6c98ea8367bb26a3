from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_signed_in_user
from murada.common.pagination import PageQuerySerializer
from murada.common.serializers import validate_input
from murada.social.selectors.feed import get_feed_page
from murada.social.serializers.feed import FeedPageSerializer


class FeedView(APIView):
    """Murals and routes by followed users, and works credited to followed artists."""

    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="list_feed", parameters=[PageQuerySerializer], responses=FeedPageSerializer
    )
    def get(self, request: Request) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = get_feed_page(viewer=get_signed_in_user(request), **query)
        return Response(FeedPageSerializer(page, context={"request": request}).data)
