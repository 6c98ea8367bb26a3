from dataclasses import replace
from operator import attrgetter
from typing import Any, NamedTuple

from murada.accounts.models import User
from murada.common.spatial import BoundingBox
from murada.murals.models import MuralSave
from murada.murals.models.mural import MuralQuerySet
from murada.murals.selectors.summaries import build_has_reaction, build_is_seen
from murada.search.filters import SearchFilters
from murada.search.grid import MAX_STORED_LEVEL, CellTotal, choose_level, count_inner_murals
from murada.search.selectors.cells import count_murals_by_cell, read_stored_cells
from murada.search.selectors.murals import filter_murals

MAX_PIN_COUNT = 200
PIN_COLUMNS = (
    *("id", "title", "owner_id", "artist__handle", "artist_name", "cover_photo_id"),
    *("lat", "lng", "public_lat", "public_lng", "grid_x", "grid_y"),
    *("address", "address_without_number", "is_location_hidden"),
    *("like_count", "photo_count", "gone_at", "popularity_rank", "is_saved", "is_seen"),
)


class MapContent(NamedTuple):
    # Named rows of PIN_COLUMNS, which load several times faster than model instances.
    pins: list[Any]
    clusters: list[CellTotal]


def get_map_content(
    *, viewer: User | None, filters: SearchFilters, box: BoundingBox, zoom: float
) -> MapContent:
    """Returns each matching mural as a pin, or one feature a cell when there are too many."""
    level = choose_level(box, zoom)
    cells = []
    if filters.has_stored_cells and level <= MAX_STORED_LEVEL:
        cells = read_stored_cells(viewer=viewer, box=box, level=level, filters=filters)
    if count_inner_murals(cells, box, level) <= MAX_PIN_COUNT:
        murals = filter_murals(viewer=viewer, filters=filters)
        pins = _load_pins(murals[: MAX_PIN_COUNT + 1], viewer)
        if len(pins) <= MAX_PIN_COUNT:
            return MapContent(pins=pins, clusters=[])
        cells = cells or count_murals_by_cell(murals=murals, level=level)
    # A stored cell can reach past the box, and so can its only mural.
    unbounded_filters = replace(filters, bbox=None)
    return MapContent(
        pins=_load_single_murals(cells, viewer, unbounded_filters),
        clusters=[cell for cell in cells if cell.mural_count > 1],
    )


def _load_single_murals(
    cells: list[CellTotal], viewer: User | None, filters: SearchFilters
) -> list[Any]:
    """Loads the mural of each one-mural cell, whose coordinate sums are that mural's position."""
    positions = {(cell.grid_x_sum, cell.grid_y_sum) for cell in cells if cell.mural_count == 1}
    if not positions:
        return []
    murals = filter_murals(viewer=viewer, filters=filters).filter(
        grid_x__in={x for x, _ in positions}, grid_y__in={y for _, y in positions}
    )
    return [pin for pin in _load_pins(murals, viewer) if (pin.grid_x, pin.grid_y) in positions]


def _load_pins(murals: MuralQuerySet, viewer: User | None) -> list[Any]:
    rows = murals.annotate(
        is_saved=build_has_reaction(viewer, MuralSave), is_seen=build_is_seen(viewer)
    ).values_list(*PIN_COLUMNS, named=True)
    # ORDER BY would make PostgreSQL read every match before it applies a limit.
    return sorted(rows, key=attrgetter("popularity_rank", "id"), reverse=True)
