"""The feed, merged at read time from each followed user's index of newest items."""

from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, Func, OuterRef, Q, QuerySet, Subquery, Value

from murada.accounts.models import User, UserFollow
from murada.accounts.models.content import IS_LIVE, IS_PUBLIC, Visibility
from murada.common.pagination import Row, encode_cursor, filter_after_cursor
from murada.murals.models import Mural
from murada.murals.selectors.summaries import select_mural_summaries
from murada.routes.models import Route
from murada.routes.selectors.summaries import select_route_summaries
from murada.social.models import ContentKind

NEWEST_FIRST = ("-published_at", "-id")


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

    The filters here only narrow the search. filter_listed decides when the rows are loaded.
    """
    is_shared = IS_LIVE & ~Q(visibility=Visibility.PRIVATE)
    murals: QuerySet = Mural.objects.filter(is_shared).order_by(*NEWEST_FIRST)
    routes: QuerySet = Route.objects.filter(is_shared).filter_complete().order_by(*NEWEST_FIRST)
    if cursor is not None:
        murals, routes = filter_after_cursor(murals, cursor), filter_after_cursor(routes, cursor)
    public_murals = murals.filter(IS_PUBLIC).exclude(owner=viewer)
    follows = UserFollow.objects.filter_accepted().filter(follower=viewer)
    posted_murals = _select_keys(murals, ContentKind.MURAL, "owner_id", follows, row_count)
    credited_murals = _select_keys(
        public_murals, ContentKind.MURAL, "artist_id", follows, row_count
    )
    posted_routes = _select_keys(routes, ContentKind.ROUTE, "owner_id", follows, row_count)
    rows = posted_murals.union(credited_murals, posted_routes, all=True)
    # For a mural whose owner and artist are both followed, the post sorts last and is kept.
    keys = sorted(map(FeedKey._make, rows), reverse=True)
    return list({key.id: key for key in keys}.values())


def _select_keys(
    items: QuerySet,
    kind: ContentKind,
    user_field: str,
    follows: QuerySet[UserFollow],
    row_count: int,
) -> QuerySet:
    """Selects the newest `row_count` items whose `user_field` is a followed user.

    One index probe a follow finds that user's newest item. Only the `row_count` users with the
    newest of those can contribute to the page, each with at most `row_count` items.
    """
    user_items = items.filter(**{user_field: OuterRef("followee_id")})
    newest_key = Subquery(user_items.values(key=Row(F("published_at"), F("id")))[:1])
    recent_follows = follows.order_by(newest_key.desc(nulls_last=True))[:row_count]
    newest_ids = Func(ArraySubquery(user_items.values("id")[:row_count]), function="unnest")
    candidate_ids = UserFollow.objects.filter(id__in=recent_follows.values("id")).values(
        item_id=newest_ids
    )
    page_items = items.filter(id__any=candidate_ids)
    is_credit = Value(user_field == "artist_id")
    return page_items.values_list("published_at", "id", Value(kind.value), is_credit)[:row_count]
