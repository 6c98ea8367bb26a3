"""Counts the murals in each map cell."""

from collections import defaultdict
from collections.abc import Iterable

from django.db.models import Count, F, Q, Sum

from murada.accounts.models import User
from murada.accounts.models.content import IS_LIVE, IS_PUBLIC, Visibility
from murada.accounts.models.relationships import match_blocked, select_followee_ids
from murada.common.queries import SelectColumn, UnionAll
from murada.common.spatial import BoundingBox
from murada.murals.models import Mural, Sighting
from murada.murals.models.mural import MuralQuerySet
from murada.search.filters import SearchFilters
from murada.search.grid import CellTotal, get_cell_size, list_cell_ranges
from murada.search.models import ALL_STYLES, PinCell

# x, y, mural_count, grid_x_sum, grid_y_sum
CellRow = tuple[int, int, int, int, int]


def count_murals_by_cell(*, murals: MuralQuerySet, level: int) -> list[CellTotal]:
    return _sum_rows(added_rows=_group_by_cell(murals, level))


def read_stored_cells(
    *, viewer: User | None, box: BoundingBox, level: int, filters: SearchFilters
) -> list[CellTotal]:
    """Returns the cells that touch `box`, from the stored counts of public murals.

    It adds the non-public murals that `viewer` sees, and subtracts those of blocked users and,
    with `filters.only_unseen`, those that `viewer` has seen in person.
    """
    is_in_box = Q()
    is_mural_in_box = Q()
    cell_size = get_cell_size(level)
    for (west, east), (north, south) in list_cell_ranges(box, level):
        is_in_box |= Q(x__range=(west, east), y__range=(north, south))
        is_mural_in_box |= Q(
            grid_x__range=(west * cell_size, (east + 1) * cell_size - 1),
            grid_y__range=(north * cell_size, (south + 1) * cell_size - 1),
        )
    cells = PinCell.objects.filter(is_in_box, level=level, style__in=filters.styles or [ALL_STYLES])
    stored_rows = cells.values_list("x", "y", "mural_count", "grid_x_sum", "grid_y_sum")
    if viewer is None:
        return _sum_rows(added_rows=stored_rows)
    murals = Mural.objects.filter(IS_LIVE, is_mural_in_box, gone_at=None)
    if filters.styles:
        murals = murals.filter(style__in=filters.styles)
    blocked_murals = murals.filter(IS_PUBLIC, match_blocked("owner_id", viewer.id))
    subtracted_rows = _group_by_cell(blocked_murals, level)
    if filters.only_unseen:
        seen_ids = Sighting.objects.filter(user=viewer, seen_at__isnull=False).values("mural_id")
        seen_murals = murals.filter_listed(viewer).filter(id__any=seen_ids)
        subtracted_rows += _group_by_cell(seen_murals, level)
    return _sum_rows(
        added_rows=[*stored_rows, *_group_by_cell(_filter_non_public(murals, viewer), level)],
        subtracted_rows=subtracted_rows,
    )


def _filter_non_public(murals: MuralQuerySet, viewer: User) -> MuralQuerySet:
    """Keeps what match_audience adds to the public murals, with conditions of mural_owner_grid.

    match_audience itself would search the list of followed users again for each row.
    """
    own_id = SelectColumn(User, "id", id=viewer.id)
    return murals.filter(
        Q(visibility=Visibility.FOLLOWERS) | Q(owner_id=viewer.id),
        ~match_blocked("owner_id", viewer.id),
        owner_id__any=UnionAll(select_followee_ids(viewer.id), own_id),
        visibility__in=[Visibility.FOLLOWERS, Visibility.PRIVATE],
    )


def _group_by_cell(murals: MuralQuerySet, level: int) -> list[CellRow]:
    cell_size = get_cell_size(level)
    cells = murals.values_list(F("grid_x") / cell_size, F("grid_y") / cell_size)
    # Counting a column that mural_owner_grid holds keeps the scan index-only.
    return list(cells.annotate(Count("grid_x"), Sum("grid_x"), Sum("grid_y")))


def _sum_rows(
    *, added_rows: Iterable[CellRow], subtracted_rows: Iterable[CellRow] = ()
) -> list[CellTotal]:
    totals: defaultdict[tuple[int, int], CellTotal] = defaultdict(CellTotal)
    for sign, rows in ((1, added_rows), (-1, subtracted_rows)):
        for x, y, mural_count, grid_x_sum, grid_y_sum in rows:
            total = totals[x, y]
            total.mural_count += sign * mural_count
            total.grid_x_sum += sign * grid_x_sum
            total.grid_y_sum += sign * grid_y_sum
    return [total for total in totals.values() if total.mural_count > 0]
