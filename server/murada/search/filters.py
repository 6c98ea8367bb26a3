from dataclasses import dataclass, field
from datetime import date

from django.db import models

from murada.common.geometry import Position
from murada.common.spatial import BoundingBox
from murada.social.selectors.profiles import Profile


class SearchTab(models.TextChoices):
    MURALS = "murals"
    ARTISTS = "artists"
    ROUTES = "routes"
    TAGS = "tags"


class SearchSort(models.TextChoices):
    NEWEST = "newest"
    POPULAR = "popular"
    NEAREST = "nearest"


@dataclass(frozen=True, kw_only=True)
class SearchFilters:
    """What a search of murals or routes asks for. An empty value filters nothing."""

    q: str = ""
    tab: str = SearchTab.MURALS
    bbox: BoundingBox | None = None
    origin: Position | None = None
    radius_m: float | None = None
    from_date: date | None = None
    to_date: date | None = None
    styles: list[str] = field(default_factory=list)
    themes: list[str] = field(default_factory=list)
    tag: str = ""
    artist_name: str = ""
    profile: Profile | None = None
    only_unseen: bool = False
    include_gone: bool = False
    sort: str = SearchSort.NEWEST

    @property
    def has_stored_cells(self) -> bool:
        """Tells whether the search filters by nothing but `bbox`, `styles` and `only_unseen`."""
        return self == SearchFilters(
            bbox=self.bbox,
            origin=self.origin,
            tab=self.tab,
            sort=self.sort,
            styles=self.styles,
            only_unseen=self.only_unseen,
        )
