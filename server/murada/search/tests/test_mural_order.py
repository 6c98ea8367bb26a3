from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest
from hypothesis import given
from hypothesis import strategies as st

from murada.common.geometry import Position, compute_haversine_m
from murada.search.selectors.murals import NEARBY_SAMPLE_SIZE
from murada.search.tests.murals import insert_murals, roll_back_example

pytestmark = pytest.mark.django_db

NOW = datetime(2026, 6, 1, tzinfo=UTC)
positions = st.builds(Position, st.floats(-89, 89), st.floats(-180, 180)).map(
    lambda position: Position(round(position.lat, 6), round(position.lng, 6))
)
engagement_rows = st.fixed_dictionaries(
    {
        "like_count": st.integers(0, 30),
        "save_count": st.integers(0, 30),
        "comment_count": st.integers(0, 30),
        "published_at": st.integers(0, 24 * 900).map(lambda hours: NOW - timedelta(hours=hours)),
    }
)
tied_rows = st.fixed_dictionaries(
    {
        "like_count": st.integers(0, 1),
        "lat": st.sampled_from([41.4, 41.41]),
        "published_at": st.sampled_from([NOW, NOW - timedelta(days=10)]),
    }
)


def compute_popularity(mural):
    age_days = (NOW - mural.published_at) / timedelta(days=1)
    return mural.like_count + 2 * mural.save_count + mural.comment_count - age_days * 0.1


def list_ids_of_all_pages(client, parameters):
    page = client.get("/murals", parameters).json()
    ids = [row["id"] for row in page["results"]]
    if page["next_cursor"] is None:
        return ids
    return ids + list_ids_of_all_pages(client, {**parameters, "cursor": page["next_cursor"]})


@given(rows=st.lists(engagement_rows, min_size=2, max_size=12))
def test_popular_order_follows_the_popularity_formula(guest_client, rows):
    with roll_back_example():
        popularity_by_id = {str(row.id): compute_popularity(row) for row in insert_murals(rows)}

        ids = list_ids_of_all_pages(guest_client, {"sort": "popular", "limit": 5})

    assert all(popularity_by_id[a] >= popularity_by_id[b] - 1e-9 for a, b in pairwise(ids))


@given(origin=positions, position=positions)
def test_distance_equals_haversine(guest_client, origin, position):
    with roll_back_example():
        insert_murals([position._asdict()])

        response = guest_client.get("/murals", {**origin._asdict(), "sort": "nearest"})

    expected_distance = pytest.approx(compute_haversine_m(origin, position), rel=1e-7, abs=0.01)
    assert response.json()["results"][0]["distance_m"] == expected_distance


@pytest.mark.parametrize("sort", ["newest", "popular", "nearest"])
@given(rows=st.lists(tied_rows, max_size=24), limit=st.integers(2, 9))
def test_paging_returns_each_tied_row_exactly_once(guest_client, sort, rows, limit):
    with roll_back_example():
        murals = insert_murals(rows)

        parameters = {"sort": sort, "limit": limit, "lat": 41, "lng": 2}
        ids = list_ids_of_all_pages(guest_client, parameters)

    assert sorted(ids) == sorted(str(mural.id) for mural in murals)


def test_nearest_order_holds_for_matches_beyond_the_nearby_sample(search_titles):
    insert_murals([{}] * NEARBY_SAMPLE_SIZE)
    insert_murals({"title": f"At {lat}", "lat": lat, "artist_name": "Sol"} for lat in (10, 30, 20))

    titles = search_titles(sort="nearest", lat=41.4, lng=2.2, artist_name="Sol")

    assert titles == ["At 30", "At 20", "At 10"]
