import pytest

from murada.accounts.services.sessions import start_session
from murada.moderation.services.decisions import undo_hide
from murada.moderation.tests.reports import add_reports, describe_target, get_status
from murada.murals.tests.factories import CommentFactory, MuralFactory
from murada.routes.tests.factories import RouteFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(
    params=[(MuralFactory, "owner"), (RouteFactory, "owner"), (CommentFactory, "author")],
    ids=["mural", "route", "comment"],
)
def post(request, user):
    factory, user_field = request.param
    return factory(**{user_field: user})


@pytest.fixture
def suspend_user(user, post_decision):
    def report_and_hide_user():
        add_reports(user, 1)
        post_decision("hide", user)

    return report_and_hide_user


@pytest.fixture
def headers(user):
    return {"Authorization": f"Bearer {start_session(user=user).access}"}


def list_queued_ids(client):
    return [item["target_id"] for item in client.get("/moderation/queue").json()["results"]]


def test_reported_user_stays_signed_in_until_a_moderator_decides(user, guest_client, headers):
    add_reports(user)

    assert guest_client.get("/me", headers=headers).status_code == 200


def test_suspension_ends_the_sessions(suspend_user, guest_client, headers):
    suspend_user()

    assert guest_client.get("/me", headers=headers).status_code == 401


def test_suspension_hides_a_post(suspend_user, post):
    suspend_user()

    assert get_status(post) == "hidden"


def test_suspension_takes_a_reported_post_out_of_the_queue(suspend_user, post, moderator_client):
    add_reports(post, 1)

    suspend_user()

    assert list_queued_ids(moderator_client) == []


def test_dismissal_does_not_restore_a_suspended_users_post(suspend_user, post, post_decision):
    add_reports(post, 1)
    suspend_user()

    post_decision("dismiss", post)

    assert get_status(post) == "hidden"


def test_undo_restores_a_post_with_an_unreviewed_report(user, suspend_user, post):
    expected_status = post.status
    add_reports(post, 1)
    suspend_user()

    undo_hide(**describe_target(user))

    assert get_status(post) == expected_status


def test_undo_returns_a_reported_post_to_the_queue(user, suspend_user, post, moderator_client):
    add_reports(post, 1)
    suspend_user()

    undo_hide(**describe_target(user))

    assert list_queued_ids(moderator_client) == [str(post.id)]


def test_undo_keeps_a_post_with_three_open_reports_hidden(user, suspend_user, post):
    add_reports(post)
    suspend_user()

    undo_hide(**describe_target(user))

    assert get_status(post) == "hidden"


def test_undo_keeps_a_post_with_an_upheld_report_hidden(user, suspend_user, post, post_decision):
    add_reports(post, 1)
    post_decision("hide", post)
    suspend_user()

    undo_hide(**describe_target(user))

    assert get_status(post) == "hidden"
