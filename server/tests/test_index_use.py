"""Each read has an index that serves its filter or its order.

The tables are nearly empty, so the planner is told to avoid table scans, and for an order, sorts.
"""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from murada.accounts.tests.factories import UserFactory
from murada.murals.tests.factories import MuralFactory
from murada.search.tests.murals import insert_murals

POSITION = "lat=41.4&lng=2.2"
WORLD_PINS = "/murals/pins?bbox=-180,-85,180,85&zoom=0"


@pytest.fixture
def explain_request(user_client):
    """Returns a function that joins the plans of a request's queries."""

    def get_plans(path, body=None, disabled_nodes=("seqscan", "sort")):
        with CaptureQueriesContext(connection) as queries:
            response = user_client.post(path, body) if body else user_client.get(path)
        assert response.status_code == 200
        statements = [query["sql"] for query in queries if "SELECT" in query["sql"]]
        lines = []
        with connection.cursor() as cursor:
            for node in disabled_nodes:
                cursor.execute(f"SET LOCAL enable_{node} = off")
            for statement in statements:
                cursor.execute(f"EXPLAIN {statement}")
                lines += [line for (line,) in cursor.fetchall()]
        return "\n".join(lines)

    return get_plans


@pytest.fixture(autouse=True)
def analyze_murals(db):
    """Gives the planner statistics of its own, in which every filter below is selective."""
    users = UserFactory.create_batch(20)
    insert_murals(
        {"owner": owner, "lng": index, "artist_name": "Lluna"}
        for owner in users
        for index in range(25)
    )
    with connection.cursor() as cursor:
        cursor.execute("ANALYZE murals_mural")


@pytest.mark.parametrize(
    ("path", "index_name"),
    [
        ("/murals", "mural_newest"),
        ("/murals?sort=popular", "mural_popular"),
        (f"/murals?sort=nearest&{POSITION}", "mural_geography"),
        (f"/murals?sort=nearest&distance=5&{POSITION}", "mural_geography"),
        (f"/murals?sort=popular&distance=5&{POSITION}", "mural_ranked_location"),
        (f"/murals?sort=newest&distance=5&{POSITION}", "mural_ranked_location"),
        ("/styles", "mural_style_popular"),
        ("/routes", "route_newest"),
        ("/routes?sort=popular", "route_popular"),
        (f"/routes?sort=nearest&{POSITION}", "route_geography"),
        ("/users", "user_search_order"),
        ("/notifications", "notification_newest"),
        ("/feed", "mural_owner_newest"),
        ("/feed", "mural_artist_newest"),
        ("/feed", "route_owner_newest"),
    ],
)
def test_index_serves_order(explain_request, path, index_name):
    assert index_name in explain_request(path)


@pytest.mark.parametrize(
    ("path", "index_name"),
    [
        ("/murals?q=fox", "mural_search_vector"),
        ("/murals?q=fox&tab=artists", "mural_artist_words"),
        ("/murals?q=fox&tab=tags", "mural_tag_words"),
        ("/artist-names?q=fox", "mural_artist_words"),
        ("/murals?from=1990-01-01&to=1990-12-31", "mural_work_date"),
        (WORLD_PINS, "pin_cell_position"),
        (WORLD_PINS, "mural_owner_grid"),
    ],
)
def test_index_serves_filter(explain_request, path, index_name):
    assert index_name in explain_request(path, disabled_nodes=["seqscan", "indexscan"])


def test_nearest_search_without_a_match_nearby_sorts_its_matches(explain_request):
    insert_murals([{"lat": -60, "artist_name": "Sol"}])

    assert "Sort Key" in explain_request(f"/murals?sort=nearest&{POSITION}&artist_name=Sol")


def test_nearest_search_with_a_match_nearby_reads_in_index_order(explain_request):
    assert "Sort Key" not in explain_request(f"/murals?sort=nearest&{POSITION}&artist_name=Lluna")


def test_index_serves_most_engaging_walk_candidates(explain_request):
    plans = explain_request("/routes/generate", {"lat": 41.4, "lng": 2.2, "duration_s": 3600})

    assert "Order By: (((like_count" in plans


def test_visibility_of_a_detail_adds_no_hashed_subplan(explain_request):
    """The planner charges a hashed subplan to each probe of a join, and then scans the table."""
    assert "hashed SubPlan" not in explain_request(f"/murals/{MuralFactory().id}")
