import logging
from datetime import timedelta
from functools import cache

import jwt
import requests
from django.conf import settings
from django.urls import reverse
from django.utils import timezone

from murada.accounts.providers.claims import (
    CLOCK_SKEW_S,
    REQUEST_TIMEOUT_S,
    VerifiedIdentity,
    build_invalid_token_error,
    build_unavailable_error,
    check_nonce,
    get_verified_email,
)

logger = logging.getLogger(__name__)

ISSUER = "https://appleid.apple.com"
HOSTED_EMAIL_SUFFIXES = ("@icloud.com", "@me.com", "@mac.com", "@privaterelay.appleid.com")
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


def verify_id_token(id_token: str, nonce: str) -> VerifiedIdentity:
    try:
        key_client = _get_key_client(settings.APPLE_SIGN_IN["api_url"])
        claims = jwt.decode(
            id_token,
            key_client.get_signing_key_from_jwt(id_token),
            algorithms=["RS256"],
            audience=settings.APPLE_SIGN_IN["client_id"],
            issuer=ISSUER,
            leeway=CLOCK_SKEW_S,
            options={"require": ["exp", "sub"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise build_unavailable_error() from error
    except jwt.PyJWTError as error:
        raise build_invalid_token_error("wrong signature, issuer, audience or expiry") from error
    check_nonce(claims, nonce)
    email = get_verified_email(claims)
    return VerifiedIdentity(claims["sub"], email, email.endswith(HOSTED_EMAIL_SUFFIXES))


def fetch_refresh_token(authorization_code: str) -> str:
    """Returns the token that `revoke_token` needs, or "" on failure: signing in goes on without."""
    try:
        response = _post_form(
            "/auth/token",
            code=authorization_code,
            grant_type="authorization_code",
            redirect_uri=settings.PUBLIC_URL + reverse("apple_callback"),
        )
        return str(response.json()["refresh_token"])
    except requests.RequestException as error:
        logger.warning("Apple did not exchange the authorization code: %s", error)
        return ""


def revoke_token(refresh_token: str) -> None:
    """Raises requests.RequestException unless Apple confirms the revocation."""
    _post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")


@cache
def _get_key_client(api_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(f"{api_url}/auth/keys", timeout=REQUEST_TIMEOUT_S)


def _post_form(path: str, **fields: str) -> requests.Response:
    config = settings.APPLE_SIGN_IN
    form = {"client_id": config["client_id"], "client_secret": _sign_client_secret(), **fields}
    response = requests.post(config["api_url"] + path, data=form, timeout=REQUEST_TIMEOUT_S)
    response.raise_for_status()
    return response


def _sign_client_secret() -> str:
    config, now = settings.APPLE_SIGN_IN, timezone.now()
    claims = {
        "iss": config["team_id"],
        "sub": config["client_id"],
        "aud": ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(config["private_key"], "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": config["key_id"]})
