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


def test_archive_holds_own_records_and_photos(user, create_client):
    mural = create_stored_mural(owner=user, title="Tom & Jerry <3", visibility="private")
    RouteFactory(owner=user, murals=[mural], visibility="private")
    comment = CommentFactory(author=user)

    archive = download_archive(create_client(set_avatar(user=user, file=build_upload())))

    [exported_mural] = json.loads(archive.read("murals.json"))
    assert (exported_mural["title"], exported_mural["lat"]) == ("Tom & Jerry <3", mural.lat)
    assert archive.read(f"photos/{mural.id}/{exported_mural['photo_ids'][0]}.jpg") == b"photo"
    assert json.loads(archive.read("routes.json"))[0]["mural_ids"] == [str(mural.id)]
    assert json.loads(archive.read("comments.json"))[0]["body"] == comment.body
    assert json.loads(archive.read("profile.json"))["email"] == user.email
    assert "avatar.jpg" in archive.namelist()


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

    assert json.loads(download_archive(user_client).read("murals.json")) == []


def test_guest_gets_401(guest_client):
    assert guest_client.get("/me/export").status_code == 401
