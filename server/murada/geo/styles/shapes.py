"""The fill and line layers, from the bottom up."""

from typing import Any

from murada.geo.styles.expressions import (
    WORLD_SOURCE,
    Expression,
    Layer,
    build_layer,
    interpolate_zoom,
    match_geometry,
    match_property,
)
from murada.geo.styles.palettes import Palette

GREEN_KINDS = (
    *("allotments", "cemetery", "forest", "garden", "golf_course", "grass", "grassland"),
    *("meadow", "park", "pitch", "playground", "recreation_ground", "scrub", "wood"),
)
IS_SEA = match_property("kind", "ocean")


def build_world_layers(palette: Palette) -> list[Layer]:
    """The background shows while tiles load or are missing, so it has the colour of land."""
    border_paint = {"line-color": palette.border, "line-width": interpolate_zoom({2: 0.5, 8: 1.2})}
    return [
        {"id": "background", "type": "background", "paint": {"background-color": palette.land}},
        _build_fill("world-sea", "water", palette.water, source=WORLD_SOURCE, filter=IS_SEA),
        _build_fill("world-earth", "earth", palette.land, source=WORLD_SOURCE),
        _build_fill(
            "world-lakes", "water", palette.water, source=WORLD_SOURCE, filter=["!", IS_SEA]
        ),
        build_layer("world-borders", "line", "boundaries", WORLD_SOURCE, paint=border_paint),
    ]


def build_area_layers(palette: Palette) -> list[Layer]:
    """The opaque earth and water of an imported city replace the world's coarse coastline."""
    waterway_paint = {
        "line-color": palette.water,
        "line-width": interpolate_zoom({10: 0.6, 18: 6}, base=1.4),
    }
    building_paint = {
        "fill-color": palette.building,
        "fill-opacity": interpolate_zoom({13: 0.85, 14: 1}),
    }
    is_inland_water = ["all", match_geometry("Polygon"), ["!", IS_SEA]]
    return [
        _build_fill("earth", "earth", palette.land),
        _build_fill("coast", "water", palette.water, filter=IS_SEA),
        _build_fill(
            "sand", "landuse", palette.sand, filter=match_property("kind", "beach", "sand")
        ),
        _build_fill("parks", "landuse", palette.park, filter=match_property("kind", *GREEN_KINDS)),
        _build_fill("water", "water", palette.water, filter=is_inland_water),
        build_layer(
            "waterways", "line", "water", filter=match_geometry("LineString"), paint=waterway_paint
        ),
        build_layer("buildings", "fill", "buildings", paint=building_paint),
    ]


def build_road_layers(palette: Palette) -> list[Layer]:
    is_pedestrian = match_property("kind_detail", "pedestrian")
    is_service = match_property("kind_detail", "service")
    is_path = ["all", match_property("kind", "path"), ["!", is_pedestrian]]
    is_minor = [
        "any",
        is_pedestrian,
        ["all", match_property("kind", "minor_road"), ["!", is_service]],
    ]
    is_tertiary = match_property("kind_detail", "tertiary", "tertiary_link")
    is_major = ["all", match_property("kind", "major_road", "highway"), ["!", is_tertiary]]
    return [
        _build_road("paths", is_path, palette.path, {14: 0.3, 16: 0.8, 19: 3}),
        _build_road("service-roads", is_service, palette.minor_street, {14: 0.5, 16: 1.6, 19: 9}),
        _build_road("railways", match_property("kind", "rail"), palette.rail, {12: 0.5, 19: 2}),
        _build_road("minor-streets", is_minor, palette.minor_street, {12: 0.7, 15: 3, 19: 26}),
        _build_road(
            "tertiary-streets", is_tertiary, palette.minor_street, {11: 0.9, 15: 4, 19: 32}
        ),
        _build_road("major-streets", is_major, palette.major_street, {9: 0.7, 15: 4.8, 19: 36}),
    ]


def _build_fill(layer_id: str, source_layer: str, colour: str, **properties: Any) -> Layer:
    return build_layer(layer_id, "fill", source_layer, paint={"fill-color": colour}, **properties)


def _build_road(
    layer_id: str, condition: Expression, colour: str, widths: dict[float, float]
) -> Layer:
    return build_layer(
        layer_id,
        "line",
        "roads",
        filter=condition,
        layout={"line-cap": "round", "line-join": "round"},
        paint={"line-color": colour, "line-width": interpolate_zoom(widths, base=1.6)},
    )
