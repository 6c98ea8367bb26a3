import pytest

from murada.accounts.tests.factories import UserFactory
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("path", ["mural/?q=cat", "mural/{id}/change/", "tag/"])
def test_admin_page_renders(client, path):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))

    assert client.get(f"/admin/murals/{path.format(id=MuralFactory().id)}").status_code == 200
