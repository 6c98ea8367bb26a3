from importlib import import_module

import pytest
from django.apps import apps

from murada.accounts.tests.factories import UserFactory
from murada.common.tests.rows import reload_row

pytestmark = pytest.mark.django_db

migration = import_module("murada.accounts.migrations.0005_visible_email_characters")


def test_stored_address_loses_its_invisible_characters():
    user = UserFactory(email="name@example.com\u200b")

    migration.remove_format_characters(apps, None)

    assert reload_row(user).email == "name@example.com"


def test_stored_address_is_kept_when_another_account_has_the_clean_one():
    UserFactory(email="name@example.com")
    user = UserFactory(email="name@example.com\u200b")

    migration.remove_format_characters(apps, None)

    assert reload_row(user).email == user.email
