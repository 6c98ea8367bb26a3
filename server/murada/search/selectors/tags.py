from typing import NamedTuple
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, QuerySet, Subquery

from murada.accounts.models import User
from murada.murals.models import Mural, Tag
from murada.murals.models.categories import Style
from murada.search.selectors.text import match_text

MAX_COUNTED_MURALS = 100


class StyleCover(NamedTuple):
    style: str
    cover_photo_id: UUID


def search_tags(*, viewer: User | None, q: str) -> QuerySet[Tag]:
    """Returns the tags of murals that `viewer` sees, with up to 100 of their cover photos."""
    murals = Mural.objects.filter_listed(viewer).filter(gone_at=None, muraltag__tag=OuterRef("id"))
    cover_photo_ids = murals.values("cover_photo_id")
    # The planner would answer Exists by joining every tag of every mural.
    tags = Tag.objects.alias(mural_id=Subquery(murals.values("id")[:1])).exclude(mural_id=None)
    if q:
        tags = tags.filter(match_text(F("document__vector"), q))
    return tags.annotate(
        cover_photo_ids=ArraySubquery(cover_photo_ids[:MAX_COUNTED_MURALS]),
        cover_photo_id=Subquery(cover_photo_ids[:1]),
    ).order_by("name")


def list_style_covers(*, viewer: User | None) -> list[StyleCover]:
    """Returns each style that has a mural, with the photo of its most popular one."""
    murals = Mural.objects.filter_listed(viewer).filter(gone_at=None).order_by("-popularity_rank")
    covers = murals.values_list("style", "cover_photo_id")
    first, *others = (covers.filter(style=style)[:1] for style in Style if style != Style.OTHER)
    return [StyleCover(*row) for row in first.union(*others, all=True)]
