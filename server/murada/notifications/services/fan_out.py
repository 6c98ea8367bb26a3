"""Notifies followers in batches. Each batch commits with the FanOut's cursor."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from murada.accounts.models import UserFollow
from murada.accounts.models.content import IS_LIVE, Content, Visibility
from murada.accounts.models.relationships import match_blocked
from murada.accounts.models.user import ENABLED_USER_STATUSES
from murada.murals.models import Mural
from murada.notifications.models import FanOut, Notification
from murada.notifications.services.direct import build_notification_event
from murada.realtime.events import Event, publish_user_events
from murada.routes.models import Route

BATCH_SIZE = 1000
STALL_TIMEOUT = timedelta(minutes=1)


def list_stalled_fan_out_ids() -> list[int]:
    stalled_fan_outs = FanOut.objects.filter(updated_at__lt=timezone.now() - STALL_TIMEOUT)
    return list(stalled_fan_outs.values_list("id", flat=True))


@transaction.atomic
def process_fan_out_batch(*, fan_out_id: int) -> bool:
    """Notifies the next BATCH_SIZE followers and returns whether more may remain."""
    fan_out = FanOut.objects.select_for_update(skip_locked=True).filter(id=fan_out_id).first()
    if fan_out is None:
        return False
    follows = _filter_audience_follows(fan_out).filter(id__gt=fan_out.last_follow_id)
    rows = list(
        follows.order_by("id").values_list(
            "id", "follower_id", "follower__disabled_notification_types"
        )[:BATCH_SIZE]
    )
    _notify_followers(fan_out, {follower_id: types for _, follower_id, types in rows})
    if len(rows) < BATCH_SIZE:
        fan_out.delete()
        return False
    fan_out.last_follow_id = rows[-1][0]
    fan_out.updated_at = timezone.now()
    fan_out.save(update_fields=["last_follow_id", "updated_at"])
    return True


def _filter_audience_follows(fan_out: FanOut) -> QuerySet[UserFollow]:
    """Returns the follows of the actor whose followers may see the target now."""
    target = _find_shared_target(fan_out)
    if target is None or target.owner_id is None:
        return UserFollow.objects.none()
    follows = UserFollow.objects.filter_accepted().filter(
        followee_id=fan_out.actor_id, follower__status__in=ENABLED_USER_STATUSES
    )
    if fan_out.actor_id == target.owner_id:
        # The credited artist gets the credit notification instead.
        artist_id = target.artist_id if isinstance(target, Mural) else None
        return follows.exclude(follower_id=artist_id) if artist_id else follows
    if target.visibility != Visibility.PUBLIC:
        return UserFollow.objects.none()
    return _exclude_owner_relationships(follows, owner_id=target.owner_id)


def _find_shared_target(fan_out: FanOut) -> Content | None:
    targets = Mural.objects.all() if fan_out.mural_id else Route.objects.all()
    shared_targets = targets.filter(IS_LIVE).exclude(visibility=Visibility.PRIVATE)
    return shared_targets.filter(id=fan_out.target_id).first()


def _exclude_owner_relationships(
    follows: QuerySet[UserFollow], *, owner_id: UUID
) -> QuerySet[UserFollow]:
    """Drops the owner, users blocked either way, and those whom the owner's fan-out notifies."""
    owner_follows = UserFollow.objects.filter_accepted().filter(
        followee_id=owner_id, follower_id=OuterRef("follower_id")
    )
    return follows.filter(~Exists(owner_follows), ~match_blocked("follower_id", owner_id)).exclude(
        follower_id=owner_id
    )


def _notify_followers(fan_out: FanOut, disabled_types_by_user_id: dict[UUID, list[str]]) -> None:
    activity = {
        "type": fan_out.type,
        "actor_id": fan_out.actor_id,
        "mural_id": fan_out.mural_id,
        "route_id": fan_out.route_id,
    }
    # A credit that is removed and set again starts a second fan-out over the same followers.
    existing_notifications = Notification.objects.filter(
        **activity, recipient_id__in=disabled_types_by_user_id
    )
    notified_ids = set(existing_notifications.values_list("recipient_id", flat=True))
    notifications = [
        Notification(**activity, recipient_id=user_id)
        for user_id, disabled_types in disabled_types_by_user_id.items()
        if fan_out.type not in disabled_types and user_id not in notified_ids
    ]
    Notification.objects.bulk_create(notifications, ignore_conflicts=True)

    feed_event: Event = {
        "type": "feed",
        "target_type": fan_out.target_type.value,
        "target_id": str(fan_out.target_id),
    }
    events_by_user_id = {user_id: [feed_event] for user_id in disabled_types_by_user_id}
    for notification in notifications:
        events_by_user_id[notification.recipient_id].append(build_notification_event(notification))
    publish_user_events(events_by_user_id)
