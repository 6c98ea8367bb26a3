from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from murada.accounts import tasks
from murada.accounts.models import SignInLink, User
from murada.accounts.services.sessions import TokenPair, start_session
from murada.accounts.services.sign_in_mail import LINK_LIFETIME, hash_secret
from murada.accounts.services.users import get_or_create_user
from murada.common.errors import ApiError
from murada.common.jobs import enqueue_on_commit

MAX_CODE_ATTEMPTS = 5


@transaction.atomic
def request_sign_in_link(*, email: str, locale: str | None, fallback_locale: str) -> None:
    stored_locale = User.objects.filter(email=email).values_list("locale", flat=True).first()
    link = SignInLink.objects.create(email=email, locale=locale or stored_locale or fallback_locale)
    enqueue_on_commit(tasks.send_sign_in_mail, link.id)


@transaction.atomic
def sign_in_with_token(*, token: str) -> TokenPair:
    link = _lock_valid_links().filter(token_hash=hash_secret(token)).first()
    if link is None:
        raise ApiError("link_expired", "token is unknown, used or expired.", field="token")
    return _consume_link(link)


def sign_in_with_code(*, email: str, code: str) -> TokenPair:
    """Accepts the code of any valid mail to `email`, since a resent mail can arrive first."""
    # The error is raised after the transaction, so that the failed attempt is committed.
    with transaction.atomic():
        links = _lock_valid_links().filter(email=email, failed_code_count__lt=MAX_CODE_ATTEMPTS)
        for link in links:
            if link.code_hash == hash_secret(code):
                return _consume_link(link)
        links.update(failed_code_count=F("failed_code_count") + 1)
        has_attempts_left = links.exists()
    if has_attempts_left:
        raise ApiError("code_incorrect", "code does not match the mail.", field="code")
    message = f"code has expired, or was refused {MAX_CODE_ATTEMPTS} times."
    raise ApiError("code_expired", message, field="code")


def _lock_valid_links() -> QuerySet[SignInLink]:
    links = SignInLink.objects.filter(issued_at__gt=timezone.now() - LINK_LIFETIME)
    return links.select_for_update().order_by("id")


def _consume_link(link: SignInLink) -> TokenPair:
    user = get_or_create_user(email=link.email, locale=link.locale)
    link.delete()
    return start_session(user=user)
