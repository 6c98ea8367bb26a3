"""The searchable places of an import, and their labels on the map."""

import json
from collections.abc import Iterable
from typing import NamedTuple, cast

from django.contrib.gis.db.models.functions import GeometryDistance
from django.contrib.gis.geos import GEOSGeometry, Point

from murada.common.text import normalize_search_text
from murada.geo.importing.tags import NAME_KEYS
from murada.geo.models import City, MapFeature, Place, PlaceKind
from murada.geo.selectors.addresses import list_localities
from murada.geo.sql import fetch_rows

PLACE_ZOOMS = {PlaceKind.CITY: 12, PlaceKind.NEIGHBOURHOOD: 14, PlaceKind.STREET: 16}


class StagedPlace(NamedTuple):
    """A place with a label_min_zoom also gets a label, with these properties."""

    properties: dict[str, str]
    location: Point
    label_min_zoom: int | None = None
    boundary: GEOSGeometry | None = None
    importance: int = 0


def build_search_fields(names: Iterable[str], context: str) -> dict[str, str]:
    """Return the search_* values of a Place. The first of names is the displayed one."""
    aliases = list(dict.fromkeys(normalize_search_text(name) for name in names))
    return {
        "search_name": aliases[0],
        "search_aliases": f"| {' | '.join(filter(None, aliases))} |",
        "search_context": f" {normalize_search_text(context)}",
    }


def import_places(city: City) -> None:
    """Create the places of city from the largest kind down, since a context names larger ones."""
    areas = _list_staged_areas()
    towns = [area for area in areas if area.properties["kind"] == "locality"]
    neighbourhoods = [area for area in areas if area.properties["kind"] != "locality"]
    town_names = {normalize_search_text(town.properties["name"]) for town in towns}
    if normalize_search_text(city.name) not in town_names:
        # The centre of the bounds can lie in the sea; the median of the streets cannot.
        [(centre,)] = fetch_rows("select_street_centre")
        towns.append(StagedPlace({"name": city.name}, _parse_point(centre)))
    _create_places(city, PlaceKind.CITY, towns)
    _create_places(city, PlaceKind.NEIGHBOURHOOD, neighbourhoods)
    _create_places(city, PlaceKind.STREET, _list_staged_streets())


def _list_staged_areas() -> list[StagedPlace]:
    return [
        StagedPlace(
            json.loads(properties), _parse_point(point), min_zoom, outline and GEOSGeometry(outline)
        )
        for properties, min_zoom, point, outline in fetch_rows("select_staged_places")
    ]


def _list_staged_streets() -> list[StagedPlace]:
    return [
        StagedPlace(json.loads(names), _parse_point(point), importance=length_m)
        for names, length_m, point in fetch_rows("select_staged_streets")
    ]


def _create_places(city: City, kind: PlaceKind, staged_places: list[StagedPlace]) -> None:
    contexts = _list_contexts(city, kind, [staged.location for staged in staged_places])
    Place.objects.bulk_create(
        _build_place(city, kind, staged, context)
        for staged, context in zip(staged_places, contexts, strict=True)
    )
    MapFeature.objects.bulk_create(
        MapFeature(
            city=city,
            layer="places",
            min_zoom=staged.label_min_zoom,
            properties=staged.properties,
            geometry=staged.location,
        )
        for staged in staged_places
        if staged.label_min_zoom is not None
    )


def _list_contexts(city: City, kind: PlaceKind, locations: list[Point]) -> list[str]:
    """A city's context is its country, which search names in the user's language."""
    if kind == PlaceKind.CITY:
        return [""] * len(locations)
    contexts = []
    for neighbourhood, municipality in list_localities(locations):
        town = municipality or city.name
        has_neighbourhood = kind == PlaceKind.STREET and neighbourhood
        contexts.append(f"{neighbourhood}, {town}" if has_neighbourhood else town)
    return contexts


def _build_place(city: City, kind: PlaceKind, staged: StagedPlace, context: str) -> Place:
    names = [staged.properties[key] for key in NAME_KEYS if key in staged.properties]
    return Place(
        city=city,
        kind=kind,
        name=names[0],
        context=context,
        country_code=_find_country_code(staged.location) if kind == PlaceKind.CITY else "",
        importance=staged.importance,
        zoom=PLACE_ZOOMS[kind],
        location=staged.location,
        boundary=staged.boundary,
        **build_search_fields(names, context),
    )


def _find_country_code(location: Point) -> str:
    world_places = Place.objects.filter(city=None).order_by(GeometryDistance("location", location))
    return world_places.values_list("country_code", flat=True).first() or ""


def _parse_point(hex_ewkb: str) -> Point:
    return cast("Point", GEOSGeometry(hex_ewkb))
