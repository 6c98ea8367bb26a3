from functools import partial

from django.conf import settings
from google.auth.exceptions import TransportError
from google.auth.transport.requests import Request
from google.oauth2.id_token import verify_token

from murada.accounts.providers.claims import (
    CLOCK_SKEW_S,
    REQUEST_TIMEOUT_S,
    VerifiedIdentity,
    build_invalid_token_error,
    build_unavailable_error,
    check_nonce,
    get_verified_email,
)

ISSUERS = ("accounts.google.com", "https://accounts.google.com")


def verify_id_token(id_token: str, nonce: str) -> VerifiedIdentity:
    try:
        claims = verify_token(
            id_token,
            partial(Request(), timeout=REQUEST_TIMEOUT_S),  # type: ignore[arg-type]
            audience=settings.GOOGLE_SIGN_IN["client_id"],
            certs_url=settings.GOOGLE_SIGN_IN["keys_url"],
            clock_skew_in_seconds=CLOCK_SKEW_S,
        )
    except TransportError as error:
        raise build_unavailable_error() from error
    except ValueError as error:
        raise build_invalid_token_error("wrong signature, audience or expiry") from error
    if claims.get("iss") not in ISSUERS:
        raise build_invalid_token_error("wrong issuer")
    check_nonce(claims, nonce)
    email = get_verified_email(claims)
    # `hd` names the Google Workspace domain that hosts the mailbox.
    return VerifiedIdentity(claims["sub"], email, email.endswith("@gmail.com") or "hd" in claims)
