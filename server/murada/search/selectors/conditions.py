"""The filters that murals and routes share."""

from django.db.models import Q
from django.db.models.lookups import LessThanOrEqual

from murada.common.geometry import Position
from murada.common.spatial import (
    BoundingBox,
    build_distance_m,
    match_bounding_box,
    match_within_distance,
)
from murada.murals.models import Tag
from murada.murals.models.tag import normalize_tag_name
from murada.search.filters import SearchFilters, SearchSort


def match_shared_filters(filters: SearchFilters, *, location_name: str, date_name: str) -> Q:
    condition = Q()
    if filters.bbox:
        condition &= match_bounding_box(location_name, filters.bbox)
    if filters.origin and filters.radius_m:
        condition &= _match_circle(location_name, filters.origin, filters.radius_m, filters.sort)
    if filters.from_date:
        condition &= Q((f"{date_name}__gte", filters.from_date))
    if filters.to_date:
        condition &= Q((f"{date_name}__lte", filters.to_date))
    if filters.themes:
        condition &= Q(theme__in=filters.themes)
    if filters.tag:
        # Given the id, the planner knows from its statistics whether the tag is rare or common.
        tags = Tag.objects.filter(name=normalize_tag_name(filters.tag))
        condition &= Q(tags__in=list(tags.values_list("id", flat=True)))
    return condition


def _match_circle(location_name: str, origin: Position, radius_m: float, sort: str) -> Q:
    if sort == SearchSort.NEAREST:
        return Q(match_within_distance(location_name, origin, radius_m))
    # The index that ranks by date or popularity takes a box. ST_DWithin would offer the planner
    # the geography index, with which it reads and sorts the whole circle.
    is_in_circle = LessThanOrEqual(build_distance_m(location_name, origin), radius_m)
    box = BoundingBox.enclose_circle(origin, radius_m)
    return match_bounding_box(location_name, box) & Q(is_in_circle)
