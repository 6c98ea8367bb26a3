"""The Cerdà grid's coordinates: blocks north-east (column) and north-west (row) of Glòries."""

import math

from murada.common.geometry import Position

GridPoint = tuple[float, float]

BLOCK_SIZE_M = 133.5
ORIGIN = Position(41.40336, 2.18698)
# Anticlockwise from east to the direction of Gran Via.
GRID_ANGLE = math.radians(44.85)
METRES_PER_DEGREE_LAT = 111_060
METRES_PER_DEGREE_LNG = 83_620


def convert_to_position(point: GridPoint) -> Position:
    column, row = point
    east_m = BLOCK_SIZE_M * (column * math.cos(GRID_ANGLE) - row * math.sin(GRID_ANGLE))
    north_m = BLOCK_SIZE_M * (column * math.sin(GRID_ANGLE) + row * math.cos(GRID_ANGLE))
    return Position(
        round(ORIGIN.lat + north_m / METRES_PER_DEGREE_LAT, 6),
        round(ORIGIN.lng + east_m / METRES_PER_DEGREE_LNG, 6),
    )


def build_rectangle(left: float, bottom: float, right: float, top: float) -> list[GridPoint]:
    return [(left, bottom), (right, bottom), (right, top), (left, top)]
