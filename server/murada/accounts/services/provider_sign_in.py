from django.conf import settings
from django.db import transaction

from murada.accounts.models import Identity, User
from murada.accounts.models.sign_in import Provider
from murada.accounts.providers import apple, google
from murada.accounts.providers.claims import VerifiedIdentity
from murada.accounts.services.sessions import TokenPair, start_session
from murada.accounts.services.users import get_or_create_user
from murada.common.errors import ApiError


def sign_in_with_google(*, id_token: str, nonce: str, locale: str) -> TokenPair:
    _check_enabled(settings.GOOGLE_SIGN_IN)
    verified = google.verify_id_token(id_token, nonce)
    return start_session(user=_get_or_create_identity(Provider.GOOGLE, verified, locale).user)


def sign_in_with_apple(
    *, id_token: str, nonce: str, locale: str, authorization_code: str = ""
) -> TokenPair:
    _check_enabled(settings.APPLE_SIGN_IN)
    verified = apple.verify_id_token(id_token, nonce)
    identity = _get_or_create_identity(Provider.APPLE, verified, locale)
    if authorization_code and (refresh_token := apple.fetch_refresh_token(authorization_code)):
        identity.revocation_token = refresh_token
        identity.save(update_fields=["revocation_token"])
    return start_session(user=identity.user)


def _check_enabled(provider_config: dict[str, str]) -> None:
    if not provider_config["client_id"]:
        raise ApiError("provider_disabled", "The provider has no client id.", status_code=404)


@transaction.atomic
def _get_or_create_identity(
    provider: Provider, verified: VerifiedIdentity, locale: str
) -> Identity:
    identity = Identity.objects.filter(provider=provider, subject=verified.subject).first()
    if identity is None:
        user = _get_or_create_linkable_user(verified, locale)
        identity, _ = Identity.objects.get_or_create(
            provider=provider, subject=verified.subject, defaults={"user": user}
        )
    return identity


def _get_or_create_linkable_user(verified: VerifiedIdentity, locale: str) -> User:
    if not verified.email:
        raise ApiError("email_unverified", "id_token has no verified email.", status_code=403)
    if not verified.is_authoritative and User.objects.filter(email=verified.email).exists():
        message = "An account has this email address, and the provider does not host it."
        raise ApiError("email_in_use", message, status_code=409)
    return get_or_create_user(email=verified.email, locale=locale)
