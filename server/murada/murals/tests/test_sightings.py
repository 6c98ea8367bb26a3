import uuid
from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from murada.accounts.tests.factories import UserFactory
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db

DAY_S = 86_400


@pytest.fixture
def mural():
    return MuralFactory(artist=UserFactory(is_artist=True))


@pytest.fixture
def put_sighting(create_client, mural):
    """Returns a function that reports a state as `user`, or as a new user."""

    def report_state(state, user=None, write_id=None, age_s=0):
        body = {"id": write_id or uuid.uuid4(), "state": state, "age_s": age_s}
        return create_client(user or UserFactory()).put(f"/murals/{mural.id}/sighting", body).json()

    return report_state


def mark_seen(client, mural):
    return client.put(f"/murals/{mural.id}/sighting", {"id": uuid.uuid4(), "state": "seen"})


def test_seen_confirms_the_work(put_sighting):
    presence = put_sighting("seen")

    assert (presence["is_seen"], presence["sighting_state"]) == (True, "seen")
    assert presence["confirmed_at"] is not None


@pytest.mark.parametrize(
    ("states", "is_expected_gone"),
    [
        (["gone"], False),
        (["gone", "gone"], True),
        (["gone", "seen", "gone"], False),
        (["gone", "gone", "seen"], True),
        (["gone", "gone", "seen", "seen"], False),
        (["seen", "gone", "gone", "seen"], True),
        (["gone", "gone", "seen", "seen", "gone"], False),
    ],
)
def test_other_users_need_two_reports_since_the_last_change(put_sighting, states, is_expected_gone):
    assert [put_sighting(state) for state in states][-1]["is_gone"] is is_expected_gone


@pytest.mark.parametrize("role", ["owner", "artist"])
def test_owner_or_artist_decides_alone(mural, put_sighting, role):
    presences = [put_sighting(state, getattr(mural, role)) for state in ("gone", "seen")]

    assert [presence["is_gone"] for presence in presences] == [True, False]


def test_one_user_counts_once(user, put_sighting):
    put_sighting("gone", user)

    assert put_sighting("gone", user)["is_gone"] is False


def test_replay_does_not_restore_a_work_marked_gone_since(mural, put_sighting):
    write_id = uuid.uuid4()
    put_sighting("seen", mural.owner, write_id)
    put_sighting("gone", mural.artist)

    assert put_sighting("seen", mural.owner, write_id)["is_gone"] is True


def test_late_sighting_is_dated_when_it_was_made(put_sighting):
    confirmed_at = datetime.fromisoformat(put_sighting("seen", age_s=3 * DAY_S)["confirmed_at"])

    assert (timezone.now() - confirmed_at) // timedelta(days=1) == 3


def test_late_sighting_keeps_a_more_recent_confirmation(put_sighting):
    expected_date = put_sighting("seen")["confirmed_at"]

    assert put_sighting("seen", age_s=DAY_S)["confirmed_at"] == expected_date


@pytest.mark.parametrize(("recent_state", "late_state"), [("gone", "seen"), ("seen", "gone")])
def test_late_sighting_does_not_override_a_recent_decision(
    mural, put_sighting, recent_state, late_state
):
    is_expected_gone = put_sighting(recent_state, mural.artist)["is_gone"]

    assert put_sighting(late_state, mural.owner, age_s=DAY_S)["is_gone"] is is_expected_gone


def test_users_correction_follows_their_previous_sighting_at_any_age(mural, put_sighting):
    put_sighting("seen", mural.owner)

    assert put_sighting("gone", mural.owner, age_s=10**15)["is_gone"] is True


def test_gone_report_keeps_the_seen_mark(user, put_sighting):
    put_sighting("seen", user)

    assert put_sighting("gone", user)["is_seen"] is True


def test_undo_returns_to_the_previous_confirmation(mural, user, user_client, put_sighting):
    expected_date = put_sighting("seen")["confirmed_at"]
    put_sighting("seen", user)

    presence = user_client.delete(f"/murals/{mural.id}/sighting").json()

    assert (presence["is_seen"], presence["confirmed_at"]) == (False, expected_date)


def test_undo_of_a_deciding_gone_report_restores_the_work(mural, user, user_client, put_sighting):
    put_sighting("gone")
    put_sighting("gone", user)

    assert user_client.delete(f"/murals/{mural.id}/sighting").json()["is_gone"] is False


def test_invisible_mural_returns_404(user_client):
    assert mark_seen(user_client, MuralFactory(visibility="private")).status_code == 404


def test_seen_log_pages_through_the_users_own_marks(user_client, put_sighting):
    murals = MuralFactory.create_batch(2)
    for mural in murals:
        mark_seen(user_client, mural)
    put_sighting("seen")

    first_page = user_client.get("/me/seen-murals", {"limit": 1}).json()
    last_page = user_client.get("/me/seen-murals", {"cursor": first_page["next_cursor"]}).json()

    ids = [row["id"] for row in first_page["results"] + last_page["results"]]
    assert ids == [str(mural.id) for mural in reversed(murals)]


def test_seen_log_query_count_does_not_grow_with_rows(mural, user_client, count_queries):
    mark_seen(user_client, mural)
    expected_count = count_queries(user_client, "/me/seen-murals")
    for other_mural in MuralFactory.create_batch(3):
        mark_seen(user_client, other_mural)

    assert count_queries(user_client, "/me/seen-murals") == expected_count
