import pytest

from murada.accounts.signals import user_changed
from murada.accounts.tests.factories import UserFactory


def test_me_returns_401_for_guest(guest_client):
    assert guest_client.get("/me").status_code == 401


def test_patch_stores_profile_and_settings(user_client):
    values = {
        "display_name": "Núria <3",
        "bio": "Tom & Jerry",
        "is_artist": True,
        "locale": "ca",
        "home_city": "Castelló",
        "home_lat": 39.99,
        "home_lng": 0,
        "profile_public": False,
        "show_location": False,
        "disabled_notification_types": ["comment", "like"],
    }

    user_client.patch("/me", values)

    assert user_client.patch("/me", {}).json().items() >= values.items()


def test_handle_ignores_case_spaces_and_at_sign(user_client):
    assert user_client.patch("/me", {"handle": " @Lluna.BCN "}).json()["handle"] == "lluna.bcn"


def test_taken_handle_is_refused_in_any_case(user_client):
    UserFactory(handle="lluna")

    response = user_client.patch("/me", {"handle": "LLUNA"})

    assert response.json()["fields"]["handle"][0]["code"] == "handle_taken"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("handle", "ab"),
        ("handle", "two words"),
        ("handle", "a" * 31),
        ("display_name", " x "),
        ("display_name", "x" * 41),
        ("bio", "x" * 301),
        ("bio", "\x00"),
        ("home_lat", 41.4),
        ("home_lng", "NaN"),
        ("disabled_notification_types", ["unknown"]),
    ],
)
def test_invalid_value_is_refused_at_its_field(user_client, field, value):
    response = user_client.patch("/me", {field: value})

    assert response.status_code == 400
    assert field in response.json()["fields"]


def test_patch_ignores_role_and_email(user, user_client):
    me = user_client.patch("/me", {"is_moderator": True, "email": "other@example.com"}).json()

    assert (me["is_moderator"], me["email"]) == (False, user.email)


def test_signal_names_only_changed_fields(user_client):
    changes = []

    def record_change(changed_fields, **kwargs):
        changes.append(changed_fields)

    user_changed.connect(record_change)

    user_client.patch("/me", {"show_location": False, "profile_public": True})

    user_changed.disconnect(record_change)
    assert changes == [{"show_location"}]


def test_editing_profile_ends_exemption_from_automatic_hiding(create_client, db):
    user = UserFactory(is_auto_hide_exempt=True)

    create_client(user).patch("/me", {"bio": "Edited"})

    user.refresh_from_db()
    assert not user.is_auto_hide_exempt
