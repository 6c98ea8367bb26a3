from datetime import timedelta

import pytest
from django.utils import timezone

from murada.accounts.models import User
from murada.accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db

EMAIL = "name@example.com"


@pytest.fixture
def verify(guest_client):
    return lambda **body: guest_client.post("/auth/verify", body)


def get_wrong_code(mail):
    return f"{(int(mail.code) + 1) % 1_000_000:06}"


def test_token_signs_in_new_user(request_mail, verify, create_bearer_client):
    tokens = verify(token=request_mail(locale="ca").token).json()

    me = create_bearer_client(tokens["access"]).get("/me").json()
    assert (me["email"], me["locale"], me["has_generated_handle"]) == (EMAIL, "ca", True)


def test_generated_names_do_not_derive_from_email(request_mail, verify):
    verify(token=request_mail("quimeta@example.com").token)

    user = User.objects.get()
    assert "quimeta" not in f"{user.handle} {user.display_name}".lower()


@pytest.mark.parametrize(
    "typed_email", [" Name@Example.com ", f"{EMAIL}\u200b", f"\u202a{EMAIL}\u202c"]
)
def test_spellings_of_an_email_give_one_account(request_mail, verify, typed_email):
    for email in (typed_email, EMAIL):
        assert verify(token=request_mail(email).token).status_code == 200

    assert User.objects.get().email == EMAIL


def test_link_works_after_mail_scanner_opens_it(request_mail, verify, client):
    mail = request_mail()
    client.get(f"/sign-in/link#token={mail.token}")

    assert verify(token=mail.token).status_code == 200


def test_token_works_once(request_mail, verify):
    mail = request_mail()
    verify(token=mail.token)

    assert verify(token=mail.token).json()["code"] == "link_expired"


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (16, 400)])
def test_token_expires_after_15_minutes(
    request_mail, verify, time_machine, age_minutes, expected_status
):
    mail = request_mail()
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    assert verify(token=mail.token).status_code == expected_status


def test_code_is_accepted_with_spaces(request_mail, verify):
    code = request_mail().code

    assert verify(email=" NAME@example.com", code=f"{code[:3]} {code[3:]} ").status_code == 200


def test_code_of_earlier_mail_works_after_resend(request_mail, verify):
    first_mail = request_mail()
    request_mail()

    assert verify(email=EMAIL, code=first_mail.code).status_code == 200


def test_code_does_not_sign_in_another_address(request_mail, verify):
    assert verify(email="other@example.com", code=request_mail().code).status_code == 400


def test_fifth_code_attempt_is_accepted(request_mail, verify):
    mail = request_mail()
    errors = {verify(email=EMAIL, code=get_wrong_code(mail)).json()["code"] for _ in range(4)}

    assert errors == {"code_incorrect"}
    assert verify(email=EMAIL, code=mail.code).status_code == 200


def test_sixth_code_attempt_is_refused(request_mail, verify):
    mail = request_mail()
    for _ in range(5):
        verify(email=EMAIL, code=get_wrong_code(mail))

    assert verify(email=EMAIL, code=mail.code).json()["code"] == "code_expired"


@pytest.mark.parametrize("body", [{}, {"email": EMAIL}, {"email": EMAIL, "code": "12345"}])
def test_incomplete_body_is_refused(verify, body):
    assert verify(**body).json()["code"] == "invalid"


def test_suspended_user_cannot_sign_in(request_mail, verify):
    UserFactory(email=EMAIL, status="suspended")

    assert verify(token=request_mail().token).json()["code"] == "account_suspended"
