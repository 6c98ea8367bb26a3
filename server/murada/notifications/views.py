from typing import Any

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_signed_in_user
from murada.common.serializers import validate_input
from murada.notifications.models import NotificationQuerySet
from murada.notifications.selectors import (
    count_unread_notifications,
    list_notifications,
    prefetch_first_stops,
)
from murada.notifications.serializers import (
    MarkReadSerializer,
    NotificationSerializer,
    UnreadCountSerializer,
)
from murada.notifications.services.read_state import mark_notifications_read


@extend_schema_view(get=extend_schema(operation_id="list_notifications"))
class NotificationsView(ListAPIView):
    permission_classes = [IsAuthenticated]
    serializer_class = NotificationSerializer

    def get_queryset(self) -> NotificationQuerySet:
        return list_notifications(recipient=get_signed_in_user(self.request))

    def paginate_queryset(self, queryset: Any) -> list[Any]:
        page = list(super().paginate_queryset(queryset) or [])
        prefetch_first_stops(notifications=page, recipient=get_signed_in_user(self.request))
        return page


class UnreadCountView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="get_unread_count", responses=UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        unread_count = count_unread_notifications(recipient=get_signed_in_user(request))
        return Response({"unread_count": unread_count})


class MarkReadView(APIView):
    @extend_schema(
        operation_id="mark_notifications_read", request=MarkReadSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        body = validate_input(MarkReadSerializer, request.data)
        mark_notifications_read(recipient=get_signed_in_user(request), **body)
        return Response(status=204)
