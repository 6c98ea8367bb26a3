from datetime import timedelta
from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.utils import timezone

from murada.accounts import tasks
from murada.accounts.models import SignInLink
from murada.accounts.tests.factories import UserFactory
from murada.accounts.throttles import SignInEmailThrottle, SignInIpThrottle

pytestmark = pytest.mark.django_db


def test_mail_holds_https_link_with_token_in_fragment(request_mail):
    mail = request_mail()

    url = f"https://murada.example/sign-in/link#token={mail.token}"
    html = mail.message.alternatives[0].content
    assert url in mail.message.body
    assert url in html
    assert mail.code in html


def test_only_hashes_are_stored(request_mail):
    mail = request_mail()

    stored_values = SignInLink.objects.values_list().get()
    assert mail.token not in stored_values
    assert mail.code not in stored_values


@pytest.mark.parametrize(
    ("locale", "expected_subject"),
    [("en", "Sign in to Murada"), ("es", "Entra en Murada"), ("ca", "Entra a Murada")],
)
def test_mail_is_in_requested_language(request_mail, locale, expected_subject):
    assert request_mail(locale=locale).message.subject == expected_subject


def test_mail_defaults_to_language_of_account(request_mail):
    user = UserFactory(locale="ca")

    assert request_mail(user.email).message.subject == "Entra a Murada"


@pytest.mark.parametrize("email", ["", "name", "a@example.com\nBcc: b@example.com", 7, None])
def test_malformed_email_is_refused_at_field(guest_client, email):
    response = guest_client.post("/auth/magic", {"email": email})

    assert response.status_code == 400
    assert "email" in response.json()["fields"]


def test_periodic_task_sends_mail_whose_job_was_lost(guest_client, mailoutbox):
    guest_client.post("/auth/magic", {"email": "name@example.com"})

    tasks.enqueue_unsent_sign_in_mail()

    assert [message.to for message in mailoutbox] == [["name@example.com"]]


def test_periodic_task_retries_after_smtp_failure(guest_client, mailoutbox, time_machine):
    guest_client.post("/auth/magic", {"email": "name@example.com"})
    with (
        patch("django.core.mail.EmailMessage.send", side_effect=SMTPServerDisconnected),
        pytest.raises(SMTPServerDisconnected),
    ):
        tasks.enqueue_unsent_sign_in_mail()
    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    tasks.enqueue_unsent_sign_in_mail()

    assert len(mailoutbox) == 1


def test_repeated_job_sends_one_mail(request_mail, mailoutbox):
    request_mail()

    tasks.send_sign_in_mail(SignInLink.objects.get().id)

    assert len(mailoutbox) == 1


def test_address_is_throttled_across_ip_addresses_and_case(guest_client, monkeypatch):
    monkeypatch.setattr(SignInEmailThrottle, "rate", "1/hour", raising=False)
    guest_client.post("/auth/magic", {"email": "name@example.com"}, REMOTE_ADDR="192.0.2.1")

    response = guest_client.post("/auth/magic", {"email": " NAME@example.com"})

    assert response.status_code == 429


def test_ip_address_is_throttled_across_addresses(guest_client, monkeypatch):
    monkeypatch.setattr(SignInIpThrottle, "rate", "1/hour", raising=False)
    guest_client.post("/auth/magic", {"email": "first@example.com"})

    response = guest_client.post(
        "/auth/magic", {"email": "second@example.com"}, headers={"X-Forwarded-For": "192.0.2.1"}
    )

    assert response.status_code == 429


def test_landing_page_links_to_app_in_language_of_visitor(client, settings):
    settings.APP_URL = "murada://"

    page = client.get("/sign-in/link", headers={"Accept-Language": "ca"}).text

    assert 'href="murada://sign-in/link">Obre Murada' in page
