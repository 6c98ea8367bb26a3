"""Shortens a path over a symmetric distance matrix. A path is a list of matrix indexes."""

import random

import numpy as np
from numpy.typing import NDArray

from murada.common.geometry import EARTH_RADIUS_M, Position

Matrix = NDArray[np.float64]

PERTURBATION_COUNT = 150
MIN_GAIN_M = 0.01


def build_straight_matrix(positions: list[Position]) -> Matrix:
    """Returns the chord lengths in metres, which equal the arcs at walking distances."""
    lats, lngs = np.radians(positions).T
    points = np.stack([np.cos(lats) * np.cos(lngs), np.cos(lats) * np.sin(lngs), np.sin(lats)], 1)
    return np.asarray(EARTH_RADIUS_M * np.linalg.norm(points[:, None] - points, axis=2))


def add_free_end(distances: Matrix) -> Matrix:
    """Appends an index at distance 0 from all others: a path that ends there ends anywhere."""
    return np.pad(distances, (0, 1))


def measure_path(distances: Matrix, path: list[int]) -> float:
    return float(distances[path[:-1], path[1:]].sum())


def shorten_path(distances: Matrix, path: list[int]) -> list[int]:
    """2-opt: reverses the section that saves most until none saves anything. Both ends stay."""
    indexes = np.array(path)
    is_section = np.triu(np.ones((len(path) - 1, len(path) - 1), dtype=bool), 2)
    while True:
        ordered = distances[indexes][:, indexes]
        steps = ordered.diagonal(1)
        gains = (steps[:, None] + steps - ordered[:-1, :-1] - ordered[1:, 1:]) * is_section
        first, last = divmod(int(gains.argmax()), len(steps))
        if gains[first, last] < MIN_GAIN_M:
            return list(indexes.tolist())
        indexes[first + 1 : last + 1] = indexes[last:first:-1]


def find_best_order(distances: Matrix) -> list[int]:
    """Returns a short order that starts at index 0 and is never longer than the given order.

    Iterated local search: it exchanges two adjacent sections to leave a 2-opt local minimum.
    The generator is seeded, so equal input gives an equal order.
    """
    distances = add_free_end(distances)
    generator = random.Random(0)
    best_path = shorten_path(distances, list(range(len(distances))))
    cut_indexes = range(1, len(best_path))
    for _ in range(PERTURBATION_COUNT if len(cut_indexes) >= 3 else 0):
        a, b, c = sorted(generator.sample(cut_indexes, 3))
        path = best_path[:a] + best_path[b:c] + best_path[a:b] + best_path[c:]
        path = shorten_path(distances, path)
        if measure_path(distances, path) < measure_path(distances, best_path) - MIN_GAIN_M:
            best_path = path
    return best_path[:-1]
