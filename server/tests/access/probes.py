"""A request, and how to tell from its response whether it showed the item under test."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from asgiref.sync import async_to_sync
from django.db import transaction
from django.urls import resolve

from tests.access.dataset import MARKER

WRITE_ID = UUID(int=1)


def contains_marker(response, dataset):
    markers = [
        MARKER,
        str(dataset.mural.id),
        str(dataset.mural.cover_photo_id),
        str(dataset.route.id),
    ]
    return is_successful(response, dataset) and any(
        text.encode() in response.body for text in markers
    )


def is_successful(response, dataset):
    return response.status_code < 300


@dataclass(frozen=True)
class Probe:
    method: str
    # Strings are formatted with the dataset's fields, as in "/murals/{mural.id}".
    path: str
    rule: Callable | None = None
    data: dict | None = None
    is_shown: Callable = contains_marker
    request_format: str = "json"

    def __str__(self):
        return f"{self.method} {self.path} {self.data or ''}".strip()

    def get_endpoint(self, dataset):
        return self.method, resolve(_format_value(self.path, dataset).partition("?")[0]).route

    def send_request(self, client, dataset):
        """Returns the response with its content in `body`, and undoes what it wrote."""
        send = getattr(client, self.method.lower())
        options = {} if self.method == "GET" else {"format": self.request_format}
        with transaction.atomic():
            response = send(*_format_value([self.path, self.data], dataset), **options)
            response.body = _read_stream(response) if response.streaming else response.content
            transaction.set_rollback(True)
        assert response.status_code < 500, f"{self} answered {response.status_code}"
        return response


@async_to_sync
async def _read_stream(response):
    return b"".join([chunk async for chunk in response])


def _format_value(value, dataset):
    match value:
        case str():
            return value.format(
                **{**vars(dataset), "viewer_route": dataset.viewer_route or dataset.route}
            )
        case list():
            return [_format_value(item, dataset) for item in value]
        case dict():
            return {name: _format_value(item, dataset) for name, item in value.items()}
    return value() if callable(value) else value
