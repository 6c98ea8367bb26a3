"""The searchable places of an import, and their labels on the map."""

import json
from collections.abc import Iterable

from django.contrib.gis.db.models.functions import GeometryDistance
from django.contrib.gis.geos import GEOSGeometry, Point
from django.db.models import Exists, OuterRef

from murada.common.text import normalize_search_text
from murada.geo.importing.tags import NAME_KEYS
from murada.geo.models import City, MapFeature, Place, PlaceKind, Street
from murada.geo.projection import scale_distance
from murada.geo.selectors.addresses import find_municipality, find_neighbourhood
from murada.geo.sql import fetch_rows

PLACE_ZOOMS = {PlaceKind.CITY: 12, PlaceKind.NEIGHBOURHOOD: 14, PlaceKind.STREET: 16}
NEIGHBOURHOOD_LABEL_MIN_ZOOM = 12
MAX_DISTANCE_FROM_STREETS_M = 100


def build_search_fields(names: Iterable[str], context: str) -> dict[str, str]:
    """Return the search_* values of a Place. The first of names is the displayed one."""
    aliases = list(dict.fromkeys(normalize_search_text(name) for name in names))
    return {
        "search_name": aliases[0],
        "search_aliases": f"| {' | '.join(filter(None, aliases))} |",
        "search_context": f" {normalize_search_text(context)}",
    }


def import_places(city: City) -> None:
    """Create the places of city. Neighbourhoods precede streets, whose context names them."""
    _import_named_areas(city)
    if not Place.objects.filter(city=city, kind=PlaceKind.NEIGHBOURHOOD).exists():
        _import_neighbourhoods_from_world(city)
    if not Place.objects.filter(city=city, search_name=normalize_search_text(city.name)).exists():
        _build_place(city, PlaceKind.CITY, {"name": city.name}, _get_street_centre()).save()
    Place.objects.bulk_create(
        (
            _build_place(city, PlaceKind.STREET, json.loads(names), _parse_point(point), length_m)
            for names, length_m, point in fetch_rows("select_staged_streets")
        ),
        batch_size=1000,
    )


def _import_named_areas(city: City) -> None:
    for properties_json, min_zoom, point, boundary in fetch_rows("select_staged_places"):
        properties, location = json.loads(properties_json), _parse_point(point)
        kind = PlaceKind.CITY if properties["kind"] == "locality" else PlaceKind.NEIGHBOURHOOD
        place = _build_place(city, kind, properties, location)
        place.boundary = boundary and GEOSGeometry(boundary)
        place.save()
        _create_label(city, properties, location, min_zoom)


def _import_neighbourhoods_from_world(city: City) -> None:
    """GeoNames lists the districts of large cities, which stand in when the extract has none."""
    max_distance = scale_distance(MAX_DISTANCE_FROM_STREETS_M, at=city.bounds.centroid)
    nearby_streets = Street.objects.filter(
        city=city, geometry__dwithin=(OuterRef("location"), max_distance)
    )
    world_places = Place.objects.filter(
        Exists(nearby_streets), city=None, location__within=city.bounds
    )
    # The most populous one is the city itself.
    for district in world_places.order_by("-importance")[1:]:
        properties = {"kind": "neighbourhood", "name": district.name}
        _build_place(city, PlaceKind.NEIGHBOURHOOD, properties, district.location).save()
        _create_label(city, properties, district.location, NEIGHBOURHOOD_LABEL_MIN_ZOOM)


def _build_place(
    city: City, kind: PlaceKind, properties: dict[str, str], location: Point, importance: int = 0
) -> Place:
    context = _describe_context(city, kind, location)
    names = [properties[key] for key in NAME_KEYS if key in properties]
    return Place(
        city=city,
        kind=kind,
        name=properties["name"],
        context=context,
        country_code=_find_country_code(location) if kind == PlaceKind.CITY else "",
        importance=importance,
        zoom=PLACE_ZOOMS[kind],
        location=location,
        **build_search_fields(names, context),
    )


def _describe_context(city: City, kind: PlaceKind, location: Point) -> str:
    if kind == PlaceKind.CITY:
        return ""
    neighbourhood = find_neighbourhood(location) if kind == PlaceKind.STREET else ""
    return ", ".join(filter(None, (neighbourhood, find_municipality(location) or city.name)))


def _find_country_code(location: Point) -> str:
    world_places = Place.objects.filter(city=None).order_by(GeometryDistance("location", location))
    return world_places.values_list("country_code", flat=True).first() or ""


def _create_label(city: City, properties: dict[str, str], location: Point, min_zoom: int) -> None:
    MapFeature.objects.create(
        city=city, layer="places", min_zoom=min_zoom, properties=properties, geometry=location
    )


def _get_street_centre() -> Point:
    """The centre of the bounds can lie in the sea; the median of the streets cannot."""
    [(point,)] = fetch_rows("select_street_centre")
    return _parse_point(point)


def _parse_point(hex_ewkb: str) -> Point:
    point = GEOSGeometry(hex_ewkb)
    assert isinstance(point, Point)
    return point
