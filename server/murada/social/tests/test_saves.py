import pytest

from murada.accounts.tests.factories import UserFactory
from murada.common.tests.rows import list_ids
from murada.murals.tests.factories import MuralFactory
from murada.routes.tests.factories import RouteFactory
from murada.social.tests.helpers import list_result_ids, put_save

pytestmark = [
    pytest.mark.django_db,
    pytest.mark.parametrize(
        ("factory", "list_path"),
        [(MuralFactory, "/me/saved-murals"), (RouteFactory, "/me/saved-routes")],
    ),
]


def test_repeated_save_is_counted_once(user_client, factory, list_path):
    item = factory()
    put_save(user_client, item)

    assert put_save(user_client, item).json() == {"is_saved": True, "save_count": 1}


def test_list_holds_own_saves_latest_first(user_client, create_client, factory, list_path):
    older_item, newer_item = factory.create_batch(2)
    put_save(create_client(UserFactory()), older_item)
    put_save(user_client, newer_item)
    put_save(user_client, older_item)

    assert list_result_ids(user_client, list_path) == list_ids([older_item, newer_item])


def test_unsaved_item_leaves_the_list(user_client, factory, list_path):
    item = factory()
    put_save(user_client, item)

    put_save(user_client, item, is_saved=False)

    assert list_result_ids(user_client, list_path) == []


def test_item_made_private_leaves_the_list(user_client, factory, list_path):
    item = factory()
    put_save(user_client, item)

    type(item).objects.update(visibility="private")

    assert list_result_ids(user_client, list_path) == []
