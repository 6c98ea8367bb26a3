"""A walk through several positions, as legs with encoded polylines."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import chain, groupby, pairwise
from typing import NamedTuple

import polyline

from murada.common.geometry import Position, compute_haversine_m

WALKING_SPEED_M_PER_S = 1.3


def compute_duration_s(distance_m: float) -> int:
    return round(distance_m / WALKING_SPEED_M_PER_S)


class Leg(NamedTuple):
    geometry: str
    distance_m: int

    @property
    def duration_s(self) -> int:
        return compute_duration_s(self.distance_m)

    def reverse(self) -> "Leg":
        return Leg(polyline.encode(polyline.decode(self.geometry)[::-1]), self.distance_m)


@dataclass(frozen=True)
class Walk:
    legs: list[Leg]
    is_approximate: bool = False
    # True when routing timed out or failed, so that a later attempt may follow the streets.
    should_retry: bool = False

    @property
    def distance_m(self) -> int:
        return sum(leg.distance_m for leg in self.legs)

    @property
    def duration_s(self) -> int:
        return compute_duration_s(self.distance_m)

    @cached_property
    def coordinates(self) -> list[tuple[float, float]]:
        """The (lat, lng) vertices, without the duplicate where two legs meet."""
        vertices = chain.from_iterable(polyline.decode(leg.geometry) for leg in self.legs)
        distinct_vertices = [vertex for vertex, _ in groupby(vertices)]
        # A line needs two vertices, also when all its stops share one position.
        return distinct_vertices * 2 if len(distinct_vertices) == 1 else distinct_vertices

    @cached_property
    def geometry(self) -> str:
        return str(polyline.encode(self.coordinates)) if self.legs else ""


def build_straight_walk(positions: Sequence[Position], *, should_retry: bool = False) -> Walk:
    legs = [
        Leg(polyline.encode([start, end]), round(compute_haversine_m(start, end)))
        for start, end in pairwise(positions)
    ]
    return Walk(legs, is_approximate=len(set(positions)) > 1, should_retry=should_retry)
