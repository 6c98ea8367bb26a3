import pytest

from murada.moderation.tests.reports import add_reports
from murada.murals.models import Mural
from murada.murals.tests.factories import CommentFactory, MuralFactory
from murada.routes.tests.factories import RouteFactory

pytestmark = pytest.mark.django_db


def list_items(client):
    return client.get("/moderation/queue").json()["results"]


def test_lists_an_item_once_with_its_preview(moderator_client, target):
    add_reports(target)

    [item] = list_items(moderator_client)

    assert item[item["target_type"]]["id"] == str(target.id)


def test_reports_do_not_name_their_reporter(moderator_client):
    add_reports(MuralFactory(), 1)

    [report] = list_items(moderator_client)[0]["reports"]

    assert set(report) == {"id", "reason", "note", "created_at"}


@pytest.mark.parametrize("change", [{"status": "deleted"}, {"visibility": "private"}])
def test_omits_an_item_that_its_owner_deleted_or_made_private(moderator_client, change):
    add_reports(MuralFactory())
    Mural.objects.update(**change)

    assert list_items(moderator_client) == []


def test_other_users_get_403(user_client):
    assert user_client.get("/moderation/queue").status_code == 403


def test_query_count_does_not_grow_with_rows(moderator_client, count_queries):
    add_reports(RouteFactory())
    expected_count = count_queries(moderator_client, "/moderation/queue")
    for factory in (MuralFactory, RouteFactory, CommentFactory):
        add_reports(factory(), 2)

    assert count_queries(moderator_client, "/moderation/queue") == expected_count
