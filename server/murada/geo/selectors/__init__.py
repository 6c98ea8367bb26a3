from murada.geo.selectors.addresses import GeocodedAddress, reverse_geocode
from murada.geo.selectors.places import search_places
from murada.geo.selectors.tiles import (
    get_city_tile,
    get_city_tiles_version,
    get_world_tile,
    list_city_bounds,
)

__all__ = [
    "GeocodedAddress",
    "get_city_tile",
    "get_city_tiles_version",
    "get_world_tile",
    "list_city_bounds",
    "reverse_geocode",
    "search_places",
]
