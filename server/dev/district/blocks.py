"""The buildings of each chamfered block, with their addresses."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from itertools import pairwise, product
from random import Random

from django.contrib.gis.geos import GEOSGeometry, LineString, MultiLineString, Point, Polygon

from dev.district import layout
from dev.district.grid import BLOCK_SIZE_M, GridPoint, build_rectangle

# Metres from the centre of a block.
FACADE_OFFSET_M = 56.5
CHAMFER_OFFSET_M = 41.5
CORNER_OFFSET_M = 33.0
PARTY_WALL_GAP_M = 0.3
AVENUE_HALF_WIDTH_M = 22
MIN_BUILDING_AREA_M2 = 60
NUMBERS_PER_BLOCK = 20
NUMBERS_PER_BUILDING = 6

CORNER_OUTLINE = [
    (CORNER_OFFSET_M, -FACADE_OFFSET_M),
    (CHAMFER_OFFSET_M, -FACADE_OFFSET_M),
    (FACADE_OFFSET_M, -CHAMFER_OFFSET_M),
    (FACADE_OFFSET_M, -CORNER_OFFSET_M),
    (CORNER_OFFSET_M, -CORNER_OFFSET_M),
]


@dataclass(frozen=True)
class Facade:
    street: str
    house_number: int
    point: GridPoint


@dataclass(frozen=True)
class BlockSide:
    """One side of a block: 0 faces the sea, and each next one is a quarter turn anticlockwise."""

    column: int
    row: int
    turn_count: int

    def convert_to_grid(self, x_m: float, y_m: float) -> GridPoint:
        """Convert metres from the block's centre, drawn as if this side faced the sea."""
        offset = complex(x_m, y_m) * 1j**self.turn_count / BLOCK_SIZE_M
        return self.column + 0.5 + offset.real, self.row + 0.5 + offset.imag

    def build_facade(self, building_index: int, x_m: float) -> Facade:
        is_far_side = self.turn_count in (1, 2)
        if self.turn_count % 2 == 0:
            names, block_index = layout.ROW_NAMES[self.row + is_far_side], self.column
        else:
            names, block_index = layout.COLUMN_NAMES[self.column + is_far_side], self.row
        street, start = layout.find_street(names, block_index)
        # Sides 2 and 3 run against the direction in which numbers grow.
        number_index = building_index if self.turn_count < 2 else 2 - building_index
        number = NUMBERS_PER_BLOCK * (block_index - start) + NUMBERS_PER_BUILDING * number_index
        point = self.convert_to_grid(x_m, -FACADE_OFFSET_M)
        return Facade(street, number + 1 + is_far_side, point)


def list_building_outlines() -> Iterator[list[GridPoint]]:
    for side in _list_block_sides():
        outlines = [CORNER_OUTLINE]
        for left_m, right_m, depth_m in _divide_side(side):
            outlines.append(
                build_rectangle(
                    left_m + PARTY_WALL_GAP_M,
                    -FACADE_OFFSET_M,
                    right_m - PARTY_WALL_GAP_M,
                    depth_m - FACADE_OFFSET_M,
                )
            )
        for outline in outlines:
            yield from _cut_avenues([side.convert_to_grid(*point) for point in outline])


@cache
def list_facades() -> list[Facade]:
    facades = (
        side.build_facade(building_index, (left_m + right_m) / 2)
        for side in _list_block_sides()
        for building_index, (left_m, right_m, _depth_m) in enumerate(_divide_side(side))
    )
    return [facade for facade in facades if not _get_avenue_area().contains(Point(facade.point))]


def _list_block_sides() -> Iterator[BlockSide]:
    columns = range(layout.FIRST_COLUMN, layout.LAST_COLUMN)
    rows = range(layout.FIRST_ROW, layout.LAST_ROW)
    for column, row in product(columns, rows):
        if not layout.is_inside_park((column + 0.5, row + 0.5)):
            yield from (BlockSide(column, row, turn_count) for turn_count in range(4))


def _divide_side(side: BlockSide) -> list[tuple[float, float, float]]:
    """Return (left, right, depth) of the three buildings between two corners, in metres."""
    random = Random(repr(side))
    edges = [-CORNER_OFFSET_M, random.uniform(-18, -6), random.uniform(6, 18), CORNER_OFFSET_M]
    # Poblenou's warehouses reach into the courtyards that the Eixample leaves open.
    max_depth_m = 52 if side.row < 0 and side.column > -5 else 32
    return [(left, right, random.uniform(20, max_depth_m)) for left, right in pairwise(edges)]


@cache
def _get_avenue_area() -> GEOSGeometry:
    lines = [LineString(points[0], points[-1]) for points in layout.AVENUES.values()]
    return MultiLineString(lines).buffer(AVENUE_HALF_WIDTH_M / BLOCK_SIZE_M, quadsegs=1)


def _cut_avenues(outline: list[GridPoint]) -> Iterator[list[GridPoint]]:
    """Yield what the avenues leave of an outline."""
    building = Polygon([*outline, outline[0]])
    if not _get_avenue_area().intersects(building):
        yield outline
        return
    remainder = building.difference(_get_avenue_area())
    if isinstance(remainder, Polygon) and remainder.area * BLOCK_SIZE_M**2 > MIN_BUILDING_AREA_M2:
        yield list(remainder.coords[0][:-1])
