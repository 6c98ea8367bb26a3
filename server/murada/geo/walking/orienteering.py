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
from murada.geo.walking.planning import compute_distances_m, compute_walk
from murada.geo.walking.walk import WALKING_SPEED_M_PER_S, Walk, build_straight_walk

STOP_DURATION_S = 120
# The time at a stop, as the distance walked in that time.
STOP_COST_M = STOP_DURATION_S * WALKING_SPEED_M_PER_S
# The typical ratio of a street distance to the straight one.
DETOUR_FACTOR = 1.25
# A higher exponent prefers a few high scores to many near stops, and 0 ignores the scores.
SCORE_EXPONENTS = (0.5, 1, 1.5, 2, 3)
# An attempt whose result is short is repeated with the real distances that it recorded.
EXPONENTS_BY_ATTEMPT = (SCORE_EXPONENTS, SCORE_EXPONENTS, (0,))
MIN_BUDGET_SHARE = 0.8
REFILL_ROUND_COUNT = 6


@dataclass
class OrienteeringProblem:
    """A path starts at index 0 and ends at 0 again or at the matrix's free end."""

    positions: list[Position]
    distances: Matrix
    # 0 for the start, the free end and unreachable stops.
    scores: Matrix
    budget_m: float
    stop_counts: range
    is_on_streets: bool = False

    def estimate_street_distances(self) -> None:
        """Keeps the straight distances when too few stops are reachable along the streets."""
        start, *candidates = self.positions
        from_start = np.array([0, *compute_distances_m(start, candidates)], dtype=float)
        is_reachable = ~np.isnan(from_start)
        self.is_on_streets = bool(is_reachable[1:].sum() >= self.stop_counts.start)
        if self.is_on_streets:
            self.scores[:-1] *= is_reachable
            # The triangle inequality reveals a river or a railway between two near stops.
            lower_bounds = np.abs(from_start[:, None] - from_start)
            estimates = np.fmax(self.distances[:-1, :-1] * DETOUR_FACTOR, lower_bounds)
            estimates[0] = estimates[:, 0] = np.nan_to_num(from_start)
            self.distances = add_free_end(estimates)

    def route_path(self, path: list[int]) -> Walk:
        """Returns the walk along `path`, and records the real distances of its legs."""
        indexes = [index for index in path if index < len(self.positions)]
        stops = [self.positions[index] for index in indexes]
        walk = compute_walk(stops) if self.is_on_streets else build_straight_walk(stops)
        # After a timeout, another attempt would only add to the wait.
        self.is_on_streets &= not walk.should_retry
        for (start, end), leg in zip(pairwise(indexes), walk.legs, strict=True):
            self.distances[start, end] = self.distances[end, start] = leg.distance_m
        return walk

    def rank_path(self, path: list[int]) -> tuple[bool, bool, float]:
        """A sort key: enough stops come first, then enough of the budget, then the score."""
        budget_share = 1 - self.compute_slack_m(path) / self.budget_m
        has_enough_stops = len(path) - 2 in self.stop_counts
        return has_enough_stops, budget_share >= MIN_BUDGET_SHARE, self.scores[path].sum()

    def compute_slack_m(self, path: list[int]) -> float:
        return self.budget_m - measure_path(self.distances, path) - STOP_COST_M * (len(path) - 2)

    def fill_path(self, path: list[int], exponent: float = 1) -> list[int]:
        """Inserts the stop with the best score for its cost until no other fits."""
        while len(path) - 2 < max(self.stop_counts):
            starts, ends = path[:-1], path[1:]
            steps = self.distances[starts, ends][:, None]
            detours = (self.distances[starts] + self.distances[ends] - steps).clip(0)
            costs = detours.min(axis=0) + STOP_COST_M
            can_insert = (self.scores > 0) & (costs <= self.compute_slack_m(path))
            ratios = self.scores**exponent / costs * can_insert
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


def choose_stops(
    *,
    start: Position,
    candidates: list[Position],
    scores: list[float],
    duration_s: int,
    is_loop: bool,
    stop_counts: range,
) -> tuple[list[int], Walk]:
    """Returns indexes of `candidates` in walking order, and the walk from `start` through them.

    The walk and STOP_DURATION_S for each stop never exceed `duration_s`. Scores are positive.
    The result has fewer stops than `stop_counts` allows only when no more fit.
    """
    positions = [start, *candidates]
    problem = OrienteeringProblem(
        positions=positions,
        distances=add_free_end(build_straight_matrix(positions)),
        scores=np.array([0, *scores, 0], dtype=float),
        budget_m=duration_s * WALKING_SPEED_M_PER_S,
        stop_counts=stop_counts,
    )
    problem.estimate_street_distances()
    empty_path = [0, 0 if is_loop else len(positions)]
    results = []
    for exponents in EXPONENTS_BY_ATTEMPT:
        paths = [problem.fill_path(empty_path, exponent) for exponent in exponents]
        path, walk = _fit_path(problem, max(paths, key=problem.rank_path))
        results.append((path, walk))
        if all(problem.rank_path(path)):
            break
    path, walk = max(results, key=lambda result: problem.rank_path(result[0]))
    return [index - 1 for index in path[1:-1]], walk


def _fit_path(problem: OrienteeringProblem, path: list[int]) -> tuple[list[int], Walk]:
    """Routes and repairs `path` until it stays the same. Late rounds only remove stops."""
    for round_index in count():
        walk = problem.route_path(path)
        repaired_path = problem.trim_path(path)
        if round_index < REFILL_ROUND_COUNT:
            repaired_path = problem.fill_path(repaired_path)
        if repaired_path == path:
            break
        path = repaired_path
    return path, walk
