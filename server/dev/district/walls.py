"""Deterministic positions on the district's façades, for sample murals."""

from random import Random

from django.contrib.gis.geos import Point, Polygon

from dev.district.blocks import list_facades
from dev.district.grid import convert_to_position
from dev.district.layout import NEIGHBOURHOODS
from murada.common.geometry import Position


def list_wall_positions(*, neighbourhood: str, count: int) -> list[Position]:
    """Return count scattered façades of a neighbourhood; a larger count extends the same list."""
    outline = NEIGHBOURHOODS[neighbourhood]
    boundary = Polygon([*outline, outline[0]])
    points = [facade.point for facade in list_facades() if boundary.contains(Point(facade.point))]
    Random(neighbourhood).shuffle(points)
    return [convert_to_position(point) for point in points[:count]]
