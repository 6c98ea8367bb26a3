import pytest

from murada.accounts.tests.factories import UserFactory
from murada.murals.tests.factories import CommentFactory, MuralFactory
from murada.routes.tests.factories import RouteFactory


@pytest.fixture(params=[MuralFactory, RouteFactory, CommentFactory, UserFactory])
def target(request, db):
    return request.param()


@pytest.fixture
def moderator_client(create_client, db):
    return create_client(UserFactory(is_moderator=True))
