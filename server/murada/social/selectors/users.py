"""Lists of users, each ordered by its newest relationship."""

from django.db.models import F

from murada.accounts.follow_status import build_follow_status
from murada.accounts.models import User
from murada.accounts.models.relationships import FollowStatus
from murada.accounts.models.user import UserQuerySet, UserStatus


def list_followers(
    *, viewer: User | None, followee: User, status: FollowStatus = FollowStatus.ACCEPTED
) -> UserQuerySet:
    users = User.objects.filter_visible(viewer).filter(
        outgoing_follows__followee=followee, outgoing_follows__status=status
    )
    return _select_user_rows(users, viewer, "outgoing_follows")


def list_followees(*, viewer: User | None, follower: User) -> UserQuerySet:
    users = User.objects.filter_visible(viewer).filter(
        incoming_follows__follower=follower, incoming_follows__status=FollowStatus.ACCEPTED
    )
    return _select_user_rows(users, viewer, "incoming_follows")


def list_blocked_users(*, blocker: User) -> UserQuerySet:
    users = User.objects.exclude(status=UserStatus.DELETED).filter(incoming_blocks__blocker=blocker)
    return _select_user_rows(users, blocker, "incoming_blocks")


def _select_user_rows(users: UserQuerySet, viewer: User | None, relation: str) -> UserQuerySet:
    return users.annotate(
        follow_status=build_follow_status(viewer), relationship_id=F(f"{relation}__id")
    ).order_by("-relationship_id")
