from uuid import uuid4

import pytest

from murada.moderation.models import Report
from murada.moderation.tests.reports import add_reports, describe_target, get_status
from murada.moderation.views import ReportThrottle
from murada.murals.tests.factories import CommentFactory, MuralFactory

pytestmark = pytest.mark.django_db


def post_report(client, target, **values):
    body = {"id": uuid4(), "reason": "spam", **describe_target(target), **values}
    return client.post("/reports", body)


def test_two_reports_do_not_hide_the_item(target):
    add_reports(target, 2)

    assert get_status(target) != "hidden"


def test_third_report_hides_the_item(user_client, target):
    add_reports(target, 2)

    post_report(user_client, target)

    assert get_status(target) == "hidden"


def test_one_reporter_counts_once(user_client):
    mural = MuralFactory()

    for _ in range(3):
        post_report(user_client, mural)

    assert Report.objects.count() == 1


def test_replay_succeeds_after_the_report_has_hidden_the_item(user_client):
    mural, report_id = MuralFactory(), uuid4()
    add_reports(mural, 2)
    post_report(user_client, mural, id=report_id)

    assert post_report(user_client, mural, id=report_id).status_code == 201


def test_hidden_comment_leaves_the_comment_count():
    comment = CommentFactory(mural=MuralFactory(comment_count=1))

    add_reports(comment)

    comment.mural.refresh_from_db()
    assert comment.mural.comment_count == 0


def test_own_item_is_refused(user, user_client):
    response = post_report(user_client, MuralFactory(owner=user))

    assert response.json()["code"] == "cannot_report_self"


def test_invisible_item_gets_404(user_client):
    assert post_report(user_client, MuralFactory(visibility="private")).status_code == 404


def test_guest_gets_401(guest_client):
    assert post_report(guest_client, MuralFactory()).status_code == 401


def test_reports_past_the_rate_get_429(user_client, monkeypatch):
    monkeypatch.setitem(ReportThrottle.THROTTLE_RATES, "report", "1/hour")
    post_report(user_client, MuralFactory())

    assert post_report(user_client, MuralFactory()).status_code == 429


def test_reports_of_deleted_accounts_do_not_count_towards_hiding(user_client):
    mural = MuralFactory()
    add_reports(mural, 2)
    Report.objects.update(reporter=None)

    post_report(user_client, mural)

    assert get_status(mural) == "active"
