import io

import pytest
from django.core.files.storage import default_storage
from PIL import Image

from murada.accounts.models import User
from murada.accounts.services.avatars import get_avatar_key
from murada.common.tests.images import build_upload, encode_image


@pytest.fixture
def upload_avatar(user_client):
    return lambda content=None: user_client.put(
        "/me/avatar", {"file": build_upload(content)}, format="multipart"
    )


def test_avatar_is_served_square(upload_avatar, client):
    content = encode_image(Image.new("RGB", (1200, 900)))

    response = client.get(upload_avatar(content).json()["avatar_url"])

    assert Image.open(io.BytesIO(response.content)).size == (400, 400)


def test_avatar_is_served_without_metadata(upload_avatar, client):
    url = upload_avatar(encode_image(comment="home address")).json()["avatar_url"]

    assert b"home address" not in client.get(url).content


def test_new_avatar_deletes_previous_file(upload_avatar, client):
    previous_url = upload_avatar().json()["avatar_url"]
    previous_key = get_avatar_key(User.objects.get().avatar_id)

    upload_avatar()

    assert client.get(previous_url).status_code == 404
    assert not default_storage.exists(previous_key)


def test_avatar_can_be_removed(upload_avatar, user_client):
    upload_avatar()

    assert user_client.delete("/me/avatar").json()["avatar_url"] is None


def test_file_that_is_no_image_keeps_current_avatar(upload_avatar, client):
    url = upload_avatar().json()["avatar_url"]

    assert upload_avatar(b"text").json()["code"] == "photo_unsupported_format"
    assert client.get(url).status_code == 200


def test_avatar_of_suspended_user_returns_404(upload_avatar, client):
    url = upload_avatar().json()["avatar_url"]
    User.objects.update(status="suspended")

    assert client.get(url).status_code == 404
