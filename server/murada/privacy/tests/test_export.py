import io
import json
from zipfile import ZipFile

from asgiref.sync import async_to_sync

from murada.accounts.services.avatars import set_avatar
from murada.accounts.tests.factories import UserFollowFactory
from murada.common.tests.images import build_upload
from murada.murals.tests.factories import CommentFactory, MuralFactory
from murada.privacy.archive import CHUNK_BYTES
from murada.privacy.tests.factories import create_stored_mural
from murada.routes.tests.factories import RouteFactory


@async_to_sync
async def read_chunks(response):
    return [chunk async for chunk in response.streaming_content]


def download_archive(client):
    return ZipFile(io.BytesIO(b"".join(read_chunks(client.get("/me/export")))))


def download_records(client, name):
    return json.loads(download_archive(client).read(f"{name}.json"))


def test_archive_holds_the_profile(user, user_client):
    assert download_records(user_client, "profile")["email"] == user.email


def test_archive_holds_private_murals_at_their_exact_position(user, user_client):
    mural = create_stored_mural(
        owner=user, title="Tom & Jerry <3", visibility="private", is_location_hidden=True
    )

    [record] = download_records(user_client, "murals")

    assert (record["title"], record["lat"]) == ("Tom & Jerry <3", mural.lat)


def test_archive_holds_the_photos_that_a_mural_record_names(user, user_client):
    mural = create_stored_mural(owner=user)

    archive = download_archive(user_client)

    [record] = json.loads(archive.read("murals.json"))
    assert archive.read(f"photos/{mural.id}/{record['photo_ids'][0]}.jpg") == b"photo"


def test_archive_holds_routes_with_their_stops(user, user_client):
    mural = create_stored_mural(owner=user, visibility="private")
    RouteFactory(owner=user, murals=[mural], visibility="private")

    assert download_records(user_client, "routes")[0]["mural_ids"] == [str(mural.id)]


def test_archive_holds_comments(user, user_client):
    comment = CommentFactory(author=user)

    assert download_records(user_client, "comments")[0]["body"] == comment.body


def test_archive_holds_the_avatar(user, create_client):
    client = create_client(set_avatar(user=user, file=build_upload()))

    assert "avatar.jpg" in download_archive(client).namelist()


def test_archive_holds_no_data_of_other_users_but_handles(user, user_client):
    follower = UserFollowFactory(followee=user).follower
    mural = create_stored_mural(owner=follower, title="Not mine", artist=user)
    RouteFactory(owner=user, murals=[mural])

    archive = download_archive(user_client)

    text = b"".join(archive.read(name) for name in archive.namelist()).decode()
    assert follower.handle in text
    assert not any(value in text for value in (follower.email, "Not mine", str(mural.lat)))


def test_photos_are_streamed_in_bounded_chunks(user, user_client):
    photo_bytes = 100_000
    for _ in range(3):
        create_stored_mural(bytes(photo_bytes), owner=user)

    chunk_sizes = [len(chunk) for chunk in read_chunks(user_client.get("/me/export"))]

    assert sum(chunk_sizes) > 3 * photo_bytes
    assert max(chunk_sizes) <= CHUNK_BYTES


def test_deleted_murals_are_left_out(user, user_client):
    MuralFactory(owner=user, status="deleted")

    assert download_records(user_client, "murals") == []


def test_client_that_accepts_only_zip_gets_the_archive(user_client):
    response = user_client.get("/me/export", headers={"Accept": "application/zip"})

    assert response["Content-Type"] == "application/zip"


def test_guest_gets_401(guest_client):
    assert guest_client.get("/me/export").status_code == 401


def test_archive_holds_the_users_reports(user, user_client):
    user.sent_reports.create(target_type="mural", mural=MuralFactory(), reason="spam", note="Ad")

    assert [record["note"] for record in download_records(user_client, "reports")] == ["Ad"]
