from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from murada.accounts.viewer import get_signed_in_user
from murada.accounts.views.me import MeView
from murada.common.serializers import validate_input
from murada.common.views import FileView
from murada.privacy.archive import stream_archive
from murada.privacy.serializers import AccountDeletionSerializer
from murada.privacy.services.deletion import delete_account


class DeletableMeView(MeView):
    @extend_schema(
        operation_id="delete_account", parameters=[AccountDeletionSerializer], responses={204: None}
    )
    def delete(self, request: Request) -> Response:
        """Deletes the account and ends its sessions. This cannot be undone."""
        query = validate_input(AccountDeletionSerializer, request.query_params)
        delete_account(user=get_signed_in_user(request), mural_disposal=query["murals"])
        return Response(status=204)


class DataExportView(FileView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="export_own_data", responses={(200, "application/zip"): OpenApiTypes.BINARY}
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        """The signed-in user's data as JSON files, with their photos, in one ZIP archive."""
        user = get_signed_in_user(request)
        headers = {
            "Cache-Control": "private, no-store",
            "Content-Disposition": f'attachment; filename="murada-{user.handle}.zip"',
        }
        return StreamingHttpResponse(stream_archive(user), "application/zip", headers=headers)
