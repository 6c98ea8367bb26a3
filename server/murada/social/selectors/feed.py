"""The feed, merged at read time from each followed user's index of newest items."""

from dataclasses import dataclass
from datetime import UTC, datetime
from pathlib import Path
from typing import Any, NamedTuple
from uuid import UUID

from django.db import connection

from murada.accounts.models import User
from murada.common.pagination import decode_cursor, encode_cursor
from murada.murals.models import Mural
from murada.murals.selectors.summaries import select_mural_summaries
from murada.routes.models import Route
from murada.routes.selectors.summaries import select_route_summaries
from murada.social.models import ContentKind

SELECT_KEYS_SQL = (Path(__file__).parent / "select_feed_keys.sql").read_text(encoding="utf-8")
FIRST_PAGE_CURSOR = (datetime.max.replace(tzinfo=UTC), UUID(int=0))


class FeedKey(NamedTuple):
    published_at: datetime
    id: UUID
    type: str
    is_credit: bool


@dataclass(frozen=True)
class FeedItem:
    key: FeedKey
    mural: Mural | None
    route: Route | None


@dataclass(frozen=True)
class FeedPage:
    results: list[FeedItem]
    next_cursor: str | None


def get_feed_page(*, viewer: User, limit: int, cursor: str | None = None) -> FeedPage:
    keys = _list_feed_keys(viewer, cursor, row_count=limit + 1)
    page_keys = keys[:limit]
    mural_ids = [key.id for key in page_keys if key.type == ContentKind.MURAL]
    route_ids = [key.id for key in page_keys if key.type == ContentKind.ROUTE]
    murals = select_mural_summaries(Mural.objects.filter_listed(viewer), viewer).in_bulk(mural_ids)
    routes = _load_routes(viewer, route_ids) if route_ids else {}
    items = [
        FeedItem(key, murals.get(key.id), routes.get(key.id))
        for key in page_keys
        if key.id in murals or key.id in routes
    ]
    next_cursor = encode_cursor(list(page_keys[-1][:2])) if len(keys) > limit else None
    return FeedPage(items, next_cursor)


def _load_routes(viewer: User, route_ids: list[UUID]) -> dict[UUID, Route]:
    return select_route_summaries(Route.objects.filter_listed(viewer), viewer).in_bulk(route_ids)


def _list_feed_keys(viewer: User, cursor: str | None, *, row_count: int) -> list[FeedKey]:
    """Returns the newest candidates: at least `row_count` of them, if as many exist.

    The query only narrows the search. filter_listed decides when the rows are loaded.
    """
    cursor_fields: list[Any] = [Mural._meta.get_field(name) for name in ("published_at", "id")]
    published_at, item_id = decode_cursor(cursor, cursor_fields) if cursor else FIRST_PAGE_CURSOR
    parameters = {
        "viewer_id": viewer.id,
        "cursor_published_at": published_at,
        "cursor_id": item_id,
        # A mural appears twice when its owner and artist are both followed.
        "row_count": 2 * row_count,
    }
    with connection.cursor() as database_cursor:
        database_cursor.execute(SELECT_KEYS_SQL, parameters)
        keys = map(FeedKey._make, database_cursor.fetchall())
    # Of the two, the post sorts last and is kept.
    return list({key.id: key for key in keys}.values())
