from typing import NamedTuple

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from murada.accounts.authentication import SESSION_CLAIM
from murada.accounts.models import Session, User
from murada.accounts.models.user import ENABLED_USER_STATUSES
from murada.accounts.signals import session_ended
from murada.common.errors import ApiError

GENERATION_CLAIM = "generation"


class TokenPair(NamedTuple):
    access: str
    refresh: str


def start_session(*, user: User) -> TokenPair:
    if not user.is_active:
        raise ApiError("account_suspended", "The account is suspended.", status_code=403)
    return _issue_tokens(Session.objects.create(user=user))


@transaction.atomic
def refresh_session(*, refresh: str) -> TokenPair:
    """Rotates the refresh token.

    The previous token stays valid until its successor is used, so a client whose response was
    lost can retry.
    """
    token = _parse_refresh_token(refresh)
    session = None if token is None else _lock_refreshable_session(token)
    if token is None or session is None:
        message = "refresh is invalid, expired or superseded."
        raise ApiError("session_expired", message, status_code=401)
    session.generation = token[GENERATION_CLAIM] + 1
    session.refreshed_at = timezone.now()
    session.save(update_fields=["generation", "refreshed_at"])
    return _issue_tokens(session)


def sign_out(*, refresh: str) -> None:
    token = _parse_refresh_token(refresh)
    if token is not None:
        _end_sessions(Session.objects.filter(id=token[SESSION_CLAIM]))


def end_user_sessions(*, user: User) -> None:
    _end_sessions(user.sessions.all())


def delete_expired_sessions() -> None:
    Session.objects.filter(refreshed_at__lt=timezone.now() - RefreshToken.lifetime).delete()


@transaction.atomic
def _end_sessions(sessions: QuerySet[Session]) -> None:
    for session_id in sessions.values_list("id", flat=True):
        session_ended.send(Session, session_id=session_id)
    sessions.delete()


def _lock_refreshable_session(token: RefreshToken) -> Session | None:
    sessions = Session.objects.select_for_update(of=["self"]).filter(
        id=token[SESSION_CLAIM],
        generation__range=(token[GENERATION_CLAIM], token[GENERATION_CLAIM] + 1),
        user__status__in=ENABLED_USER_STATUSES,
    )
    return sessions.first()


def _parse_refresh_token(raw_token: str) -> RefreshToken | None:
    try:
        return RefreshToken(raw_token)  # type: ignore[arg-type]  # simplejwt annotates it as Token.
    except TokenError:
        return None


def _issue_tokens(session: Session) -> TokenPair:
    refresh = RefreshToken()
    refresh["user_id"] = str(session.user_id)
    refresh[SESSION_CLAIM] = str(session.id)
    refresh[GENERATION_CLAIM] = session.generation
    return TokenPair(access=str(refresh.access_token), refresh=str(refresh))
