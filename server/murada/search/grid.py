"""Map cells. At `level` the Mercator world has 2 ** level cells a side, like tiles at a zoom."""

import math
from dataclasses import dataclass
from typing import NamedTuple

from murada.common.geometry import Position
from murada.common.spatial import BoundingBox
from murada.geo.projection import project_lat, unproject_lat
from murada.murals.models.ranking import GRID_BITS, GRID_SIZE

# A 512 pt tile holds 8 x 8 cells of 64 pt.
CELL_LEVELS_PER_TILE = 3
MAX_CELL_COUNT = 256
# The levels that the PinCell trigger counts.
MIN_LEVEL = 3
MAX_STORED_LEVEL = 18


class CellRange(NamedTuple):
    """A rectangle of cells, with both ends included."""

    x_range: tuple[int, int]
    y_range: tuple[int, int]

    @property
    def cell_count(self) -> int:
        return (self.x_range[1] - self.x_range[0] + 1) * (self.y_range[1] - self.y_range[0] + 1)


@dataclass
class CellTotal:
    mural_count: int = 0
    grid_x_sum: int = 0
    grid_y_sum: int = 0

    @property
    def centroid(self) -> Position:
        x_fraction = self.grid_x_sum / self.mural_count / GRID_SIZE
        y_fraction = self.grid_y_sum / self.mural_count / GRID_SIZE
        lat = unproject_lat(math.pi * (1 - 2 * y_fraction))
        return Position(round(lat, 6), round(x_fraction * 360 - 180, 6))


def get_cell_size(level: int) -> int:
    """Returns the side of a cell in grid units."""
    return 1 << (GRID_BITS - level)


def list_cell_ranges(box: BoundingBox, level: int) -> list[CellRange]:
    return [
        CellRange(
            (_get_column(part.west, level), _get_column(part.east, level)),
            (_get_row(part.north, level), _get_row(part.south, level)),
        )
        for part in box.split_at_antimeridian()
    ]


def choose_level(box: BoundingBox, zoom: float) -> int:
    """Returns the level that suits `zoom`, or a coarser one if `box` would hold too many cells."""
    level = int(zoom) + CELL_LEVELS_PER_TILE
    while level > MIN_LEVEL and _count_cells(box, level) > MAX_CELL_COUNT:
        level -= 1
    return level


def count_inner_murals(cells: list[CellTotal], box: BoundingBox, level: int) -> int:
    """Counts the murals of the cells that lie inside `box` without touching its edge."""
    cell_size = get_cell_size(level)
    return sum(
        cell.mural_count
        for (west, east), (north, south) in list_cell_ranges(box, level)
        for cell in cells
        if west < cell.grid_x_sum // cell.mural_count // cell_size < east
        and north < cell.grid_y_sum // cell.mural_count // cell_size < south
    )


def _count_cells(box: BoundingBox, level: int) -> int:
    return sum(cell_range.cell_count for cell_range in list_cell_ranges(box, level))


def _get_column(lng: float, level: int) -> int:
    return _get_index((lng + 180) / 360, level)


def _get_row(lat: float, level: int) -> int:
    return _get_index((1 - project_lat(lat) / math.pi) / 2, level)


def _get_index(fraction: float, level: int) -> int:
    cell_count = 1 << level
    return max(0, min(cell_count - 1, math.floor(fraction * cell_count)))
