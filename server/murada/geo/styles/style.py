from typing import Any

from murada.geo.styles import labels, shapes
from murada.geo.styles.expressions import CITY_SOURCE, WORLD_SOURCE, GeoJson
from murada.geo.styles.palettes import PALETTES
from murada.geo.tiles import CITY_MAX_ZOOM, CITY_MIN_ZOOM, WORLD_MAX_ZOOM, WORLD_TILES_VERSION

TILE_TEMPLATE = "{z}/{x}/{y}.mvt"


def build_style(
    *, theme: str, language: str, base_url: str, city_tiles_version: str, city_bounds: list[GeoJson]
) -> dict[str, Any]:
    """Return a MapLibre style whose tile and glyph URLs start with base_url."""
    palette = PALETTES[theme]
    return {
        "version": 8,
        "name": f"Murada {theme}",
        "glyphs": f"{base_url}/glyphs/{{fontstack}}/{{range}}.pbf",
        "sources": {
            WORLD_SOURCE: {
                "type": "vector",
                "tiles": [f"{base_url}/tiles/world/{WORLD_TILES_VERSION}/{TILE_TEMPLATE}"],
                "maxzoom": WORLD_MAX_ZOOM,
                "attribution": "GeoNames, GSHHG",
            },
            CITY_SOURCE: {
                "type": "vector",
                "tiles": [f"{base_url}/tiles/cities/{city_tiles_version}/{TILE_TEMPLATE}"],
                "minzoom": CITY_MIN_ZOOM,
                "maxzoom": CITY_MAX_ZOOM,
                "attribution": "© OpenStreetMap contributors",
            },
        },
        "layers": [
            *shapes.build_world_layers(palette),
            *shapes.build_area_layers(palette),
            *shapes.build_road_layers(palette),
            *labels.build_labels(palette, language, city_bounds),
            labels.build_marker_font_layer(),
        ],
    }
