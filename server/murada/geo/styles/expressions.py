"""Helpers for the expressions and layers of the MapLibre style specification."""

from typing import Any

Expression = list[Any]
Layer = dict[str, Any]
GeoJson = dict[str, Any]

CITY_SOURCE = "cities"
WORLD_SOURCE = "world"


def match_property(name: str, *values: str) -> Expression:
    return ["match", ["get", name], list(values), True, False]


def match_geometry(geometry_type: str) -> Expression:
    """MapLibre versions differ on whether geometry-type distinguishes multi-geometries."""
    return ["match", ["geometry-type"], [geometry_type, f"Multi{geometry_type}"], True, False]


def interpolate_zoom(values: dict[float, float], base: float = 1) -> Expression:
    stops = [number for stop in values.items() for number in stop]
    return ["interpolate", ["exponential", base], ["zoom"], *stops]


def build_layer(
    layer_id: str, layer_type: str, source_layer: str, source: str = CITY_SOURCE, **properties: Any
) -> Layer:
    return {
        "id": layer_id,
        "type": layer_type,
        "source": source,
        "source-layer": source_layer,
        **properties,
    }
