import pytest

from murada.accounts.tests.factories import UserFollowFactory

pytestmark = [pytest.mark.django_db, pytest.mark.parametrize("url_name", ["url", "thumbnail_url"])]


def test_public_photo_may_be_stored_by_shared_caches(publish_mural, guest_client, url_name):
    url = publish_mural()["cover_photo"][url_name]

    response = guest_client.get(url, headers={"Accept": "image/*", "Accept-Encoding": "gzip"})

    assert (response["Content-Type"], response.content[:2]) == ("image/jpeg", b"\xff\xd8")
    assert response["Cache-Control"].startswith("public")


def test_followers_photo_is_private_to_a_follower(user, publish_mural, create_client, url_name):
    url = publish_mural(visibility="followers")["cover_photo"][url_name]

    response = create_client(UserFollowFactory(followee=user).follower).get(url)

    assert response["Cache-Control"].startswith("private")
    assert "Authorization" in response["Vary"]


def test_followers_photo_returns_404_for_guest(publish_mural, guest_client, url_name):
    url = publish_mural(visibility="followers")["cover_photo"][url_name]

    assert guest_client.get(url).status_code == 404


def test_unprocessed_photo_returns_404(post_mural, post_photo, user_client, url_name):
    mural = post_mural().json()
    post_photo(mural["id"], mural["photos"][0]["id"])

    assert user_client.get(mural["photos"][0][url_name]).status_code == 404


def test_removed_photo_returns_404_before_its_purge(publish_mural, user_client, url_name):
    mural = publish_mural(photo_count=2)
    removed_photo, kept_photo = mural["photos"]
    user_client.patch(f"/murals/{mural['id']}", {"photo_ids": [kept_photo["id"]]})

    assert user_client.get(removed_photo[url_name]).status_code == 404
