from itertools import pairwise
from unittest import mock

import polyline
import pytest
from django.db import connection
from hypothesis import given
from hypothesis import strategies as st
from redis import RedisError

from murada.common.geometry import Position, compute_haversine_m
from murada.geo.tests.grid import build_grid, get_grid_position, import_document, import_grid
from murada.geo.walking import graph, leg_cache
from murada.geo.walking.planning import compute_best_walk, compute_walk

pytestmark = pytest.mark.django_db

# Polyline coordinates have five decimals, so a vertex moves by up to 0.7 m.
ROUNDING_M = 1.5
junction_indexes = st.integers(0, 4)
offsets = st.integers(0, 40).map(lambda tenths: tenths / 10)
street_cells = st.tuples(junction_indexes, offsets) | st.tuples(offsets, junction_indexes)
stop_lists = st.lists(street_cells, min_size=2, max_size=8).map(
    lambda cells: list_cell_positions(*cells)
)


def list_cell_positions(*cells):
    return [Position(*get_grid_position(*cell)) for cell in cells]


def decode_line(geometry):
    return [Position(*vertex) for vertex in polyline.decode(geometry)]


def measure_line(geometry):
    return sum(compute_haversine_m(*segment) for segment in pairwise(decode_line(geometry)))


@pytest.fixture(autouse=True)
def grid(db):
    import_grid()


@pytest.fixture
def find_legs_spy():
    with mock.patch.object(leg_cache, "find_legs", wraps=graph.find_legs) as spy:
        yield spy


@given(stop_lists)
def test_line_length_agrees_with_distance(stops):
    walk = compute_walk(stops)

    assert measure_line(walk.geometry) == pytest.approx(
        walk.distance_m, rel=0.01, abs=ROUNDING_M * len(stops)
    )


@given(stop_lists)
def test_line_passes_the_stops_in_order(stops):
    lines = [decode_line(leg.geometry) for leg in compute_walk(stops).legs]

    for line, (start, end) in zip(lines, pairwise(stops), strict=True):
        assert compute_haversine_m(line[0], start) < ROUNDING_M
        assert compute_haversine_m(line[-1], end) < ROUNDING_M


@given(stop_lists)
def test_line_follows_the_streets(stops):
    for start, end in pairwise(compute_walk(stops).coordinates):
        assert min(abs(start[0] - end[0]), abs(start[1] - end[1])) < 0.00002


@given(stop_lists)
def test_best_order_is_never_longer_than_the_given_order(stops):
    order, walk = compute_best_walk(stops)

    assert sorted(order) == list(range(len(stops)))
    assert walk.distance_m <= compute_walk(stops).distance_m


def test_best_order_keeps_the_first_stop_and_removes_backtracking():
    order, walk = compute_best_walk(list_cell_positions((1, 0), (4, 0), (2, 0), (3, 0)))

    assert (order, walk.distance_m) == ([0, 2, 3, 1], 300)


def test_best_order_works_without_streets():
    order, walk = compute_best_walk([Position(10, 10), Position(10.02, 10), Position(10.01, 10)])

    assert (order, walk.is_approximate) == ([0, 2, 1], True)


def test_stops_on_one_edge_are_joined_without_a_spike_to_its_junction():
    assert compute_walk(list_cell_positions((0.7, 0.1), (0.3, -0.1))).distance_m == 40


def test_stops_that_snap_to_one_point_give_a_line_of_two_vertices():
    [leg] = compute_walk(list_cell_positions((-0.2, -0.1), (-0.1, -0.2))).legs

    assert (len(decode_line(leg.geometry)), leg.distance_m) == (2, 0)


def test_stop_over_200_m_from_a_way_gives_the_approximate_line():
    walk = compute_walk(list_cell_positions((0, 0), (0, -2.1)))

    assert (walk.is_approximate, walk.should_retry, walk.distance_m) == (True, False, 210)


def test_unreachable_leg_gives_the_approximate_line():
    document = build_grid()
    document.add_way(list_cell_positions((6, 0), (6, 25)), {"highway": "residential"})
    import_document(document)

    assert compute_walk(list_cell_positions((4, 0), (6, 0))).is_approximate


def test_detour_beyond_the_first_search_margin_is_found():
    document = build_grid()
    for corners in pairwise([(4, 4), (4, 15), (7, 15), (7, 0)]):
        document.add_way(list_cell_positions(*corners), {"highway": "residential"})
    import_document(document)

    assert compute_walk(list_cell_positions((4, 0), (7, 0))).distance_m == pytest.approx(
        3300, abs=2
    )


def test_shortcut_beyond_the_first_search_margin_beats_a_winding_way():
    document = build_grid()
    zigzag = [(4 + index / 4, -3 * (index % 2)) for index in range(13)]
    document.add_way(list_cell_positions(*zigzag), {"highway": "path"})
    for corners in pairwise([(4, 4), (4, 6), (7, 6), (7, 0)]):
        document.add_way(list_cell_positions(*corners), {"highway": "residential"})
    import_document(document)

    assert compute_walk(list_cell_positions((4, 0), (7, 0))).distance_m == pytest.approx(
        1500, abs=2
    )


def test_timeout_gives_the_approximate_line_and_asks_for_a_retry(monkeypatch):
    monkeypatch.setattr(graph, "STATEMENT_TIMEOUT_MS", 10)
    monkeypatch.setattr(
        graph,
        "fetch_rows",
        lambda *args, **kwargs: connection.cursor().execute("SELECT pg_sleep(5)"),
    )

    walk = compute_walk(list_cell_positions((0, 0), (3, 4)))

    assert (walk.is_approximate, walk.should_retry, walk.distance_m) == (True, True, 500)


def test_timeout_setting_does_not_outlast_the_routing():
    compute_walk(list_cell_positions((0, 0), (3, 4)))

    with connection.cursor() as cursor:
        cursor.execute("SHOW statement_timeout")
        assert cursor.fetchone() == ("0",)


def test_reorder_routes_only_the_new_legs(find_legs_spy):
    a, b, c, d = list_cell_positions((0, 0), (1, 1), (2, 2), (3, 3))
    compute_walk([a, b, c, d])

    compute_walk([a, b, d, c])

    find_legs_spy.assert_called_with([(b, d)])


def test_reimport_invalidates_the_cached_legs():
    stops = list_cell_positions((0, 0), (1, 1))
    compute_walk(stops)
    document = build_grid()
    document.add_way(stops, {"highway": "footway"})

    import_document(document)

    assert compute_walk(stops).distance_m == 141


def test_routing_works_while_redis_is_down():
    broken_cache = mock.Mock(
        **{f"{name}.side_effect": RedisError for name in ("get_many", "set_many")}
    )

    with mock.patch.object(leg_cache, "cache", broken_cache):
        assert compute_walk(list_cell_positions((0, 0), (1, 1))).distance_m == 200
