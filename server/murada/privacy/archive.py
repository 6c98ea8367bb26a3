"""Streams a user's data as a ZIP archive, holding one photo or record in memory at a time."""

import asyncio
import io
from collections.abc import AsyncIterator, Iterable, Iterator
from typing import Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

import orjson
from asgiref.sync import sync_to_async

from murada.accounts.models import User
from murada.accounts.services.avatars import get_avatar_key
from murada.common.media import read_file
from murada.privacy.selectors import get_profile_record, get_record_lists, list_exported_photos

# Daphne applies no backpressure: it buffers whatever the response yields. Pacing the chunks lets
# its event loop send each one before the next arrives.
CHUNK_BYTES = 64 * 1024
CHUNK_INTERVAL_S = 0.001


class ChunkBuffer(io.RawIOBase):
    """An unseekable output, which makes ZipFile write each entry in one pass."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, content: Any) -> int:
        self._chunks.append(bytes(content))
        return len(content)

    def take_content(self) -> bytes:
        content, self._chunks = b"".join(self._chunks), []
        return content


async def stream_archive(user: User) -> AsyncIterator[bytes]:
    # Under ASGI, Django reads a synchronous iterator whole before it sends the first byte.
    parts = filter(None, _generate_parts(user))
    while part := await sync_to_async(lambda: next(parts, b""))():
        for offset in range(0, len(part), CHUNK_BYTES):
            yield part[offset : offset + CHUNK_BYTES]
            await asyncio.sleep(CHUNK_INTERVAL_S)


def _generate_parts(user: User) -> Iterator[bytes]:
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("profile.json", _encode_record(get_profile_record(user)))
        for name, records in get_record_lists(user).items():
            with archive.open(f"{name}.json", "w") as entry:
                for fragment in _encode_array(records):
                    entry.write(fragment)
                    yield buffer.take_content()
        for name, storage_key in _list_image_entries(user):
            try:
                archive.writestr(name, read_file(storage_key), ZIP_STORED)
            except FileNotFoundError:
                # The photo was deleted after the query.
                continue
            yield buffer.take_content()
    yield buffer.take_content()


def _list_image_entries(user: User) -> Iterator[tuple[str, str]]:
    """Yields each image's name in the archive and its storage key."""
    if user.avatar_id is not None:
        yield "avatar.jpg", get_avatar_key(user.avatar_id)
    for photo in list_exported_photos(user).iterator():
        yield f"photos/{photo.mural_id}/{photo.id}.jpg", photo.storage_key


def _encode_array(records: Iterable[Any]) -> Iterator[bytes]:
    yield b"["
    for index, record in enumerate(records):
        yield (b",\n" if index else b"\n") + _encode_record(record)
    yield b"\n]\n"


def _encode_record(record: Any) -> bytes:
    return orjson.dumps(record, option=orjson.OPT_INDENT_2)
