from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware

COMPRESSED_CONTENT_TYPES = ("application/zip", "image/jpeg", "image/png")


class SelectiveGZipMiddleware(GZipMiddleware):
    """Skips the formats that are already compressed, where gzip only costs time."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if response.get("Content-Type") in COMPRESSED_CONTENT_TYPES:
            return response
        return super().process_response(request, response)
