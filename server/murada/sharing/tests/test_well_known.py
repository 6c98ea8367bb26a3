import pytest

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"


def test_apple_association_names_the_team_and_app(client, settings):
    settings.APPLE_SIGN_IN = {**settings.APPLE_SIGN_IN, "team_id": "TEAM123"}

    [details] = client.get(APPLE_PATH).json()["applinks"]["details"]

    assert details["appIDs"] == ["TEAM123.app.murada"]


def test_asset_links_list_the_signing_certificates(client, settings):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AB:CD"]

    [statement] = client.get(ANDROID_PATH).json()

    assert statement["target"]["sha256_cert_fingerprints"] == ["AB:CD"]


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
def test_unconfigured_file_gets_404(client, path):
    assert client.get(path).status_code == 404
