import pytest

from murada.accounts.tests.factories import UserFactory
from murada.murals.tests.factories import MuralFactory, PhotoFactory
from murada.routes.tests.factories import RouteFactory

pytestmark = pytest.mark.django_db


def test_mural_page_has_an_absolute_preview_image(client):
    mural = MuralFactory()

    page = client.get(f"/m/{mural.id}").text

    image_url = f"https://murada.example/photos/{mural.cover_photo_id}.jpg"
    assert f'<meta property="og:image" content="{image_url}">' in page


def test_mural_page_links_to_the_app(client):
    mural = MuralFactory()

    assert f'href="murada://m/{mural.id}"' in client.get(f"/m/{mural.id}").text


@pytest.mark.parametrize("is_removed", [False, True])
def test_mural_page_lists_a_photo_unless_an_edit_removed_it(client, is_removed):
    photo = PhotoFactory(mural=MuralFactory(), position=1, is_removed=is_removed)

    page = client.get(f"/m/{photo.mural_id}").text

    assert (str(photo.id) in page) is not is_removed


def test_user_text_is_escaped(client):
    mural = MuralFactory(title="Tom & Jerry <3", artist_name='"><b>', description="<b>")

    page = client.get(f"/m/{mural.id}").text

    assert '<meta property="og:title" content="Tom &amp; Jerry &lt;3">' in page
    assert "<b>" not in page


def test_mural_page_holds_no_email_address(client):
    mural = MuralFactory()

    assert mural.owner.email not in client.get(f"/m/{mural.id}").text


def test_hidden_location_shows_no_house_number(client):
    mural = MuralFactory(
        is_location_hidden=True, address="Pallars, 122", address_without_number="Pallars"
    )

    page = client.get(f"/m/{mural.id}").text

    assert "Pallars" in page
    assert "Pallars, 122" not in page


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("ca", "2 parades · 0,"), ("es-MX", "2 paradas · 0,"), ("fi", "2 stops · 0.")],
)
def test_route_page_is_in_the_visitors_language(client, language, expected_text):
    route = RouteFactory(murals=[MuralFactory(), MuralFactory(lat=41.403)])

    page = client.get(f"/r/{route.id}", headers={"Accept-Language": language}).text

    assert expected_text in page


def test_route_page_draws_stops_that_share_one_point(client):
    route = RouteFactory(murals=MuralFactory.create_batch(2))

    assert client.get(f"/r/{route.id}").text.count('<circle cx="3') == 2


def test_profile_page_lists_only_public_murals(client, user):
    MuralFactory(owner=user, title="Open wall")
    MuralFactory(owner=user, title="Secret wall", visibility="followers")

    page = client.get(f"/u/{user.handle}").text

    assert "Open wall" in page
    assert "Secret wall" not in page


@pytest.mark.parametrize(
    "create_path",
    [
        lambda: f"/m/{MuralFactory(title='Secret', visibility='followers').id}",
        lambda: f"/m/{MuralFactory(title='Secret', status='hidden').id}",
        lambda: f"/r/{RouteFactory(title='Secret', visibility='private').id}",
        lambda: f"/u/{UserFactory(display_name='Secret', profile_public=False).handle}",
    ],
)
def test_non_public_item_gets_a_404_page_without_its_text(client, create_path):
    response = client.get(create_path())

    assert (response.status_code, "Secret" in response.text) == (404, False)


@pytest.mark.parametrize("path", ["/m/0b5f2c1e-77", "/r/", "/u/lluna/murals"])
def test_malformed_link_gets_the_404_page(client, path):
    response = client.get(path)

    assert (response.status_code, "Not available" in response.text) == (404, True)
