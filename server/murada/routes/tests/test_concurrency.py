from concurrent.futures import ThreadPoolExecutor, wait
from uuid import uuid4

import pytest
from django.db import connection, transaction

from murada.murals.services.murals import update_mural
from murada.routes.services.editing import add_stop, create_route, update_route
from murada.routes.tests.factories import RouteFactory, create_grid_murals

pytestmark = pytest.mark.django_db(transaction=True)

OVERLAP_TIMEOUT_S = 0.5


def write_new_route(route, mural_ids):
    return create_route(owner=route.owner, route_id=uuid4(), title="New", mural_ids=mural_ids)


def write_all_stops(route, mural_ids):
    return update_route(owner=route.owner, route_id=route.id, mural_ids=mural_ids)


def write_last_stop(route, mural_ids):
    return add_stop(owner=route.owner, route_id=route.id, mural_id=mural_ids[-1])


def make_private(mural):
    try:
        update_mural(owner=mural.owner, mural_id=mural.id, visibility="private")
    finally:
        connection.close()


@pytest.mark.parametrize("write_stops", [write_new_route, write_all_stops, write_last_stop])
def test_mural_made_private_while_it_becomes_a_stop_leaves_the_line(write_stops):
    murals = create_grid_murals(3)
    existing_route = RouteFactory(murals=murals[:2])

    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        route = write_stops(existing_route, [mural.id for mural in murals])
        edit = executor.submit(make_private, murals[2])
        wait([edit], OVERLAP_TIMEOUT_S)
    edit.result()

    route.refresh_from_db()
    assert route.has_line_through([mural.public_position for mural in murals[:2]])
