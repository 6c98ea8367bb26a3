"""A moderator's decisions. Each closes all of an item's open reports, and a replay does nothing."""

from collections.abc import Iterator
from uuid import UUID

from django.db import transaction

from murada.accounts.models import User
from murada.accounts.models.user import UserStatus
from murada.accounts.services.sessions import end_user_sessions
from murada.accounts.services.users import update_user
from murada.moderation.models import ReportState, Target
from murada.moderation.services.reports import should_auto_hide
from murada.moderation.services.targets import lock_target, set_target_hidden


@transaction.atomic
def hide_reported_item(*, target_type: str, target_id: UUID) -> None:
    """Hiding a user suspends the account and hides everything that it has posted."""
    target = lock_target(target_type=target_type, target_id=target_id)
    if not _close_reports(target, ReportState.OPEN, ReportState.HIDDEN):
        return
    if not isinstance(target, User):
        set_target_hidden(target=target, is_hidden=True)
    elif target.status != UserStatus.DELETED:
        _suspend_user(target)


@transaction.atomic
def dismiss_reports(*, target_type: str, target_id: UUID) -> None:
    target = lock_target(target_type=target_type, target_id=target_id)
    if _close_reports(target, ReportState.OPEN, ReportState.DISMISSED):
        set_target_hidden(target=target, is_hidden=False)


@transaction.atomic
def undo_hide(*, target_type: str, target_id: UUID) -> None:
    """Reverses a Hide. A reinstated user's posts return, unless their own reports hide them."""
    target = lock_target(target_type=target_type, target_id=target_id)
    if not _close_reports(target, ReportState.HIDDEN, ReportState.DISMISSED):
        return
    set_target_hidden(target=target, is_hidden=False)
    if isinstance(target, User):
        for post in _iterate_posts(target):
            has_upheld_report = post.reports.filter(state=ReportState.HIDDEN).exists()
            if not has_upheld_report and not should_auto_hide(post):
                set_target_hidden(target=post, is_hidden=False)


def _close_reports(target: Target, previous_state: str, state: str) -> bool:
    """Returns whether any report was in `previous_state`."""
    if not target.reports.filter(state=previous_state).update(state=state):
        return False
    target.open_report_count = 0
    target.is_auto_hide_exempt = state == ReportState.DISMISSED
    target.save(update_fields=["open_report_count", "is_auto_hide_exempt"])
    return True


def _suspend_user(user: User) -> None:
    """The posts' own reports stay open, since nobody has reviewed them."""
    update_user(user=user, status=UserStatus.SUSPENDED)
    end_user_sessions(user=user)
    for post in _iterate_posts(user):
        set_target_hidden(target=post, is_hidden=True)


def _iterate_posts(user: User) -> Iterator[Target]:
    yield from user.comments.order_by("id")
    yield from user.murals.order_by("id")
    yield from user.routes.order_by("id")
