from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple, TypeVar

from django.contrib.gis.db.models.functions import Area, GeometryDistance
from django.contrib.gis.geos import Point
from django.db.models import Model, QuerySet

from murada.geo.models import Address, City, Street
from murada.geo.projection import project_point, scale_distance
from murada.geo.sql import fetch_rows

MAX_ADDRESS_DISTANCE_M = 50
MAX_STREET_DISTANCE_M = 300
MAX_NEIGHBOURHOOD_DISTANCE_M = 1200

ModelT = TypeVar("ModelT", bound=Model)


class Locality(NamedTuple):
    neighbourhood: str
    municipality: str


@dataclass(frozen=True)
class GeocodedAddress:
    """An unknown part is an empty string."""

    street: str = ""
    house_number: str = ""
    neighbourhood: str = ""
    city: str = ""

    @property
    def address(self) -> str:
        return ", ".join(filter(None, (self.street, self.house_number)))


def reverse_geocode(*, lat: float, lng: float) -> GeocodedAddress | None:
    """Return the address at a position, or None outside every imported city."""
    point = project_point(lat=lat, lng=lng)
    city = City.objects.filter(bounds__intersects=point).order_by(Area("bounds")).first()
    if city is None:
        return None
    [locality] = list_localities([point])
    street, house_number = _find_street_and_house_number(point)
    return GeocodedAddress(
        street=street,
        house_number=house_number,
        neighbourhood=locality.neighbourhood,
        city=locality.municipality or city.name,
    )


def list_localities(points: Sequence[Point]) -> list[Locality]:
    """Return the Locality of each of points, which belong to one city, in one query."""
    if not points:
        return []
    rows = fetch_rows(
        "select_localities",
        points=[point.ewkt for point in points],
        max_distance=scale_distance(MAX_NEIGHBOURHOOD_DISTANCE_M, at=points[0]),
    )
    return [Locality(*row) for row in rows]


def _find_street_and_house_number(point: Point) -> tuple[str, str]:
    # Both parts come from one row: at a corner, the nearest street is often not the address's.
    if address := _find_nearest(Address.objects.all(), point, MAX_ADDRESS_DISTANCE_M):
        return address.street, address.house_number
    street = _find_nearest(Street.objects.all(), point, MAX_STREET_DISTANCE_M)
    return (street.name if street else ""), ""


def _find_nearest(queryset: QuerySet[ModelT], point: Point, max_distance_m: float) -> ModelT | None:
    rows = queryset.filter(geometry__dwithin=(point, scale_distance(max_distance_m, at=point)))
    return rows.defer("geometry").order_by(GeometryDistance("geometry", point)).first()
