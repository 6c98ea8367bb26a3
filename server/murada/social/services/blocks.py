from uuid import UUID

from django.db import transaction
from django.db.models import Q

from murada.accounts.models import Block, User
from murada.accounts.models.user import UserStatus
from murada.accounts.signals import user_blocked, user_unblocked
from murada.common.errors import ApiError
from murada.routes.models import RouteFollow
from murada.social.services.follows import end_follow, lock_users
from murada.social.services.reactions import unfollow_route


@transaction.atomic
def block_user(*, blocker: User, blocked_id: UUID) -> None:
    """Blocks the user and ends both users' follows of each other and of each other's routes."""
    if blocked_id == blocker.id:
        raise ApiError("cannot_block_self", "user_id is the signed-in user.", field="user_id")
    lock_users(blocker.id, blocked_id)
    blocked = User.objects.exclude(status=UserStatus.DELETED).get(id=blocked_id)
    _, is_created = Block.objects.get_or_create(blocker=blocker, blocked=blocked)
    if not is_created:
        return
    # Its receivers lock murals, which every write locks before routes.
    user_blocked.send(Block, blocker_id=blocker.id, blocked_id=blocked.id)
    end_follow(follower_id=blocker.id, followee_id=blocked.id)
    end_follow(follower_id=blocked.id, followee_id=blocker.id)
    route_follows = RouteFollow.objects.filter(
        Q(user=blocker, route__owner=blocked) | Q(user=blocked, route__owner=blocker)
    )
    for route_follow in route_follows.order_by("route_id"):
        unfollow_route(user_id=route_follow.user_id, route_id=route_follow.route_id)


@transaction.atomic
def unblock_user(*, blocker: User, blocked_id: UUID) -> None:
    lock_users(blocker.id, blocked_id)
    deleted_count, _ = Block.objects.filter(blocker=blocker, blocked_id=blocked_id).delete()
    if deleted_count:
        user_unblocked.send(Block, blocker_id=blocker.id, blocked_id=blocked_id)
