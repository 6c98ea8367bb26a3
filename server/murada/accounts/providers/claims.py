"""What the Apple and Google verifiers share."""

import hashlib
from collections.abc import Mapping
from typing import Any, NamedTuple

from django.utils.crypto import constant_time_compare

from murada.accounts.models.user import normalize_email
from murada.common.errors import ApiError

REQUEST_TIMEOUT_S = 10
CLOCK_SKEW_S = 30


class VerifiedIdentity(NamedTuple):
    subject: str
    # Empty unless the provider has verified the address.
    email: str
    # Whether the provider hosts the mailbox, and so knows who owns the address today.
    is_authoritative: bool


def build_invalid_token_error(reason: str) -> ApiError:
    return ApiError("id_token_invalid", f"id_token is invalid: {reason}.", status_code=401)


def build_unavailable_error() -> ApiError:
    message = "The provider's signing keys could not be fetched."
    return ApiError("provider_unavailable", message, status_code=503)


def check_nonce(claims: Mapping[str, Any], nonce: str) -> None:
    """The token holds only the nonce's hash, so a token read from the redirect is useless alone."""
    expected_hash = hashlib.sha256(nonce.encode()).hexdigest()
    if not constant_time_compare(claims.get("nonce", ""), expected_hash):
        raise build_invalid_token_error("its nonce claim is not the SHA-256 of nonce")


def get_verified_email(claims: Mapping[str, Any]) -> str:
    # Apple sends email_verified as a boolean or as a string.
    is_verified = claims.get("email_verified") in (True, "true")
    return normalize_email(claims.get("email", "")) if is_verified else ""
