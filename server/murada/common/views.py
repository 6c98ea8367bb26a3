from django.db import connection
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe


@require_safe
def check_health(request: HttpRequest) -> JsonResponse:
    """Answers 200 while PostgreSQL does. The API keeps serving without Redis."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")
    return JsonResponse({"status": "ok"})
