"""A request, and how to tell from its response whether it showed the item under test."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from asgiref.sync import async_to_sync
from django.db import transaction
from django.urls import resolve

from tests.access.scene import MARKER

WRITE_ID = UUID(int=1)


def holds_marker(response, scene):
    markers = [MARKER, str(scene.mural.id), str(scene.mural.cover_photo_id), str(scene.route.id)]
    return is_successful(response, scene) and any(
        text.encode() in response.body for text in markers
    )


def is_successful(response, scene):
    return response.status_code < 300


@dataclass(frozen=True)
class Probe:
    method: str
    # Strings are formatted with the scene's fields, as in "/murals/{mural.id}".
    path: str
    rule: Callable | None = None
    data: dict | None = None
    is_shown: Callable = holds_marker
    request_format: str = "json"

    def __str__(self):
        return f"{self.method} {self.path} {self.data or ''}".strip()

    def get_endpoint(self, scene):
        return self.method, resolve(_format_value(self.path, scene).partition("?")[0]).route

    def send_request(self, client, scene):
        """Returns the response with its content in `body`, and undoes what it wrote."""
        send = getattr(client, self.method.lower())
        options = {} if self.method == "GET" else {"format": self.request_format}
        with transaction.atomic():
            response = send(*_format_value([self.path, self.data], scene), **options)
            response.body = _read_stream(response) if response.streaming else response.content
            transaction.set_rollback(True)
        assert response.status_code < 500, f"{self} answered {response.status_code}"
        return response


@async_to_sync
async def _read_stream(response):
    return b"".join([chunk async for chunk in response])


def _format_value(value, scene):
    match value:
        case str():
            return value.format(
                **{**vars(scene), "viewer_route": scene.viewer_route or scene.route}
            )
        case list():
            return [_format_value(item, scene) for item in value]
        case dict():
            return {name: _format_value(item, scene) for name, item in value.items()}
    return value() if callable(value) else value
