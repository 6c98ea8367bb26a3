from datetime import UTC, datetime
from typing import NamedTuple
from uuid import UUID

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from murada.accounts.models import User
from murada.accounts.models.user import ENABLED_USER_STATUSES

SESSION_CLAIM = "session_id"


class Credentials(NamedTuple):
    user: User
    session_id: UUID
    expires_at: datetime


def authenticate_access_token(raw_token: str) -> Credentials | None:
    """Returns None for an invalid or expired token, an ended session or a disabled user."""
    try:
        token = AccessToken(raw_token)  # type: ignore[arg-type]  # simplejwt annotates it as Token.
    except TokenError:
        return None
    session_id = UUID(token[SESSION_CLAIM])
    user = User.objects.filter(sessions=session_id, status__in=ENABLED_USER_STATUSES).first()
    if user is None:
        return None
    return Credentials(user, session_id, datetime.fromtimestamp(token["exp"], UTC))


class SessionTokenAuthentication(JWTAuthentication):
    """Reads the bearer token, and sets `request.auth` to its Credentials."""

    def authenticate(self, request: Request) -> tuple[User, Credentials] | None:  # type: ignore[override]
        raw_token = self.get_raw_token(self.get_header(request) or b"")
        if raw_token is None:
            return None
        credentials = authenticate_access_token(raw_token.decode(errors="replace"))
        if credentials is None:
            raise AuthenticationFailed("The access token is invalid or expired.", "token_not_valid")
        return credentials.user, credentials


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "murada.accounts.authentication.SessionTokenAuthentication"
