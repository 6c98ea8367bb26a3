"""Joins stops to the walking graph, without changing its table."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

from murada.common.geometry import Position
from murada.geo.projection import project_point, scale_distance
from murada.geo.sql import fetch_rows

MAX_SNAP_DISTANCE_M = 200
# Stop nodes and segments are numbered from here, above every OpenStreetMap node id and edge id.
TEMPORARY_ID_OFFSET = 2**62


class Edge(NamedTuple):
    id: int
    source: int
    target: int
    length_m: float


class Snap(NamedTuple):
    """The point of `edge` that is nearest to a stop, as a fraction of the edge's length."""

    edge: Edge
    fraction: float


class Segment(NamedTuple):
    """The part of an edge between a stop and the next stop or junction."""

    source: int
    target: int
    edge_id: int
    start_fraction: float
    end_fraction: float
    length_m: float


def snap_positions(positions: Sequence[Position]) -> dict[Position, Snap]:
    """Omits the positions that are over MAX_SNAP_DISTANCE_M from every walkable way."""
    points = [project_point(lat=position.lat, lng=position.lng) for position in positions]
    rows = fetch_rows(
        "select_nearest_walk_edges",
        xs=[point.x for point in points],
        ys=[point.y for point in points],
        ranges=[scale_distance(MAX_SNAP_DISTANCE_M, at=point) for point in points],
    )
    return {positions[index]: Snap(Edge(*edge), fraction) for index, *edge, fraction in rows}


def split_edges(snaps_by_node: dict[int, Snap]) -> list[Segment]:
    """Cuts each snapped edge at its stops."""
    cuts_by_edge: dict[Edge, list[tuple[float, int]]] = defaultdict(list)
    for node, snap in snaps_by_node.items():
        cuts_by_edge[snap.edge].append((snap.fraction, node))
    return [
        Segment(source, target, edge.id, start, end, (end - start) * edge.length_m)
        for edge, cuts in cuts_by_edge.items()
        for (start, source), (end, target) in pairwise(
            [(0.0, edge.source), *sorted(cuts), (1.0, edge.target)]
        )
    ]
