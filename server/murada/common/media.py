"""Receives, stores and serves image files."""

from collections.abc import Mapping
from typing import IO, Any

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.http import Http404, HttpResponse
from rest_framework.parsers import MultiPartParser

from murada.common.images import MAX_IMAGE_BYTES, build_size_error

MULTIPART_OVERHEAD_BYTES = 16 * 1024


class ImageUploadParser(MultiPartParser):
    """Refuses an oversized body from its Content-Length, without parsing it."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body_bytes = int((parser_context or {})["request"].headers["Content-Length"])
        if body_bytes > MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES:
            raise build_size_error()
        return super().parse(stream, media_type, parser_context)


def write_file(storage_key: str, content: bytes) -> None:
    """Stores `content` under exactly `storage_key`: Storage.save would rename a second attempt."""
    default_storage.delete(storage_key)
    default_storage.save(storage_key, ContentFile(content))


def read_file(storage_key: str) -> bytes:
    with default_storage.open(storage_key) as file:
        content: bytes = file.read()
    return content


def build_jpeg_response(storage_key: str, *, cache_control: str) -> HttpResponse:
    # Under ASGI, FileResponse buffers its synchronous iterator anyway, and logs a warning.
    try:
        content = read_file(storage_key)
    except FileNotFoundError as error:
        raise Http404 from error
    return HttpResponse(content, "image/jpeg", headers={"Cache-Control": cache_control})
