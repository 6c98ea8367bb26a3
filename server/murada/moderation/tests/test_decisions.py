import pytest

from murada.moderation.tests.reports import add_reports, describe_target, get_status
from murada.murals.services.murals import update_mural
from murada.murals.tests.factories import MuralFactory
from murada.routes.tests.factories import RouteFactory

pytestmark = pytest.mark.django_db


def test_dismiss_restores_the_item(post_decision, target):
    expected_status = target.status
    add_reports(target)

    post_decision("dismiss", target)

    assert get_status(target) == expected_status


def test_dismiss_restores_a_route_stop(post_decision, guest_client):
    murals = MuralFactory.create_batch(2)
    route = RouteFactory(murals=murals)
    add_reports(murals[0])

    post_decision("dismiss", murals[0])

    assert len(guest_client.get(f"/routes/{route.id}").json()["stops"]) == 2


def test_dismissed_item_is_exempt_from_automatic_hiding(post_decision):
    mural = MuralFactory()
    add_reports(mural)
    post_decision("dismiss", mural)

    add_reports(mural)

    assert get_status(mural) == "active"


def test_edit_ends_the_exemption(post_decision):
    mural = MuralFactory()
    add_reports(mural)
    post_decision("dismiss", mural)
    update_mural(owner=mural.owner, mural_id=mural.id, title="Edited")

    add_reports(mural)

    assert get_status(mural) == "hidden"


def test_hide_needs_only_one_report(post_decision):
    mural = MuralFactory()
    add_reports(mural, 1)

    post_decision("hide", mural)

    assert get_status(mural) == "hidden"


def test_hide_does_nothing_without_an_open_report(post_decision):
    mural = MuralFactory()

    post_decision("hide", mural)

    assert get_status(mural) == "active"


@pytest.mark.parametrize("name", ["hide", "dismiss"])
def test_decision_empties_the_queue(post_decision, moderator_client, name):
    mural = MuralFactory()
    add_reports(mural)

    post_decision(name, mural)

    assert moderator_client.get("/moderation/queue").json()["results"] == []


@pytest.mark.parametrize("name", ["hide", "dismiss"])
def test_other_users_get_403(user_client, name):
    response = user_client.post(f"/moderation/{name}", describe_target(MuralFactory()))

    assert response.status_code == 403
