import json
from collections.abc import Callable, Iterator
from pathlib import Path

from django.contrib.gis.geos import GEOSGeometry, Polygon
from django.db import transaction

from murada.geo.importing.places import import_places
from murada.geo.importing.reader import OsmImportError, read_header_bounds, read_rows
from murada.geo.importing.walk_graph import build_walk_graph
from murada.geo.models import City, Tile
from murada.geo.sql import copy_rows, execute_sql, fetch_rows
from murada.geo.tiles import list_city_tiles, render_tile

ProgressCallback = Callable[[str], None]

STAGED_COLUMNS = ("role", "wgs84_geometry", "properties", "min_zoom", "node_ids")
ROW_PROGRESS_INTERVAL = 100_000
TILE_PROGRESS_INTERVAL = 200
# About 300 km by 300 km: a region. A larger box means a planet file or a stray node.
MAX_BOUNDS_AREA = 2e11


def _ignore_progress(message: str) -> None:
    """The default ProgressCallback."""


@transaction.atomic
def import_city(
    *, path: Path, name: str, report_progress: ProgressCallback = _ignore_progress
) -> City:
    """Import an OpenStreetMap file, replacing the city of that name.

    Raises OsmImportError, with nothing changed, when the file is unreadable or holds no street.
    """
    header_bounds = read_header_bounds(path)
    execute_sql("lock_imports")
    report_progress(f"Reading {path.name}")
    execute_sql("create_staging_table")
    copy_rows("staged_row", STAGED_COLUMNS, _serialize_rows(path, report_progress))
    bounds = _choose_bounds(path, header_bounds)

    previous_bounds = _delete_city_rows(name)
    city = City.objects.create(name=name, bounds=bounds)
    report_progress("Storing map features and addresses")
    for sql_name in ("insert_map_features", "insert_earth_and_sea", "insert_addresses_and_streets"):
        execute_sql(sql_name, city_id=city.pk)
    report_progress("Building the walking graph")
    build_walk_graph(city)
    execute_sql("analyze_tables")
    report_progress("Indexing streets and neighbourhoods")
    import_places(city)
    _refresh_tiles([bounds, *previous_bounds], report_progress)
    return city


@transaction.atomic
def remove_city(*, name: str) -> None:
    """Remove an imported city. Raises City.DoesNotExist for an unknown name."""
    execute_sql("lock_imports")
    previous_bounds = _delete_city_rows(name)
    if not previous_bounds:
        raise City.DoesNotExist(f"No imported city is named {name!r}.")
    _refresh_tiles(previous_bounds, _ignore_progress)


def _serialize_rows(path: Path, report_progress: ProgressCallback) -> Iterator[tuple[object, ...]]:
    for row_count, row in enumerate(read_rows(path), start=1):
        if row_count % ROW_PROGRESS_INTERVAL == 0:
            report_progress(f"  {row_count:,} features")
        properties = json.dumps(row.properties)
        yield row.role, f"SRID=4326;{row.wkt}", properties, row.min_zoom, row.node_ids


def _choose_bounds(path: Path, header_bounds: Polygon | None) -> Polygon:
    """Prefer the declared bounds: complete ways reach far beyond the area that a file covers."""
    [(street_extent,)] = fetch_rows("select_street_extent")
    if street_extent is None:
        raise OsmImportError(f"{path} holds no street: it needs highway ways and their nodes.")
    bounds = GEOSGeometry(street_extent)
    if header_bounds and header_bounds.intersection(bounds).area > 0:
        bounds = header_bounds.intersection(bounds)
    if bounds.area > MAX_BOUNDS_AREA:
        raise OsmImportError(
            f"{path} covers more than a region: cut a city out with osmium extract."
        )
    assert isinstance(bounds, Polygon)
    return bounds


def _delete_city_rows(name: str) -> list[Polygon]:
    """Delete the city of that name, if any, and return the bounds that it covered."""
    cities = City.objects.filter(name__iexact=name)
    previous_bounds = [city.bounds for city in cities]
    cities.delete()
    return previous_bounds


def _refresh_tiles(changed_bounds: list[Polygon], report_progress: ProgressCallback) -> None:
    """Render each affected tile again from every city, so that a shared tile keeps them all."""
    addresses = sorted({tile for bounds in changed_bounds for tile in list_city_tiles(bounds)})
    report_progress(f"Rendering {len(addresses):,} tiles")
    for tile_count, (z, x, y) in enumerate(addresses, start=1):
        Tile.objects.filter(z=z, x=x, y=y).delete()
        if data := render_tile(z, x, y, is_world=False):
            Tile.objects.create(z=z, x=x, y=y, data=data)
        if tile_count % TILE_PROGRESS_INTERVAL == 0:
            report_progress(f"  {tile_count:,} tiles")
