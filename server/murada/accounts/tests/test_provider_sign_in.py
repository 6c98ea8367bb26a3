import jwt
import pytest

from murada.accounts.models import Identity, User
from murada.accounts.tests.factories import UserFactory
from murada.accounts.tests.identity_provider import (
    CLIENT_ID,
    CLIENT_SECRET_KEY,
    ISSUERS,
    NONCE,
    sign_id_token,
)

pytestmark = [pytest.mark.django_db, pytest.mark.usefixtures("identity_provider")]
for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


@pytest.fixture
def sign_in(guest_client):
    def post_id_token(provider, body=None, **claims):
        id_token = sign_id_token(provider, **claims)
        return guest_client.post(
            f"/auth/{provider}", {"id_token": id_token, "nonce": NONCE, **(body or {})}
        )

    return post_id_token


@for_each_provider
def test_valid_token_signs_in_new_user(sign_in, create_bearer_client, provider):
    tokens = sign_in(provider, {"locale": "ca"}, email="Name@Example.com").json()

    me = create_bearer_client(tokens["access"]).get("/me").json()
    assert (me["email"], me["locale"]) == ("name@example.com", "ca")


@for_each_provider
@pytest.mark.parametrize(
    "claims",
    [
        {"key_name": "unpublished"},
        {"iss": "https://issuer.example"},
        {"aud": "another.app"},
        {"iat": 1_000, "exp": 2_000},
        {"nonce": NONCE},
        {"nonce": None},
    ],
    ids=["signature", "issuer", "audience", "expiry", "unhashed nonce", "no nonce"],
)
def test_invalid_token_returns_401(sign_in, provider, claims):
    response = sign_in(provider, **claims)

    assert (response.status_code, response.json()["code"]) == (401, "id_token_invalid")


@for_each_provider
@pytest.mark.parametrize("id_token", ["text", "a.b.c", "é.é.é", "eyJhbGciOiJub25lIn0.e30."])
def test_malformed_token_returns_401(sign_in, provider, id_token):
    assert sign_in(provider, {"id_token": id_token}).status_code == 401


@for_each_provider
def test_identity_is_keyed_by_subject(sign_in, provider):
    sign_in(provider)

    assert sign_in(provider, email="changed@example.com").status_code == 200
    assert User.objects.count() == 1


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("google", {"email": "name@gmail.com"}),
        ("google", {"email": "name@example.com", "hd": "example.com"}),
        ("apple", {"email": "name@icloud.com", "email_verified": "true"}),
    ],
)
def test_authoritative_provider_links_existing_account(sign_in, provider, claims):
    user = UserFactory(email=claims["email"])

    sign_in(provider, **claims)

    assert Identity.objects.get().user == user


@for_each_provider
def test_provider_that_does_not_host_address_links_no_account(sign_in, provider):
    UserFactory(email="name@example.com")

    assert sign_in(provider).json()["code"] == "email_in_use"


@for_each_provider
@pytest.mark.parametrize("email_verified", [False, "false"])
def test_unverified_email_is_refused(sign_in, provider, email_verified):
    assert sign_in(provider, email_verified=email_verified).json()["code"] == "email_unverified"


@for_each_provider
def test_provider_without_client_id_is_off(sign_in, settings, provider):
    getattr(settings, f"{provider.upper()}_SIGN_IN")["client_id"] = ""

    assert sign_in(provider).json()["code"] == "provider_disabled"


@for_each_provider
def test_key_endpoint_failure_returns_503(sign_in, identity_provider, provider):
    identity_provider.failing_paths = {"/auth/keys", "/certs"}

    assert sign_in(provider).json()["code"] == "provider_unavailable"


def test_apple_code_is_exchanged_for_revocation_token(sign_in, identity_provider):
    sign_in("apple", {"authorization_code": "code-1"})

    form = identity_provider.forms["/auth/token"]
    key = jwt.Key.load(CLIENT_SECRET_KEY.public_key(), "ES256")
    secret = jwt.decode(form["client_secret"], key, ["ES256"], audience=ISSUERS["apple"])
    assert (form["code"], secret["iss"], secret["sub"]) == ("code-1", "TEAM", CLIENT_ID)
    assert Identity.objects.get().revocation_token == "apple-refresh-token"


def test_failed_code_exchange_still_signs_in(sign_in, identity_provider):
    identity_provider.failing_paths = {"/auth/token"}

    assert sign_in("apple", {"authorization_code": "code-1"}).status_code == 200


@for_each_provider
def test_callback_redirects_known_fields_to_app(client, settings, provider):
    settings.APP_URL = "murada://"
    form = {"id_token": "a.b.c", "state": "x&y\n", "user": "private"}

    response = client.post(f"/auth/{provider}/callback", form)

    assert response["Location"] == "murada://sign-in/callback?id_token=a.b.c&state=x%26y%0A"
