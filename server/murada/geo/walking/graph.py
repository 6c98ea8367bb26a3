"""Shortest paths between stops, from pgRouting."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from itertools import chain
from typing import Any

from django.db import transaction

from murada.common.geometry import Position, compute_haversine_m
from murada.geo.projection import project_point, scale_distance
from murada.geo.sql import execute_sql, fetch_rows, render_sql
from murada.geo.walking.snapping import TEMPORARY_ID_OFFSET, snap_positions, split_edges
from murada.geo.walking.walk import Leg

Pair = tuple[Position, Position]

STATEMENT_TIMEOUT_MS = 5000
# pgRouting builds its graph anew for each query, so it gets only the edges around the stops.
# The wider margin serves a detour to a distant bridge.
SEARCH_MARGINS_M = (400, 3000)
# A path this much longer than the straight line may have a shortcut outside the first margin.
MAX_TRUSTED_DETOUR_M = 1500


class NoPathError(Exception):
    """A stop is too far from every walkable way, or no way joins two stops."""


def find_legs(pairs: Collection[Pair]) -> dict[Pair, Leg]:
    """Raises NoPathError, or DatabaseError on a timeout or failure."""
    rows = _find_paths("select_walk_legs", pairs)
    return {pair: Leg(geometry, round(length_m)) for pair, (geometry, length_m) in rows.items()}


def find_distances_m(pairs: Collection[Pair]) -> dict[Pair, int]:
    """Like find_legs, without the cost of the geometries."""
    rows = _find_paths("select_walk_distances", pairs)
    return {pair: round(length_m) for pair, (length_m,) in rows.items()}


def find_reachable_distances_m(start: Position, ends: list[Position]) -> dict[Position, int]:
    """Omits the ends that no way joins to `start`. Raises DatabaseError on a timeout or failure."""
    with _limit_statement_time():
        snaps = snap_positions([start, *ends])
        pairs = [(start, end) for end in snaps if start in snaps and end != start]
        rows = _query_paths("select_walk_distances", pairs, SEARCH_MARGINS_M[0]) if pairs else {}
    distances_m = {end: round(length_m) for (_, end), (length_m,) in rows.items()}
    return {start: 0, **distances_m} if start in snaps else {}


def _find_paths(sql_name: str, pairs: Collection[Pair]) -> dict[Pair, list[Any]]:
    rows: dict[Pair, list[Any]] = {}
    with _limit_statement_time():
        for margin_m in SEARCH_MARGINS_M:
            if open_pairs := [pair for pair in pairs if not _is_settled(pair, rows.get(pair))]:
                rows |= _query_paths(sql_name, open_pairs, margin_m)
    if len(rows) < len(pairs):
        raise NoPathError(f"{len(pairs) - len(rows)} of {len(pairs)} pairs are unreachable.")
    return rows


def _is_settled(pair: Pair, row: list[Any] | None) -> bool:
    """The last column of `row` is the path's length in metres."""
    return row is not None and row[-1] <= compute_haversine_m(*pair) + MAX_TRUSTED_DETOUR_M


@contextmanager
def _limit_statement_time() -> Iterator[None]:
    """Rolls back on exit, so that neither the timeout nor an error affects an outer transaction."""
    with transaction.atomic():
        execute_sql("set_statement_timeout", timeout_ms=STATEMENT_TIMEOUT_MS)
        yield
        transaction.set_rollback(True)


def _query_paths(sql_name: str, pairs: list[Pair], margin_m: float) -> dict[Pair, list[Any]]:
    positions = list(dict.fromkeys(chain.from_iterable(pairs)))
    nodes = {position: TEMPORARY_ID_OFFSET + index for index, position in enumerate(positions)}
    segments = _build_segment_columns(nodes)
    rows = fetch_rows(
        sql_name,
        graph_sql=render_sql("select_walk_graph", **_compute_box(positions, margin_m), **segments),
        pairs_sql=render_sql(
            "select_walk_pairs",
            sources=[nodes[start] for start, _ in pairs],
            targets=[nodes[end] for _, end in pairs],
        ),
        **segments,
    )
    positions_by_node = {node: position for position, node in nodes.items()}
    return {(positions_by_node[start], positions_by_node[end]): row for start, end, *row in rows}


def _build_segment_columns(nodes: dict[Position, int]) -> dict[str, list[Any]]:
    snaps = snap_positions(list(nodes))
    if len(snaps) < len(nodes):
        raise NoPathError(f"{len(nodes) - len(snaps)} stops are too far from a walkable way.")
    segments = split_edges({node: snaps[position] for position, node in nodes.items()})
    return {
        "ids": [TEMPORARY_ID_OFFSET + index for index in range(len(segments))],
        "sources": [segment.source for segment in segments],
        "targets": [segment.target for segment in segments],
        "edge_ids": [segment.edge_id for segment in segments],
        "start_fractions": [segment.start_fraction for segment in segments],
        "end_fractions": [segment.end_fraction for segment in segments],
        "lengths_m": [segment.length_m for segment in segments],
    }


def _compute_box(positions: list[Position], margin_m: float) -> dict[str, float]:
    lats, lngs = zip(*positions, strict=True)
    south_west = project_point(lat=min(lats), lng=min(lngs))
    north_east = project_point(lat=max(lats), lng=max(lngs))
    margin = scale_distance(margin_m, at=north_east)
    return {
        "west": south_west.x - margin,
        "south": south_west.y - margin,
        "east": north_east.x + margin,
        "north": north_east.y + margin,
    }
