import logging
import secrets
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from django.conf import settings
from django.core.mail import send_mail
from django.db.models import Q, QuerySet
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils import timezone, translation
from django.utils.crypto import get_random_string, salted_hmac
from django.utils.translation import gettext

from murada.accounts.models import SignInLink

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
LINK_LIFETIME = timedelta(minutes=15)
SEND_RETRY_INTERVAL = timedelta(minutes=1)
LINK_RETENTION = timedelta(days=1)


def hash_secret(secret: str) -> str:
    """Keyed with SECRET_KEY: a plain hash of a six-digit code can be reversed by enumeration."""
    return salted_hmac("sign-in", secret, algorithm="sha256").hexdigest()


def list_unsent_links() -> QuerySet[SignInLink]:
    """Returns the unsent links that no worker is sending."""
    is_idle = Q(issued_at=None) | Q(issued_at__lt=timezone.now() - SEND_RETRY_INTERVAL)
    return SignInLink.objects.filter(is_idle, is_sent=False)


def send_sign_in_mail(*, link_id: UUID) -> None:
    """Generates the link's secrets here, so that they never enter the broker."""
    link = SignInLink.objects.filter(id=link_id).first()
    token, code = secrets.token_urlsafe(32), get_random_string(CODE_LENGTH, "0123456789")
    claimed_count = (
        list_unsent_links()
        .filter(id=link_id)
        .update(
            token_hash=hash_secret(token), code_hash=hash_secret(code), issued_at=timezone.now()
        )
    )
    if link is None or claimed_count == 0:
        return
    try:
        _deliver_mail(link, token, code)
    except SMTPRecipientsRefused:
        logger.warning("The SMTP server refused the recipient of sign-in link %s.", link_id)
    SignInLink.objects.filter(id=link_id).update(is_sent=True)


def delete_old_links() -> None:
    SignInLink.objects.filter(created_at__lt=timezone.now() - LINK_RETENTION).delete()


def _deliver_mail(link: SignInLink, token: str, code: str) -> None:
    context = {
        "url": f"{settings.PUBLIC_URL}{reverse('sign_in_link')}#token={token}",
        "code": code,
        "lifetime_minutes": LINK_LIFETIME // timedelta(minutes=1),
    }
    with translation.override(link.locale):
        send_mail(
            subject=gettext("Sign in to Murada"),
            message=render_to_string("accounts/sign_in_mail.txt", context),
            html_message=render_to_string("accounts/sign_in_mail.html", context),
            from_email=None,
            recipient_list=[link.email],
        )
