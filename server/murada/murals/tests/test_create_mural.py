import uuid

import pytest

from murada.accounts.tests.factories import BlockFactory, UserFactory
from murada.geo.tests.grid import get_grid_position, import_grid
from murada.murals.models import Mural, Tag
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


def get_field_codes(response):
    return {name: errors[0]["code"] for name, errors in response.json()["fields"].items()}


def test_new_mural_is_visible_only_to_its_owner(post_mural, guest_client):
    response = post_mural()

    assert (response.status_code, response.json()["published_at"]) == (201, None)
    assert guest_client.get(f"/murals/{response.json()['id']}").status_code == 404


def test_guest_gets_401(guest_client):
    assert guest_client.post("/murals", {}).status_code == 401


def test_replay_returns_the_stored_mural(post_mural):
    mural_id = post_mural().json()["id"]

    response = post_mural(id=mural_id, title="Changed")

    assert (response.status_code, response.json()["title"]) == (200, "Blue cat")
    assert Mural.objects.count() == 1


def test_id_of_another_users_mural_gets_409(post_mural):
    assert post_mural(id=MuralFactory().id).status_code == 409


def test_photo_id_of_another_mural_gets_409_and_changes_nothing(post_mural):
    mural = MuralFactory()

    response = post_mural(photo_ids=[uuid.uuid4(), mural.cover_photo_id])

    assert (response.status_code, list(Mural.objects.all())) == (409, [mural])
    assert mural.photos.get().position == 0


def test_address_comes_from_the_position(post_mural):
    import_grid()
    lat, lng = get_grid_position(1.5, 1)

    assert post_mural(lat=lat, lng=lng).json()["address"] == "Carrer Horitzontal 1, 2"


@pytest.mark.parametrize("tags", [[], [{"name": "El Poblenou"}]], ids=["untyped", "typed"])
def test_neighbourhood_becomes_one_place_tag(post_mural, tags):
    import_grid()
    lat, lng = get_grid_position(1.5, 1)

    mural = post_mural(lat=lat, lng=lng, tags=tags).json()

    assert mural["tags"] == [{"name": "el poblenou", "kind": "place", "is_neighbourhood": True}]


def test_address_is_empty_outside_imported_cities(post_mural):
    assert post_mural().json()["address"] == ""


def test_position_is_rounded_to_six_decimals(post_mural):
    assert post_mural(lat=39.99000149).json()["lat"] == 39.990001


def test_zero_longitude_is_accepted(post_mural):
    assert post_mural(lat=39.99, lng=0).json()["lng"] == 0


def test_mural_follows_the_owners_location_setting(user, post_mural):
    user.show_location = False
    user.save()

    assert post_mural().json()["is_location_hidden"] is True


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("lat", "NaN", "invalid"),
        ("lng", "Infinity", "invalid"),
        ("lat", 91, "max_value"),
        ("title", "  ", "blank"),
        ("title", "\u200b", "blank"),
        ("title", "x" * 81, "max_length"),
        ("title", "a\0b", "null_characters_not_allowed"),
        ("photo_ids", [], "min_length"),
        ("photo_ids", [uuid.UUID(int=index) for index in range(6)], "max_length"),
        ("photo_ids", [uuid.UUID(int=1)] * 2, "unique"),
        ("tags", [{"name": f"tag{index}"} for index in range(11)], "max_length"),
        ("tags", [{"name": " # "}], "blank"),
        ("created_date", "2999-01-01", "date_in_future"),
        ("style", "baroque", "invalid_choice"),
    ],
)
def test_invalid_value_gets_400_that_names_the_field(post_mural, field, value, expected_code):
    response = post_mural(**{field: value})

    assert (response.status_code, get_field_codes(response)) == (400, {field: expected_code})


def test_created_date_is_a_calendar_date(post_mural):
    assert post_mural(created_date="2024-03-25").json()["created_date"] == "2024-03-25"


def test_spellings_of_a_tag_share_one_row(post_mural):
    post_mural(tags=[{"name": "#Street  Art"}, {"name": "street art"}])
    post_mural(tags=[{"name": "\ufeff STREET ART ", "kind": "style"}])

    assert list(Tag.objects.values_list("name", flat=True)) == ["street art"]


def test_linked_artist_takes_precedence_over_a_name(post_mural):
    artist = UserFactory(is_artist=True)

    mural = post_mural(artist_id=artist.id, artist_name="Someone").json()

    assert (mural["artist"]["id"], mural["artist_name"]) == (str(artist.id), "")


def test_user_without_the_artist_flag_cannot_be_linked(post_mural):
    assert post_mural(artist_id=UserFactory().id).json()["code"] == "artist_not_found"


def test_artist_who_blocks_the_owner_cannot_be_linked(user, post_mural):
    block = BlockFactory(blocker__is_artist=True, blocked=user)

    assert post_mural(artist_id=block.blocker_id).json()["code"] == "artist_not_found"
