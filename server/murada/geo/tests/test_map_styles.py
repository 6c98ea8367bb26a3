import json

import pytest

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(("theme", "land_colour"), [("dark", "#161618"), ("light", "#efede7")])
def test_theme_selects_the_colours(client, theme, land_colour):
    layers = client.get(f"/map/styles/{theme}.json").json()["layers"]

    [earth] = [layer for layer in layers if layer["id"] == "earth"]
    assert earth["paint"]["fill-color"] == land_colour


def test_background_has_the_colour_of_land(client):
    [background, *_] = client.get("/map/styles/dark.json").json()["layers"]

    assert background["paint"] == {"background-color": "#161618"}


def test_urls_use_the_host_of_the_request(client):
    style = client.get("/map/styles/dark.json", headers={"Host": "192.168.1.20:8000"}).json()

    urls = [style["glyphs"], *(source["tiles"][0] for source in style["sources"].values())]
    assert all(url.startswith("http://192.168.1.20:8000/map/") for url in urls)


@pytest.mark.parametrize(("lang", "expected_key"), [("ca", "name:ca"), ("fr", "name:en")])
def test_lang_selects_the_label_language_or_english(client, lang, expected_key):
    style = client.get("/map/styles/dark.json", {"lang": lang}).json()

    assert expected_key in json.dumps(style)


def test_unchanged_style_returns_304(client):
    etag = client.get("/map/styles/dark.json")["ETag"]

    assert client.get("/map/styles/dark.json", headers={"If-None-Match": etag}).status_code == 304


def test_unknown_theme_returns_404(client):
    assert client.get("/map/styles/sepia.json").status_code == 404


def test_every_font_of_the_style_has_glyphs(client):
    style = client.get("/map/styles/dark.json").json()
    fonts = {
        font for layer in style["layers"] for font in layer.get("layout", {}).get("text-font", [])
    }

    assert "Archivo ExtraBold" in fonts
    for font in fonts:
        response = client.get(style["glyphs"].format(fontstack=font, range="0-255"))
        assert (response.status_code, bool(response.content)) == (200, True)


def test_range_without_glyphs_returns_an_empty_200_for_offline_packs(client):
    response = client.get("/map/glyphs/Hanken Grotesk Regular/19968-20223.pbf")

    assert (response.status_code, response.content) == (200, b"")


@pytest.mark.parametrize("font", ["Comic Sans", ".."])
def test_unknown_font_returns_404(client, font):
    assert client.get(f"/map/glyphs/{font}/0-255.pbf").status_code == 404
