"""Follows between users. Each write locks both users in id order, which rules out deadlocks."""

from contextlib import suppress
from typing import NamedTuple
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.db.models.functions import Greatest

from murada.accounts.follow_status import FollowState, build_follow_status
from murada.accounts.models import User, UserFollow
from murada.accounts.models.relationships import FollowStatus
from murada.accounts.models.user import NotificationType
from murada.accounts.signals import follow_ended
from murada.common.errors import ApiError
from murada.notifications.services.direct import create_notification
from murada.social.services.receipts import record_toggle


class FollowResult(NamedTuple):
    status: FollowState
    follower_count: int


def lock_users(*user_ids: UUID) -> None:
    users = User.objects.filter(id__in=user_ids).order_by("id").select_for_update(no_key=True)
    list(users.values_list("id"))


@transaction.atomic
def follow_user(*, write_id: UUID, follower: User, followee_id: UUID) -> FollowResult:
    if followee_id == follower.id:
        message = "target_id is the signed-in user."
        raise ApiError("cannot_follow_self", message, field="target_id")
    is_new = record_toggle(write_id=write_id, user=follower, signature=f"follow:{followee_id}")
    lock_users(follower.id, followee_id)
    followee = (
        User.objects.filter_visible(follower)
        .annotate(follow_status=build_follow_status(follower))
        .get(id=followee_id)
    )
    if not is_new or followee.follow_status != FollowState.NONE:
        return FollowResult(followee.follow_status, followee.follower_count)
    if not followee.profile_public:
        _create_follow(follower, followee, FollowStatus.PENDING, NotificationType.FOLLOW_REQUEST)
        return FollowResult(FollowState.PENDING, followee.follower_count)
    follow = _create_follow(follower, followee, FollowStatus.ACCEPTED, NotificationType.FOLLOW)
    _change_follow_counts(follow, 1)
    return FollowResult(FollowState.ACCEPTED, followee.follower_count + 1)


@transaction.atomic
def approve_follow_request(*, follower_id: UUID, followee_id: UUID) -> None:
    """Raises UserFollow.DoesNotExist when the follower has withdrawn the request."""
    lock_users(follower_id, followee_id)
    follow = UserFollow.objects.get(follower_id=follower_id, followee_id=followee_id)
    if follow.status == FollowStatus.ACCEPTED:
        return
    follow.status = FollowStatus.ACCEPTED
    follow.save(update_fields=["status"])
    _change_follow_counts(follow, 1)
    # Replaces the request in the list. It is read, because it results from the recipient's action.
    create_notification(
        recipient_id=followee_id,
        notification_type=NotificationType.FOLLOW,
        actor_id=follower_id,
        is_read=True,
    )


@transaction.atomic
def decline_follow_request(*, follower_id: UUID, followee_id: UUID) -> None:
    lock_users(follower_id, followee_id)
    UserFollow.objects.filter(
        follower_id=follower_id, followee_id=followee_id, status=FollowStatus.PENDING
    ).delete()


@transaction.atomic
def end_follow(*, follower_id: UUID, followee_id: UUID) -> None:
    """Unfollows, withdraws a request or removes a follower. Does nothing without a follow."""
    lock_users(follower_id, followee_id)
    follow = UserFollow.objects.filter(follower_id=follower_id, followee_id=followee_id).first()
    if follow is None:
        return
    follow.delete()
    if follow.status == FollowStatus.ACCEPTED:
        _change_follow_counts(follow, -1)
        follow_ended.send(UserFollow, follower_id=follower_id, followee_id=followee_id)


def approve_requests_of_public_profiles(*, followee_id: UUID | None = None) -> None:
    """Approves each request in its own transaction, so that only two users are locked at once."""
    follows = UserFollow.objects.filter(status=FollowStatus.PENDING, followee__profile_public=True)
    if followee_id is not None:
        follows = follows.filter(followee_id=followee_id)
    for follow in follows:
        with suppress(UserFollow.DoesNotExist):
            approve_follow_request(follower_id=follow.follower_id, followee_id=follow.followee_id)


def _create_follow(
    follower: User, followee: User, status: FollowStatus, notification_type: NotificationType
) -> UserFollow:
    create_notification(
        recipient_id=followee.id, notification_type=notification_type, actor_id=follower.id
    )
    return UserFollow.objects.create(follower=follower, followee=followee, status=status)


def _change_follow_counts(follow: UserFollow, count_change: int) -> None:
    User.objects.filter(id=follow.follower_id).update(
        following_count=Greatest(F("following_count") + count_change, 0)
    )
    User.objects.filter(id=follow.followee_id).update(
        follower_count=Greatest(F("follower_count") + count_change, 0)
    )
