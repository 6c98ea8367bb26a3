from io import StringIO

import pytest
from django.core.management import call_command

from murada.common.tests.rows import list_ids, reload_row
from murada.geo.tests.grid import import_grid
from murada.murals.models import Tag
from murada.routes.tests.factories import create_grid_mural

pytestmark = pytest.mark.django_db


def import_and_geocode():
    import_grid()
    call_command("geocode_murals", stdout=StringIO())


def test_mural_that_predates_the_import_gets_its_address():
    mural = create_grid_mural(1.5, 1)

    import_and_geocode()

    assert reload_row(mural).address == "Carrer Horitzontal 1, 2"


def test_place_tag_joins_the_owners_tags():
    mural = create_grid_mural(1.5, 1)
    mural.tags.add(Tag.objects.create(name="cat"))

    import_and_geocode()

    assert {tag.name for tag in mural.tags.all()} == {"cat", "el poblenou"}


def test_search_finds_the_new_address(guest_client):
    mural = create_grid_mural(1.5, 1)

    import_and_geocode()

    results = guest_client.get("/murals", {"q": "horitzontal"}).json()["results"]
    assert [row["id"] for row in results] == list_ids([mural])


def test_stored_address_is_kept():
    mural = create_grid_mural(1.5, 1, address="Pallars, 12")

    import_and_geocode()

    assert reload_row(mural).address == "Pallars, 12"
