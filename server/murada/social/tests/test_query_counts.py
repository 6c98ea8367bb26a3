import pytest

from murada.accounts.tests.factories import BlockFactory, UserFollowFactory
from murada.murals.models import MuralSave
from murada.murals.tests.factories import CommentFactory, MuralFactory
from murada.routes.models import RouteFollow, RouteSave
from murada.routes.tests.factories import RouteFactory

pytestmark = pytest.mark.django_db


def create_row_in_each_list(user, mural):
    followee = UserFollowFactory(follower=user).followee
    UserFollowFactory(followee=user)
    UserFollowFactory(followee=user, status="pending")
    BlockFactory(blocker=user)
    CommentFactory(mural=mural)
    for owner in (user, followee):
        saved_mural = MuralFactory(owner=owner, artist=followee)
        MuralSave.objects.create(user=user, mural=saved_mural)
        route = RouteFactory(owner=owner, murals=[mural, saved_mural])
        RouteSave.objects.create(user=user, route=route)
        RouteFollow.objects.create(user=user, route=route)


@pytest.mark.parametrize(
    "path_template",
    [
        "/feed",
        "/blocks",
        "/me/follow-requests",
        "/me/followed-routes",
        "/me/saved-murals",
        "/me/saved-routes",
        "/murals/{mural.id}/comments",
        "/users/{user.handle}",
        "/users/{user.handle}/murals",
        "/users/{user.handle}/routes",
        "/users/{user.handle}/followers",
        "/users/{user.handle}/following",
    ],
)
def test_query_count_does_not_grow_with_rows(user, user_client, count_queries, path_template):
    mural = MuralFactory()
    path = path_template.format(user=user, mural=mural)
    create_row_in_each_list(user, mural)
    expected_count = count_queries(user_client, path)
    create_row_in_each_list(user, mural)

    assert count_queries(user_client, path) == expected_count
