import hashlib
import json
from typing import Any

from django.contrib.gis.db.models.functions import AsGeoJSON, Transform

from murada.common.geometry import WGS84_SRID
from murada.geo.models import City, Tile
from murada.geo.tiles import render_tile


def get_city_tiles_version() -> str:
    """Return a value that changes whenever a city is imported or removed."""
    imports = list(City.objects.order_by("pk").values_list("pk", "imported_at"))
    return hashlib.sha256(repr(imports).encode()).hexdigest()[:12]


def list_city_bounds() -> list[dict[str, Any]]:
    """Return the GeoJSON polygon of each imported city."""
    cities = City.objects.order_by("pk").annotate(
        geojson=AsGeoJSON(Transform("bounds", WGS84_SRID), precision=6)
    )
    return [json.loads(geojson) for geojson in cities.values_list("geojson", flat=True)]


def get_city_tile(z: int, x: int, y: int) -> bytes | None:
    data = Tile.objects.filter(z=z, x=x, y=y).values_list("data", flat=True).first()
    return bytes(data) if data else None


def get_world_tile(z: int, x: int, y: int) -> bytes | None:
    """World tiles are many and cheap, so they are rendered on request."""
    return render_tile(z, x, y, is_world=True)
