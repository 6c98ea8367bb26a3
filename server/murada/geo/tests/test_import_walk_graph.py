import pytest

from murada.geo.importing.walk_graph import is_walkable
from murada.geo.models import WalkEdge
from murada.geo.tests.grid import build_grid, get_grid_position, import_document, import_grid

GRID_EDGE_COUNT = 40


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"highway": "residential", "oneway": "yes"}, True),
        ({"highway": "steps"}, True),
        ({"highway": "service", "access": "private", "foot": "yes"}, True),
        ({"highway": "service", "access": "private"}, False),
        ({"highway": "primary", "foot": "no"}, False),
        ({"highway": "motorway"}, False),
        ({"highway": "trunk", "motorroad": "yes"}, False),
        ({"highway": "construction", "foot": "yes"}, False),
        ({"highway": "pedestrian", "area": "yes"}, False),
        ({"highway": "service", "tunnel": "yes"}, False),
        ({"highway": "service", "tunnel": "building_passage"}, True),
        ({"highway": "service", "tunnel": "yes", "foot": "yes"}, True),
        ({"railway": "rail"}, False),
    ],
)
def test_access_rules(tags, expected):
    assert is_walkable(tags) is expected


@pytest.mark.django_db
def test_ways_are_split_at_junctions_into_edges_with_their_length():
    import_grid()

    lengths = list(WalkEdge.objects.values_list("length_m", flat=True))

    assert lengths == pytest.approx([100] * GRID_EDGE_COUNT, abs=0.2)


@pytest.mark.django_db
def test_bend_that_is_no_junction_stays_inside_its_edge():
    document = build_grid()
    path = [get_grid_position(*point) for point in [(0, 0), (0.3, 0.6), (1, 1)]]
    document.add_way(path, {"highway": "footway"})

    import_document(document)

    assert len(WalkEdge.objects.latest("length_m").geometry) == 3


@pytest.mark.django_db
def test_small_disconnected_component_is_dropped():
    document = build_grid()
    courtyard_path = [get_grid_position(0.3, 0.5), get_grid_position(0.7, 0.5)]
    document.add_way(courtyard_path, {"highway": "footway"})

    import_document(document)

    assert WalkEdge.objects.count() == GRID_EDGE_COUNT
