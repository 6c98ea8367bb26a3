"""Deterministic positions on the district's façades, for sample murals."""

from random import Random

from django.contrib.gis.geos import Point, Polygon

from dev.district.blocks import list_facades
from dev.district.grid import convert_to_position
from dev.district.layout import NEIGHBOURHOODS
from murada.common.geometry import Position


def get_wall_position(*, street: str, house_number: int) -> Position:
    """Return the façade of street whose number is closest to house_number."""
    facades = [facade for facade in list_facades() if facade.street == street]
    if not facades:
        raise ValueError(f"street {street!r} has no façade in the sample district")
    facade = min(facades, key=lambda facade: abs(facade.house_number - house_number))
    return convert_to_position(facade.point)


def list_wall_positions(*, neighbourhood: str, count: int) -> list[Position]:
    """Return count scattered façades of a neighbourhood; a larger count extends the same list."""
    outline = NEIGHBOURHOODS[neighbourhood]
    boundary = Polygon([*outline, outline[0]])
    points = [facade.point for facade in list_facades() if boundary.contains(Point(facade.point))]
    Random(neighbourhood).shuffle(points)
    return [convert_to_position(point) for point in points[:count]]
