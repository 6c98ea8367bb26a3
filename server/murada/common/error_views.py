"""Gives errors outside a DRF view the API's error shape."""

from django.http import HttpRequest, JsonResponse

from murada.common.errors import build_error_body


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    message = "The request has an unknown Host header, or too many or too large fields."
    return JsonResponse(build_error_body("invalid", message), status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_body("not_found", "Not found."), status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_error_body("server_error", "Internal server error."), status=500)
