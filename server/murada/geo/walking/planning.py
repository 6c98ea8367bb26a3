"""Walks along the streets, with straight segments as the fallback. No function here raises."""

import logging
from collections.abc import Sequence
from itertools import combinations, pairwise

import numpy as np
import polyline
from django.db import DatabaseError

from murada.common.geometry import Position, compute_haversine_m
from murada.geo.walking.graph import NoPathError, Pair, find_distances_m, find_reachable_distances_m
from murada.geo.walking.leg_cache import get_legs
from murada.geo.walking.ordering import Matrix, build_straight_matrix, find_best_order
from murada.geo.walking.walk import Leg, Walk, build_straight_walk

logger = logging.getLogger(__name__)

# Bounds the graph that one request loads.
MAX_STOP_SPREAD_M = 50_000


def compute_walk(positions: Sequence[Position]) -> Walk:
    """Returns the walk through `positions` in their order."""
    pairs = [(start, end) for start, end in pairwise(positions) if start != end]
    if not pairs or _is_too_spread(positions):
        return build_straight_walk(positions)
    try:
        legs = get_legs({_sort_pair(pair) for pair in pairs})
    except NoPathError:
        return build_straight_walk(positions)
    except DatabaseError as error:
        _log_failure(error)
        return build_straight_walk(positions, should_retry=True)
    return Walk([_select_leg(legs, pair) for pair in pairwise(positions)])


def compute_best_walk(positions: list[Position]) -> tuple[list[int], Walk]:
    """Returns the best order, as indexes of `positions`, and its walk. The first stop stays."""
    given_order, given_walk = list(range(len(positions))), compute_walk(positions)
    if given_walk.is_approximate:
        order = find_best_order(build_straight_matrix(positions))
        ordered_positions = [positions[index] for index in order]
        return order, build_straight_walk(ordered_positions, should_retry=given_walk.should_retry)
    order = find_best_order(_build_distance_matrix(positions))
    walk = compute_walk([positions[index] for index in order])
    is_shorter = not walk.is_approximate and walk.distance_m < given_walk.distance_m
    return (order, walk) if is_shorter else (given_order, given_walk)


def compute_distances_m(start: Position, ends: list[Position]) -> list[int | None]:
    """Returns the street distance to each end: None when it is unreachable or routing fails."""
    try:
        distances_m = find_reachable_distances_m(start, ends)
    except DatabaseError as error:
        _log_failure(error)
        distances_m = {}
    return [distances_m.get(end) for end in ends]


def _build_distance_matrix(positions: list[Position]) -> Matrix:
    try:
        distances = find_distances_m(list(combinations(sorted(set(positions)), 2)))
    except (DatabaseError, NoPathError) as error:
        _log_failure(error)
        return build_straight_matrix(positions)
    return np.array(
        [[distances.get(_sort_pair((start, end)), 0) for end in positions] for start in positions],
        dtype=float,
    )


def _is_too_spread(positions: Sequence[Position]) -> bool:
    return any(compute_haversine_m(positions[0], end) > MAX_STOP_SPREAD_M for end in positions)


def _sort_pair(pair: Pair) -> Pair:
    """The graph is undirected, so one leg serves both directions."""
    return min(pair), max(pair)


def _select_leg(legs: dict[Pair, Leg], pair: Pair) -> Leg:
    start, end = pair
    if start != end:
        return legs[pair] if start < end else legs[end, start].reverse()
    # Two stops at one position: the leg stays where a neighbouring leg meets the street.
    neighbour = next(other for other in legs if start in other)
    vertices = polyline.decode(legs[neighbour].geometry)
    vertex = vertices[0] if neighbour[0] == start else vertices[-1]
    return Leg(polyline.encode([vertex, vertex]), 0)


def _log_failure(error: Exception) -> None:
    # The error's text can quote the query, and with it the coordinates.
    logger.warning("Routing failed with %s.", type(error.__cause__ or error).__name__)
