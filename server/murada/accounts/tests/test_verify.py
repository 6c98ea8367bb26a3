from datetime import timedelta

import pytest
from django.utils import timezone

from murada.accounts.models import User
from murada.accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db

EMAIL = "name@example.com"


@pytest.fixture
def post_verification(guest_client):
    return lambda **body: guest_client.post("/auth/verify", body)


def get_wrong_code(mail):
    return f"{(int(mail.code) + 1) % 1_000_000:06}"


def test_token_signs_in_new_user(request_mail, post_verification, create_bearer_client):
    tokens = post_verification(token=request_mail(locale="ca").token).json()

    me = create_bearer_client(tokens["access"]).get("/me").json()
    assert (me["email"], me["locale"], me["has_generated_handle"]) == (EMAIL, "ca", True)


def test_generated_names_do_not_derive_from_email(request_mail, post_verification):
    post_verification(token=request_mail("quimeta@example.com").token)

    user = User.objects.get()
    assert "quimeta" not in f"{user.handle} {user.display_name}".lower()


@pytest.mark.parametrize(
    "typed_email", [" Name@Example.com ", f"{EMAIL}\u200b", f"\u202a{EMAIL}\u202c"]
)
def test_spellings_of_an_email_give_one_account(request_mail, post_verification, typed_email):
    for email in (typed_email, EMAIL):
        assert post_verification(token=request_mail(email).token).status_code == 200

    assert User.objects.get().email == EMAIL


def test_link_works_after_mail_scanner_opens_it(request_mail, post_verification, client):
    mail = request_mail()
    client.get(f"/sign-in/link#token={mail.token}")

    assert post_verification(token=mail.token).status_code == 200


def test_token_works_once(request_mail, post_verification):
    mail = request_mail()
    post_verification(token=mail.token)

    assert post_verification(token=mail.token).json()["code"] == "link_expired"


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (16, 400)])
def test_token_expires_after_15_minutes(
    request_mail, post_verification, time_machine, age_minutes, expected_status
):
    mail = request_mail()
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    assert post_verification(token=mail.token).status_code == expected_status


def test_code_is_accepted_with_spaces(request_mail, post_verification):
    code = request_mail().code

    assert (
        post_verification(email=" NAME@example.com", code=f"{code[:3]} {code[3:]} ").status_code
        == 200
    )


def test_code_of_earlier_mail_works_after_resend(request_mail, post_verification):
    first_mail = request_mail()
    request_mail()

    assert post_verification(email=EMAIL, code=first_mail.code).status_code == 200


def test_code_does_not_sign_in_another_address(request_mail, post_verification):
    assert post_verification(email="other@example.com", code=request_mail().code).status_code == 400


def test_fifth_code_attempt_is_accepted(request_mail, post_verification):
    mail = request_mail()
    errors = {
        post_verification(email=EMAIL, code=get_wrong_code(mail)).json()["code"] for _ in range(4)
    }

    assert errors == {"code_incorrect"}
    assert post_verification(email=EMAIL, code=mail.code).status_code == 200


def test_sixth_code_attempt_is_refused(request_mail, post_verification):
    mail = request_mail()
    for _ in range(5):
        post_verification(email=EMAIL, code=get_wrong_code(mail))

    assert post_verification(email=EMAIL, code=mail.code).json()["code"] == "code_expired"


@pytest.mark.parametrize("body", [{}, {"email": EMAIL}, {"email": EMAIL, "code": "12345"}])
def test_incomplete_body_is_refused(post_verification, body):
    assert post_verification(**body).json()["code"] == "invalid"


def test_suspended_user_cannot_sign_in(request_mail, post_verification):
    UserFactory(email=EMAIL, status="suspended")

    assert post_verification(token=request_mail().token).json()["code"] == "account_suspended"
