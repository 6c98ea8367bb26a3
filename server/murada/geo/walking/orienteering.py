"""Picks and orders the stops that score most within a time: the orienteering problem.

Routing every pair of candidates is too slow, so the search starts from estimated distances,
routes the path that it chose, and repairs that path with the real distances.
"""

from dataclasses import dataclass
from itertools import count, pairwise

import numpy as np

from murada.common.geometry import Position
from murada.geo.walking.ordering import (
    Matrix,
    add_free_end,
    build_straight_matrix,
    measure_path,
    shorten_path,
)
from murada.geo.walking.planning import compute_walk
from murada.geo.walking.snapping import snap_positions
from murada.geo.walking.walk import WALKING_SPEED_M_PER_S, Walk, build_straight_walk

STOP_DURATION_S = 120
# The time at a stop, as the distance walked in that time.
STOP_COST_M = STOP_DURATION_S * WALKING_SPEED_M_PER_S
# The typical ratio of a street distance to the straight one.
DETOUR_FACTOR = 1.25
# A higher exponent prefers a few high scores to many near stops.
SCORE_EXPONENTS = (0.7, 1, 1.5, 2, 3)
REFILL_ROUND_COUNT = 6


@dataclass
class Problem:
    """A path starts at index 0 and ends at 0 again or at the matrix's free end."""

    distances: Matrix
    # 0 for the start and the free end.
    scores: Matrix
    budget_m: float
    max_stop_count: int

    def compute_slack_m(self, path: list[int]) -> float:
        return self.budget_m - measure_path(self.distances, path) - STOP_COST_M * (len(path) - 2)

    def fill_path(self, path: list[int], exponent: float = 1) -> list[int]:
        """Inserts the stop with the best score for its cost until no other fits."""
        while len(path) - 2 < self.max_stop_count:
            starts, ends = path[:-1], path[1:]
            steps = self.distances[starts, ends][:, None]
            detours = (self.distances[starts] + self.distances[ends] - steps).clip(0)
            costs = detours.min(axis=0) + STOP_COST_M
            ratios = self.scores**exponent / costs * (costs <= self.compute_slack_m(path))
            ratios[path] = 0
            if not ratios.any():
                break
            stop = int(ratios.argmax())
            index = int(detours[:, stop].argmin()) + 1
            path = shorten_path(self.distances, [*path[:index], stop, *path[index:]])
        return path

    def trim_path(self, path: list[int]) -> list[int]:
        """Removes the stop with the worst score for its cost until the path fits."""
        while self.compute_slack_m(path) < 0 and len(path) > 2:
            previous, stops, following = path[:-2], path[1:-1], path[2:]
            detours = self.distances[previous, stops] + self.distances[stops, following]
            costs = (detours - self.distances[previous, following]).clip(0) + STOP_COST_M
            index = int((self.scores[stops] / costs).argmin()) + 1
            path = path[:index] + path[index + 1 :]
        return path

    def record_legs(self, indexes: list[int], walk: Walk) -> None:
        for (start, end), leg in zip(pairwise(indexes), walk.legs, strict=True):
            self.distances[start, end] = self.distances[end, start] = leg.distance_m


def choose_stops(
    *,
    start: Position,
    candidates: list[Position],
    scores: list[float],
    duration_s: int,
    is_loop: bool,
    max_stop_count: int,
) -> tuple[list[int], Walk]:
    """Returns indexes of `candidates` in walking order, and the walk from `start` through them.

    The walk and STOP_DURATION_S for each stop never exceed `duration_s`. Scores are positive.
    """
    positions = [start, *candidates]
    detour_factor = DETOUR_FACTOR if snap_positions([start]) else 1
    problem = Problem(
        distances=add_free_end(build_straight_matrix(positions) * detour_factor),
        scores=np.array([0, *scores, 0], dtype=float),
        budget_m=duration_s * WALKING_SPEED_M_PER_S,
        max_stop_count=max_stop_count,
    )
    empty_path = [0, 0 if is_loop else len(positions)]
    paths = [problem.fill_path(empty_path, exponent) for exponent in SCORE_EXPONENTS]
    best_path = max(paths, key=lambda path: problem.scores[path].sum())
    path, walk = _fit_path(problem, positions, best_path)
    return [index - 1 for index in path[1:-1]], walk


def _fit_path(
    problem: Problem, positions: list[Position], path: list[int]
) -> tuple[list[int], Walk]:
    """Routes and repairs `path` until it stays the same. Late rounds only remove stops."""
    walk = Walk([])
    for round_index in count():
        indexes = [index for index in path if index < len(positions)]
        stops = [positions[index] for index in indexes]
        # After a timeout, another attempt would only add to the wait.
        walk = (
            build_straight_walk(stops, should_retry=True)
            if walk.should_retry
            else compute_walk(stops)
        )
        problem.record_legs(indexes, walk)
        repaired_path = problem.trim_path(path)
        if round_index < REFILL_ROUND_COUNT:
            repaired_path = problem.fill_path(repaired_path)
        if repaired_path == path:
            break
        path = repaired_path
    return path, walk
