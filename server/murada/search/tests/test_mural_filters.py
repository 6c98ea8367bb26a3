from datetime import UTC, date, datetime

import pytest
from django.utils import timezone

from murada.murals.models import Sighting, Tag
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db

LATITUDE_DEGREES_PER_KM = 1 / 111.195


@pytest.mark.parametrize("sort", ["nearest", "newest", "popular"])
def test_5_km_keeps_the_mural_at_2_km_and_not_the_one_at_8_km(search_titles, sort):
    MuralFactory(title="2 km", lat=41 + 2 * LATITUDE_DEGREES_PER_KM, lng=2)
    MuralFactory(title="8 km", lat=41 + 8 * LATITUDE_DEGREES_PER_KM, lng=2)

    assert search_titles(lat=41, lng=2, distance=5, sort=sort) == ["2 km"]


def test_distance_reaches_across_the_antimeridian(search_titles):
    MuralFactory(title="East", lat=0, lng=-179.99)

    assert search_titles(lat=0, lng=179.99, distance=5) == ["East"]


def test_nearest_without_a_position_measures_from_the_bbox_centre(search_titles):
    MuralFactory(title="Centre", lat=41, lng=2)
    MuralFactory(title="Edge", lat=41.9, lng=2.9)

    assert search_titles(bbox="1,40,3,42", sort="nearest") == ["Centre", "Edge"]


@pytest.mark.parametrize("bbox", ["178,-45,-178,45", "178,-45,182,45"])
def test_bbox_crosses_the_antimeridian(search_titles, bbox):
    for lng in (179, -179, 0):
        MuralFactory(title=str(lng), lat=0, lng=lng)

    assert search_titles(bbox=bbox) == ["-179", "179"]


def test_date_range_includes_both_ends(search_titles):
    for day in (24, 25, 26):
        MuralFactory(title=str(day), created_date=date(2024, 3, day))

    assert search_titles(**{"from": "2024-03-25", "to": "2024-03-25"}) == ["25"]


def test_date_range_uses_the_publication_date_without_a_created_date(search_titles):
    MuralFactory(title="Match", published_at=datetime(2024, 3, 25, 23, 59, tzinfo=UTC))

    assert search_titles(**{"from": "2024-03-25", "to": "2024-03-25"}) == ["Match"]


def test_several_styles_match_any_of_them(search_titles):
    for style in ("stencil", "mosaic", "graffiti"):
        MuralFactory(title=style, style=style)

    assert search_titles(style=["stencil", "mosaic"]) == ["mosaic", "stencil"]


def test_tag_filter_ignores_case_and_the_hash_sign(search_titles):
    MuralFactory(title="Match").tags.add(Tag.objects.create(name="poblenou"))
    MuralFactory(title="Other")

    assert search_titles(tag="#Poblenou") == ["Match"]


def test_artist_name_filter_ignores_case_and_accents(search_titles):
    MuralFactory(title="Match", artist_name="Núvol")
    MuralFactory(title="Other", artist_name="Núvol Gris")

    assert search_titles(artist_name="NUVOL") == ["Match"]


@pytest.mark.parametrize(("include_gone", "expected_titles"), [(False, []), (True, ["Gone"])])
def test_gone_mural_appears_only_on_request(search_titles, include_gone, expected_titles):
    MuralFactory(title="Gone", gone_at=timezone.now())

    assert search_titles(include_gone=include_gone) == expected_titles


def test_only_unseen_omits_the_viewers_seen_murals(search_titles, user, user_client):
    MuralFactory(title="Unseen")
    Sighting.objects.create(user=user, mural=MuralFactory(), state="seen", seen_at=timezone.now())

    assert search_titles(client=user_client, only_unseen=True) == ["Unseen"]


@pytest.mark.parametrize(
    ("parameters", "expected_field"),
    [
        ({"bbox": "1,2,3"}, "bbox"),
        ({"bbox": "0,50,1,40"}, "bbox"),
        ({"bbox": "NaN,0,1,1"}, "bbox"),
        ({"from": "25/03/2024"}, "from"),
        ({"from": "2024-03-26", "to": "2024-03-25"}, "to"),
        ({"sort": "best"}, "sort"),
        ({"sort": "nearest"}, "lat"),
        ({"lat": 91, "lng": 0}, "lat"),
        ({"lat": "NaN", "lng": 0}, "lat"),
        ({"lat": 0, "lng": "Infinity"}, "lng"),
        ({"lat": 41}, "lng"),
        ({"cursor": "x"}, "cursor"),
        ({"q": "a\0b"}, "q"),
        ({"q": "a" * 101}, "q"),
    ],
)
def test_invalid_parameter_gets_400_that_names_it(guest_client, parameters, expected_field):
    response = guest_client.get("/murals", parameters)

    assert (response.status_code, list(response.json()["fields"])) == (400, [expected_field])


def test_query_count_does_not_grow_with_rows(user_client, count_queries):
    MuralFactory()
    expected_count = count_queries(user_client, "/murals")
    MuralFactory.create_batch(3)

    assert count_queries(user_client, "/murals") == expected_count
