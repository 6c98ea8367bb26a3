import uuid

import pytest
from django.core.files.storage import default_storage

from murada.accounts.tests.factories import UserFactory
from murada.geo.tests.grid import get_grid_position, import_grid
from murada.murals.models import Mural, Photo
from murada.murals.signals import mural_credited, mural_published, murals_changed
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def patch_mural(user_client, run_jobs):
    def patch_mural_with(mural_id, **values):
        with run_jobs():
            return user_client.patch(f"/murals/{mural_id}", values)

    return patch_mural_with


def list_photo_ids(detail):
    return [photo["id"] for photo in detail["photos"]]


def test_omitted_fields_keep_their_values(publish_mural, patch_mural):
    mural = publish_mural(artist_name="Veïna", visibility="private", tags=[{"name": "cat"}])

    detail = patch_mural(mural["id"], title="Red cat").json()

    assert detail == {**mural, "title": "Red cat", "updated_at": detail["updated_at"]}


def test_another_users_mural_gets_403(patch_mural):
    assert patch_mural(MuralFactory().id, title="Mine").status_code == 403


def test_latitude_without_longitude_gets_400(user, patch_mural):
    assert list(patch_mural(MuralFactory(owner=user).id, lat=41).json()["fields"]) == ["lng"]


def test_moving_replaces_the_address_and_the_place_tag(post_mural, patch_mural):
    import_grid()
    lat, lng = get_grid_position(1.5, 1)
    mural_id = post_mural(lat=lat, lng=lng, tags=[{"name": "cat"}]).json()["id"]

    detail = patch_mural(mural_id, lat=10, lng=10).json()

    assert (detail["address"], [tag["name"] for tag in detail["tags"]]) == ("", ["cat"])


def test_edit_ends_the_exemption_from_automatic_hiding(user, patch_mural):
    patch_mural(MuralFactory(owner=user, is_auto_hide_exempt=True).id, title="Changed")

    assert not Mural.objects.get().is_auto_hide_exempt


def test_edit_sends_murals_changed(user, patch_mural, sent_signals):
    mural = MuralFactory(owner=user)
    sent_signals.clear()

    patch_mural(mural.id, title="Changed")

    assert sent_signals == [murals_changed]


def test_linking_an_artist_is_signalled_once(user, patch_mural, sent_signals):
    mural, artist = MuralFactory(owner=user, artist_name="Veïna"), UserFactory(is_artist=True)

    patch_mural(mural.id, artist_id=artist.id)
    patch_mural(mural.id, artist_id=artist.id)

    assert sent_signals.count(mural_credited) == 1


def test_artist_name_replaces_a_linked_artist(user, patch_mural):
    mural = MuralFactory(owner=user, artist=UserFactory(is_artist=True))

    assert patch_mural(mural.id, artist_name="Veïna").json()["artist"] is None


def test_reordering_changes_the_cover(publish_mural, patch_mural):
    mural = publish_mural(photo_count=2)
    photo_ids = list_photo_ids(mural)[::-1]

    detail = patch_mural(mural["id"], photo_ids=photo_ids).json()

    assert (list_photo_ids(detail), detail["cover_photo"]["id"]) == (photo_ids, photo_ids[0])


def test_removed_photo_loses_its_files(publish_mural, patch_mural):
    mural = publish_mural(photo_count=2)
    removed_photo, kept_photo = Photo.objects.all()

    detail = patch_mural(mural["id"], photo_ids=[kept_photo.id]).json()

    assert (detail["photo_count"], detail["cover_photo"]["id"]) == (1, str(kept_photo.id))
    assert not default_storage.exists(removed_photo.storage_key)


def test_previous_cover_stays_until_its_replacement_arrives(
    publish_mural, patch_mural, guest_client
):
    mural = publish_mural()

    patch_mural(mural["id"], photo_ids=[uuid.uuid4()])

    assert guest_client.get(f"/murals/{mural['id']}").json()["photos"] == mural["photos"]
    assert guest_client.get(mural["cover_photo"]["url"]).status_code == 200


def test_added_photo_does_not_publish_again(
    publish_mural, patch_mural, post_photo, run_jobs, guest_client, sent_signals
):
    mural, photo_id = publish_mural(), str(uuid.uuid4())
    patch_mural(mural["id"], photo_ids=[photo_id])

    with run_jobs():
        post_photo(mural["id"], photo_id)

    assert list_photo_ids(guest_client.get(f"/murals/{mural['id']}").json()) == [photo_id]
    assert sent_signals.count(mural_published) == 1


def test_dropping_the_last_pending_photo_publishes(post_mural, post_photo, patch_mural, run_jobs):
    photo_ids = [uuid.uuid4(), uuid.uuid4()]
    mural_id = post_mural(photo_ids=photo_ids).json()["id"]
    with run_jobs():
        post_photo(mural_id, photo_ids[0])

    assert patch_mural(mural_id, photo_ids=photo_ids[:1]).json()["published_at"] is not None
