"""Caches legs, so that a reorder or a new stop routes only the legs that changed."""

import hashlib
import logging
from collections.abc import Collection
from datetime import timedelta

from django.core.cache import cache
from redis import RedisError

from murada.geo.models import City
from murada.geo.walking.graph import Pair, find_legs
from murada.geo.walking.walk import Leg

logger = logging.getLogger(__name__)

LEG_LIFETIME_S = timedelta(days=1).total_seconds()


def get_legs(pairs: Collection[Pair]) -> dict[Pair, Leg]:
    """Returns the cached legs, and routes and caches the others. Raises as find_legs does."""
    # Every import creates a City row with a new id, so these ids identify the graph.
    graph_version = list(City.objects.order_by("id").values_list("id", flat=True))
    keys = {pair: _build_key(graph_version, pair) for pair in pairs}
    cached_legs = _read_cache(list(keys.values()))
    legs = {pair: Leg(*cached_legs[key]) for pair, key in keys.items() if key in cached_legs}
    if missing_pairs := [pair for pair in keys if pair not in legs]:
        new_legs = find_legs(missing_pairs)
        _write_cache({keys[pair]: tuple(leg) for pair, leg in new_legs.items()})
        legs |= new_legs
    return legs


def _build_key(graph_version: list[int], pair: Pair) -> str:
    return "leg:" + hashlib.sha256(repr((graph_version, pair)).encode()).hexdigest()


def _read_cache(keys: list[str]) -> dict[str, tuple[str, int]]:
    try:
        return cache.get_many(keys)
    except RedisError:
        logger.warning("Redis is unavailable; every leg is routed again.")
        return {}


def _write_cache(values: dict[str, tuple[object, ...]]) -> None:
    try:
        cache.set_many(values, LEG_LIFETIME_S)
    except RedisError:
        logger.warning("Redis is unavailable; %d legs are not cached.", len(values))
