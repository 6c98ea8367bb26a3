import pytest
from django.contrib import admin
from django.urls import reverse

from murada.accounts.tests.factories import UserFactory
from murada.moderation.tests.reports import add_reports, get_status
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def operator_client(client):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


@pytest.mark.parametrize("model", admin.site._registry, ids=lambda model: model.__name__)
def test_list_page_opens(operator_client, model):
    add_reports(MuralFactory(), 1)
    url = reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_changelist")

    assert operator_client.get(url).status_code == 200


def test_operator_hides_a_reported_item(operator_client):
    mural = MuralFactory()
    add_reports(mural, 1)

    operator_client.post(
        reverse("admin:moderation_report_changelist"),
        {"action": "hide_items", "_selected_action": [mural.reports.get().id]},
    )

    assert get_status(mural) == "hidden"
