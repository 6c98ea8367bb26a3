import pytest

from murada.murals.models import Mural, Tag
from murada.murals.signals import murals_changed
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


def create_tagged_mural(tag_name, **fields):
    mural = MuralFactory(**fields)
    mural.tags.add(Tag.objects.get_or_create(name=tag_name)[0])
    murals_changed.send(Mural, mural_ids=[mural.id])


def list_tags(client, **parameters):
    rows = client.get("/tags", parameters).json()["results"]
    return [(row["name"], row["mural_count"]) for row in rows]


def test_matches_a_prefix_without_accents(guest_client):
    create_tagged_mural("gràcia")
    create_tagged_mural("sants")

    assert list_tags(guest_client, q="#GRAC") == [("gràcia", 1)]


def test_omits_the_rare_tag_of_a_followers_only_mural(guest_client):
    create_tagged_mural("rare", visibility="followers")

    assert list_tags(guest_client, q="rare") == []


def test_counts_only_visible_murals(guest_client):
    create_tagged_mural("sants")
    create_tagged_mural("sants", visibility="private")

    assert list_tags(guest_client) == [("sants", 1)]


def test_query_count_does_not_grow_with_rows(user_client, count_queries):
    create_tagged_mural("sants")
    expected_count = count_queries(user_client, "/tags")
    create_tagged_mural("gràcia")

    assert count_queries(user_client, "/tags") == expected_count


def test_style_cover_is_its_most_popular_mural(guest_client):
    mural = MuralFactory(style="stencil", like_count=5)
    MuralFactory(style="stencil")

    [cover] = guest_client.get("/styles").json()["results"]

    assert cover["thumbnail_url"].endswith(f"/thumbnails/{mural.cover_photo_id}.jpg")
