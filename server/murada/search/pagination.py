from operator import attrgetter
from typing import Any

from django.db.models import QuerySet

from murada.common.pagination import KeysetPagination, get_ordering_names, is_descending

EXTRA_ROW_COUNT = 4


class IndexOrderPagination(KeysetPagination):
    """Reads rows in the order of their `index_distance` annotation, which a GiST index serves.

    Adding `id` to that order in SQL would disable the index. So this reads past the last tie,
    and applies the queryset's full ordering to those rows. Without the annotation, it reads the
    queryset as it is ordered.
    """

    def fetch_rows(self, queryset: QuerySet, row_count: int) -> list[Any]:
        if "index_distance" not in queryset.query.annotations:
            return super().fetch_rows(queryset, row_count)
        fetch_count = row_count + EXTRA_ROW_COUNT
        while True:
            rows = list(queryset.order_by("index_distance")[:fetch_count])
            is_exhausted = len(rows) < fetch_count
            if is_exhausted or rows[-1].index_distance > rows[row_count - 1].index_distance:
                break
            fetch_count *= 4
        rows.sort(key=attrgetter(*get_ordering_names(queryset)), reverse=is_descending(queryset))
        return rows[:row_count]
