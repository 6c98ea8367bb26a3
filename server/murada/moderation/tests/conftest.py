import pytest

from murada.accounts.tests.factories import UserFactory
from murada.moderation.tests.reports import describe_target
from murada.murals.tests.factories import CommentFactory, MuralFactory
from murada.routes.tests.factories import RouteFactory


@pytest.fixture(params=[MuralFactory, RouteFactory, CommentFactory, UserFactory])
def target(request, db):
    return request.param()


@pytest.fixture
def moderator_client(create_client, db):
    return create_client(UserFactory(is_moderator=True))


@pytest.fixture
def post_decision(moderator_client):
    return lambda name, target: moderator_client.post(
        f"/moderation/{name}", describe_target(target)
    )
