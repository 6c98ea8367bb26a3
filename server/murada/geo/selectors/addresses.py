from dataclasses import dataclass
from typing import TypeVar

from django.contrib.gis.db.models.functions import Area, GeometryDistance
from django.contrib.gis.geos import Point
from django.db.models import Model, QuerySet

from murada.geo.models import Address, City, Place, PlaceKind, Street
from murada.geo.projection import project_point, scale_distance

MAX_ADDRESS_DISTANCE_M = 50
MAX_STREET_DISTANCE_M = 300
MAX_NEIGHBOURHOOD_DISTANCE_M = 1200

ModelT = TypeVar("ModelT", bound=Model)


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
    street, house_number = _find_street_and_house_number(point)
    return GeocodedAddress(
        street=street,
        house_number=house_number,
        neighbourhood=find_neighbourhood(point),
        city=find_municipality(point) or city.name,
    )


def find_neighbourhood(point: Point) -> str:
    """Name the smallest neighbourhood that contains point, or the nearest without a boundary."""
    neighbourhoods = Place.objects.filter(kind=PlaceKind.NEIGHBOURHOOD)
    place = _find_containing(neighbourhoods, point) or _find_nearest(
        neighbourhoods.filter(boundary=None), "location", point, MAX_NEIGHBOURHOOD_DISTANCE_M
    )
    return place.name if place else ""


def find_municipality(point: Point) -> str:
    place = _find_containing(Place.objects.filter(kind=PlaceKind.CITY), point)
    return place.name if place else ""


def _find_street_and_house_number(point: Point) -> tuple[str, str]:
    # Both parts come from one row: at a corner, the nearest street is often not the address's.
    if address := _find_nearest(Address.objects.all(), "geometry", point, MAX_ADDRESS_DISTANCE_M):
        return address.street, address.house_number
    street = _find_nearest(Street.objects.all(), "geometry", point, MAX_STREET_DISTANCE_M)
    return (street.name if street else ""), ""


def _find_containing(places: QuerySet[Place], point: Point) -> Place | None:
    containing_places = places.filter(boundary__intersects=point)
    return containing_places.only("name").order_by(Area("boundary")).first()


def _find_nearest(
    queryset: QuerySet[ModelT], field_name: str, point: Point, max_distance_m: float
) -> ModelT | None:
    within_range = {f"{field_name}__dwithin": (point, scale_distance(max_distance_m, at=point))}
    return queryset.filter(**within_range).order_by(GeometryDistance(field_name, point)).first()
