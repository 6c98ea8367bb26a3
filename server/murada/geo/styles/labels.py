"""The text layers. Where labels collide, MapLibre keeps the one of the later layer."""

from typing import Any

from murada.geo.styles.expressions import (
    CITY_SOURCE,
    WORLD_SOURCE,
    Expression,
    GeoJson,
    Layer,
    build_layer,
    interpolate_zoom,
    match_property,
)
from murada.geo.styles.palettes import Palette

REGULAR_FONT = ["Hanken Grotesk Regular"]
SEMIBOLD_FONT = ["Hanken Grotesk SemiBold"]
MARKER_FONT = ["Archivo ExtraBold"]
# From this zoom, an imported city's own labels replace those of the world layer.
CITY_LABELS_MIN_ZOOM = 12


def build_labels(palette: Palette, language: str, city_bounds: list[GeoJson]) -> list[Layer]:
    is_major = match_property("kind", "major_road", "highway")
    is_minor = [
        "any",
        match_property("kind", "minor_road"),
        match_property("kind_detail", "pedestrian"),
    ]
    return [
        _build_streets("path-names", match_property("kind", "path"), 17, palette, language),
        _build_streets("minor-street-names", is_minor, 14.5, palette, language),
        _build_streets("major-street-names", is_major, 14, palette, language),
        _build_neighbourhoods(palette, language),
        _build_localities("towns", CITY_SOURCE, palette, language)
        | {"minzoom": CITY_LABELS_MIN_ZOOM, "maxzoom": 14},
        _build_localities("world-cities", WORLD_SOURCE, palette, language)
        | {"filter": _filter_world_cities(city_bounds)},
    ]


def build_marker_font_layer() -> Layer:
    """Draws nothing: an offline pack holds only the fonts that the style's own layers name."""
    layout = {"text-field": "0", "text-font": MARKER_FONT}
    return build_layer("marker-font", "symbol", "places", filter=["literal", False], layout=layout)


def _filter_world_cities(city_bounds: list[GeoJson]) -> Expression:
    is_inside_city = [["within", polygon] for polygon in city_bounds]
    return ["any", ["<", ["zoom"], CITY_LABELS_MIN_ZOOM], ["!", ["any", False, *is_inside_city]]]


def _build_streets(
    layer_id: str, condition: Expression, min_zoom: float, palette: Palette, language: str
) -> Layer:
    is_sidewalk = match_property("kind_detail", "sidewalk", "crossing", "cycleway")
    layout = {
        "symbol-placement": "line",
        "symbol-spacing": interpolate_zoom({15: 240, 16: 150}),
        "text-field": _select_name(language),
        "text-font": REGULAR_FONT,
        "text-size": interpolate_zoom({14: 10, 16: 11.5, 19: 14}),
        "text-max-angle": 30,
        "text-padding": 8,
    }
    return build_layer(
        layer_id,
        "symbol",
        "roads",
        minzoom=min_zoom,
        filter=["all", condition, ["!", is_sidewalk]],
        layout=layout,
        paint=_build_text_paint(palette.street_label, palette),
    )


def _build_neighbourhoods(palette: Palette, language: str) -> Layer:
    layout = {
        "text-field": _select_name(language),
        "text-font": SEMIBOLD_FONT,
        "text-size": interpolate_zoom({12: 9, 15: 11.5}),
        "text-transform": "uppercase",
        "text-letter-spacing": 0.1,
        "text-max-width": 9,
        "text-padding": 16,
    }
    return build_layer(
        "neighbourhoods",
        "symbol",
        "places",
        minzoom=CITY_LABELS_MIN_ZOOM,
        maxzoom=15,
        filter=match_property("kind", "macrohood", "neighbourhood"),
        layout=layout,
        paint=_build_text_paint(palette.street_label, palette),
    )


def _build_localities(layer_id: str, source: str, palette: Palette, language: str) -> Layer:
    population = ["coalesce", ["get", "population"], 0]
    layout = {
        "symbol-sort-key": ["*", -1, population],
        "text-field": _select_name(language),
        "text-font": SEMIBOLD_FONT,
        "text-size": [
            *("interpolate", ["linear"], ["zoom"]),
            *(2, 10),
            *(10, ["step", population, 12, 300_000, 14, 1_000_000, 17]),
        ],
        "text-max-width": 8,
        "text-padding": 14,
    }
    return build_layer(
        layer_id,
        "symbol",
        "places",
        source,
        filter=match_property("kind", "locality"),
        layout=layout,
        paint=_build_text_paint(palette.place_label, palette),
    )


def _select_name(language: str) -> Expression:
    return ["coalesce", ["get", f"name:{language}"], ["get", "name"], ""]


def _build_text_paint(colour: str, palette: Palette) -> dict[str, Any]:
    return {"text-color": colour, "text-halo-color": palette.land, "text-halo-width": 1.3}
