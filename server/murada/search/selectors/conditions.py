"""The filters that murals and routes share."""

from django.db.models import Q

from murada.common.spatial import BoundingBox, match_bounding_box, match_within_distance
from murada.murals.models.tag import normalize_tag_name
from murada.search.filters import SearchFilters, SearchSort


def match_shared_filters(filters: SearchFilters, *, location_name: str, date_name: str) -> Q:
    condition = Q()
    if filters.bbox:
        condition &= match_bounding_box(location_name, filters.bbox)
    if filters.origin and filters.radius_m:
        condition &= Q(match_within_distance(location_name, filters.origin, filters.radius_m))
        # The index that ranks by date or popularity takes a box, not a circle.
        if filters.sort != SearchSort.NEAREST:
            box = BoundingBox.enclose_circle(filters.origin, filters.radius_m)
            condition &= match_bounding_box(location_name, box)
    if filters.from_date:
        condition &= Q((f"{date_name}__gte", filters.from_date))
    if filters.to_date:
        condition &= Q((f"{date_name}__lte", filters.to_date))
    if filters.themes:
        condition &= Q(theme__in=filters.themes)
    if filters.tag:
        condition &= Q(tags__name=normalize_tag_name(filters.tag))
    return condition
