import pytest

from murada.murals.tests.factories import MuralFactory
from murada.routes.models import Route
from murada.routes.signals import routes_changed
from murada.routes.tests.factories import RouteFactory

pytestmark = pytest.mark.django_db


def create_route(title, start_lat=41.4, **fields):
    murals = [MuralFactory(lat=start_lat, lng=2.2), MuralFactory(lat=41.4, lng=2.21)]
    route = RouteFactory(title=title, murals=murals, **fields)
    routes_changed.send(Route, route_ids=[route.id])
    return route


def test_matches_the_title_without_accents(search_titles):
    create_route("Cares de Gràcia")
    create_route("Animals")

    assert search_titles("/routes", q="gracia") == ["Cares de Gràcia"]


def test_omits_an_incomplete_route(search_titles):
    Route.objects.filter(id=create_route("Faces").id).update(is_incomplete=True)

    assert search_titles("/routes") == []


def test_distance_is_that_of_the_first_stop(search_titles):
    create_route("Near")
    create_route("Far", start_lat=41.5)

    assert search_titles("/routes", lat=41.4, lng=2.2, distance=5, sort="nearest") == ["Near"]


def test_popular_order_is_by_followers(search_titles):
    create_route("Followed", follower_count=3)
    create_route("New")

    assert search_titles("/routes", sort="popular") == ["Followed", "New"]


def test_query_count_does_not_grow_with_rows(user_client, count_queries):
    create_route("First")
    expected_count = count_queries(user_client, "/routes")
    create_route("Second")

    assert count_queries(user_client, "/routes") == expected_count
