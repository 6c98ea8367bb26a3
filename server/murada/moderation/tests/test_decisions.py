import pytest

from murada.accounts.services.sessions import start_session
from murada.moderation.services.decisions import undo_hide
from murada.moderation.tests.reports import add_reports, describe_target, get_status
from murada.murals.services.murals import update_mural
from murada.murals.tests.factories import CommentFactory, MuralFactory
from murada.routes.tests.factories import RouteFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def decide(moderator_client):
    return lambda name, target: moderator_client.post(
        f"/moderation/{name}", describe_target(target)
    )


def test_dismiss_restores_the_item(decide, target):
    expected_status = target.status
    add_reports(target)

    decide("dismiss", target)

    assert get_status(target) == expected_status


def test_dismiss_restores_a_route_stop(decide, guest_client):
    murals = MuralFactory.create_batch(2)
    route = RouteFactory(murals=murals)
    add_reports(murals[0])

    decide("dismiss", murals[0])

    assert len(guest_client.get(f"/routes/{route.id}").json()["stops"]) == 2


def test_dismissed_item_is_exempt_from_automatic_hiding(decide):
    mural = MuralFactory()
    add_reports(mural)
    decide("dismiss", mural)

    add_reports(mural)

    assert get_status(mural) == "active"


def test_edit_ends_the_exemption(decide):
    mural = MuralFactory()
    add_reports(mural)
    decide("dismiss", mural)
    update_mural(owner=mural.owner, mural_id=mural.id, title="Edited")

    add_reports(mural)

    assert get_status(mural) == "hidden"


def test_hide_needs_only_one_report(decide):
    mural = MuralFactory()
    add_reports(mural, 1)

    decide("hide", mural)

    assert get_status(mural) == "hidden"


def test_hide_does_nothing_without_an_open_report(decide):
    mural = MuralFactory()

    decide("hide", mural)

    assert get_status(mural) == "active"


@pytest.mark.parametrize("name", ["hide", "dismiss"])
def test_decision_empties_the_queue(decide, moderator_client, name):
    mural = MuralFactory()
    add_reports(mural)

    decide(name, mural)

    assert moderator_client.get("/moderation/queue").json()["results"] == []


@pytest.mark.parametrize("name", ["hide", "dismiss"])
def test_other_users_get_403(user_client, name):
    response = user_client.post(f"/moderation/{name}", describe_target(MuralFactory()))

    assert response.status_code == 403


class TestReportedUser:
    @pytest.fixture
    def headers(self, user):
        add_reports(user)
        return {"Authorization": f"Bearer {start_session(user=user).access}"}

    def test_stays_signed_in_until_a_moderator_decides(self, guest_client, headers):
        assert guest_client.get("/me", headers=headers).status_code == 200

    def test_hide_ends_the_sessions(self, decide, user, guest_client, headers):
        decide("hide", user)

        assert guest_client.get("/me", headers=headers).status_code == 401

    def test_hide_hides_the_posts(self, decide, user):
        posts = [MuralFactory(owner=user), RouteFactory(owner=user), CommentFactory(author=user)]
        add_reports(user)

        decide("hide", user)

        assert [get_status(post) for post in posts] == ["hidden"] * 3

    def test_undo_restores_only_the_posts_that_the_suspension_hid(self, decide, user):
        murals = MuralFactory.create_batch(2, owner=user)
        add_reports(murals[1])
        add_reports(user)
        decide("hide", user)

        undo_hide(**describe_target(user))

        assert [get_status(mural) for mural in murals] == ["active", "hidden"]
