from typing import Any

from django.db import connection
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe
from rest_framework.request import Request
from rest_framework.views import APIView


class FileView(APIView):
    # Base of the views that return a file. Their clients send a header such as `Accept: image/*`,
    # which the JSON renderer would answer with 406. Errors are still rendered as JSON.
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        return super().perform_content_negotiation(request, force=True)


@require_safe
def check_health(request: HttpRequest) -> JsonResponse:
    """Answers 200 while PostgreSQL does. The API keeps serving without Redis."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")
    return JsonResponse({"status": "ok"})
