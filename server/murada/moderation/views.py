from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import GenericAPIView
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from murada.accounts.viewer import get_signed_in_user
from murada.common.serializers import validate_input
from murada.common.throttles import WriteThrottle
from murada.moderation.selectors import list_first_open_reports, load_queue_items
from murada.moderation.serializers import (
    CreateReportSerializer,
    QueueItemSerializer,
    ReportSerializer,
    ReportTargetSerializer,
)
from murada.moderation.services.decisions import dismiss_reports, hide_reported_item
from murada.moderation.services.reports import create_report


class ReportThrottle(WriteThrottle):
    scope = "report"


class IsModerator(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return get_signed_in_user(request).is_moderator


class ReportsView(APIView):
    throttle_classes = [ReportThrottle]

    @extend_schema(
        operation_id="create_report",
        request=CreateReportSerializer,
        responses={201: ReportSerializer},
    )
    def post(self, request: Request) -> Response:
        """Reports an item, once for each reporter. Three open reports hide it."""
        values = validate_input(CreateReportSerializer, request.data)
        report = create_report(reporter=get_signed_in_user(request), **values)
        return Response(ReportSerializer(report).data, status.HTTP_201_CREATED)


class ModeratorView(GenericAPIView):
    permission_classes = [IsAuthenticated, IsModerator]


class QueueView(ModeratorView):
    serializer_class = QueueItemSerializer

    @extend_schema(operation_id="list_reported_items", responses=QueueItemSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Lists the items with open reports, the longest waiting first."""
        moderator = get_signed_in_user(request)
        reports = self.paginate_queryset(list_first_open_reports(moderator=moderator))
        items = load_queue_items(moderator=moderator, first_reports=list(reports or []))
        return self.get_paginated_response(self.get_serializer(items, many=True).data)


class HideView(ModeratorView):
    @extend_schema(
        operation_id="hide_reported_item", request=ReportTargetSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Upholds the item's open reports. For a user, this suspends the account."""
        hide_reported_item(**validate_input(ReportTargetSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DismissView(ModeratorView):
    @extend_schema(
        operation_id="dismiss_reports", request=ReportTargetSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        """Restores the item, and exempts it from automatic hiding until it is edited."""
        dismiss_reports(**validate_input(ReportTargetSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)
