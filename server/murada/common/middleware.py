from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware
from django.utils.decorators import sync_only_middleware

COMPRESSED_CONTENT_TYPES = ("application/zip", "image/jpeg", "image/png")


class SelectiveGZipMiddleware(GZipMiddleware):
    """Skips the formats that are already compressed, where gzip only costs time."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if response.get("Content-Type") in COMPRESSED_CONTENT_TYPES:
            return response
        return super().process_response(request, response)


@sync_only_middleware
def keep_middleware_synchronous(get_response: Callable) -> Callable:
    """Last in MIDDLEWARE, makes Django run all the others in one call to the request's thread.

    Under ASGI, it otherwise switches threads for each of their request and response hooks.
    """
    return get_response
