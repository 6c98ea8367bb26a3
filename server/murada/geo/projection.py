"""Spherical Mercator, the projection of every geometry in this app."""

import math

from django.contrib.gis.geos import Point

MERCATOR_SRID = 3857
MERCATOR_RADIUS_M = 6_378_137
MAX_MERCATOR_LAT = 85.051129


def project_lat(lat: float) -> float:
    """Return y on the unit sphere, from -pi to pi, clamping lat to the range of Mercator."""
    clamped_lat = max(-MAX_MERCATOR_LAT, min(MAX_MERCATOR_LAT, lat))
    return math.asinh(math.tan(math.radians(clamped_lat)))


def unproject_lat(y: float) -> float:
    """The inverse of project_lat."""
    return math.degrees(math.atan(math.sinh(y)))


def project_point(*, lat: float, lng: float) -> Point:
    """Project a WGS 84 position."""
    return Point(
        MERCATOR_RADIUS_M * math.radians(lng),
        MERCATOR_RADIUS_M * project_lat(lat),
        srid=MERCATOR_SRID,
    )


def unproject_point(point: Point) -> tuple[float, float]:
    """Return the (lat, lng) of a Mercator point."""
    return (
        unproject_lat(point.y / MERCATOR_RADIUS_M),
        math.degrees(point.x / MERCATOR_RADIUS_M),
    )


def scale_distance(distance_m: float, *, at: Point) -> float:
    """Convert a ground distance to Mercator units, which shrink with the latitude of at."""
    return distance_m * math.cosh(at.y / MERCATOR_RADIUS_M)
