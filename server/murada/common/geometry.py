import math
from typing import NamedTuple

from django.contrib.gis.geos import Point

WGS84_SRID = 4326
# The mean radius that PostGIS uses for spherical distances.
EARTH_RADIUS_M = 6_371_008.7714


class Position(NamedTuple):
    lat: float
    lng: float

    def to_point(self) -> Point:
        return Point(self.lng, self.lat, srid=WGS84_SRID)


def compute_haversine_m(start: Position, end: Position) -> float:
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    lng_difference = math.radians(end.lng - start.lng)
    haversine = (
        math.sin((end_lat - start_lat) / 2) ** 2
        + math.cos(start_lat) * math.cos(end_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(min(1, math.sqrt(haversine)))
