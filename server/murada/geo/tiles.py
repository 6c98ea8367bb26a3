"""Rendering of vector tiles, and the tile grid."""

import gzip
import math
from collections.abc import Iterator
from itertools import product

from django.contrib.gis.geos import Polygon

from murada.geo.projection import MERCATOR_RADIUS_M
from murada.geo.sql import fetch_rows

# MapLibre magnifies the tiles of a source's maximum zoom for every zoom beyond it.
WORLD_MAX_ZOOM = 8
CITY_MIN_ZOOM = 9
CITY_MAX_ZOOM = 15

# Increment when the importer's world data or render_tile.sql changes: clients cache by URL.
WORLD_TILES_VERSION = "1"

WORLD_WIDTH = 2 * math.pi * MERCATOR_RADIUS_M
# The buffer of render_tile.sql, as a fraction of a tile's width.
TILE_BUFFER = 64 / 4096

TileAddress = tuple[int, int, int]


def render_tile(z: int, x: int, y: int, *, is_world: bool) -> bytes | None:
    """Return the gzipped tile, or None when it holds no feature."""
    [(data,)] = fetch_rows("render_tile", z=z, x=x, y=y, is_world=is_world)
    return gzip.compress(data, compresslevel=6, mtime=0) if data else None


def list_city_tiles(bounds: Polygon) -> Iterator[TileAddress]:
    """Yield the (z, x, y) of every city tile that intersects bounds with its buffer."""
    west, south, east, north = bounds.extent
    for z in range(CITY_MIN_ZOOM, CITY_MAX_ZOOM + 1):
        yield from product([z], _list_indexes(west, east, z), _list_indexes(-north, -south, z))


def _list_indexes(start: float, end: float, z: int) -> range:
    tile_count = 1 << z
    first_index = math.floor((start / WORLD_WIDTH + 0.5) * tile_count - TILE_BUFFER)
    last_index = math.floor((end / WORLD_WIDTH + 0.5) * tile_count + TILE_BUFFER)
    return range(max(first_index, 0), min(last_index + 1, tile_count))
