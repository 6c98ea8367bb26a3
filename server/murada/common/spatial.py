"""Spatial query expressions that an index can serve. Distances are haversine, in metres."""

import math
from typing import NamedTuple, Self

from django.contrib.gis.db.models import PointField
from django.contrib.gis.geos import Polygon
from django.db.models import BooleanField, FloatField, Func, Q, Value
from django.db.models.functions import Cast

from murada.common.geometry import EARTH_RADIUS_M, WGS84_SRID, Position


def wrap_longitude(lng: float) -> float:
    return lng if -180 <= lng <= 180 else (lng + 180) % 360 - 180


class BoundingBox(NamedTuple):
    """`west` is greater than `east` when the box crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float

    @classmethod
    def enclose_circle(cls, center: Position, radius_m: float) -> Self:
        radius = radius_m / EARTH_RADIUS_M
        south, north = center.lat - math.degrees(radius), center.lat + math.degrees(radius)
        if south <= -90 or north >= 90:
            return cls(-180, max(south, -90), 180, min(north, 90))
        lng_radius = math.degrees(math.asin(math.sin(radius) / math.cos(math.radians(center.lat))))
        west, east = center.lng - lng_radius, center.lng + lng_radius
        return cls(wrap_longitude(west), south, wrap_longitude(east), north)

    @property
    def center(self) -> Position:
        width = self.east - self.west + (360 if self.west > self.east else 0)
        return Position((self.south + self.north) / 2, wrap_longitude(self.west + width / 2))

    def split_at_antimeridian(self) -> list[Self]:
        if self.west <= self.east:
            return [self]
        return [self._replace(east=180), self._replace(west=-180)]


def match_bounding_box(field_name: str, box: BoundingBox) -> Q:
    condition = Q()
    for part in box.split_at_antimeridian():
        polygon = Polygon.from_bbox(part)
        polygon.srid = WGS84_SRID
        condition |= Q((f"{field_name}__intersects", polygon))
    return condition


def build_geography(point: str | Func) -> Cast:
    return Cast(point, PointField(geography=True))


def build_geography_point(position: Position) -> Cast:
    coordinates = (Value(position.lng), Value(position.lat))
    return build_geography(Func(*coordinates, function="ST_MakePoint", output_field=PointField()))


class IndexDistance(Func):
    """PostgreSQL's `<->` operator. A GiST index returns rows in its order."""

    template = "(%(expressions)s)"
    arg_joiner = " <-> "


def build_distance_m(field_name: str, origin: Position) -> IndexDistance:
    return IndexDistance(
        build_geography(field_name), build_geography_point(origin), output_field=FloatField()
    )


def match_within_distance(field_name: str, origin: Position, radius_m: float) -> Func:
    use_spheroid = Value(False)
    return Func(
        build_geography(field_name),
        build_geography_point(origin),
        Value(radius_m),
        use_spheroid,
        function="ST_DWithin",
        output_field=BooleanField(),
    )
