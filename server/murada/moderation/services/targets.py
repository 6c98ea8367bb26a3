"""What differs between the four kinds of reported item."""

from typing import Any
from uuid import UUID

from murada.accounts.models import User
from murada.accounts.models.content import ContentStatus
from murada.accounts.models.user import UserStatus
from murada.accounts.services.users import update_user
from murada.common.locks import lock_row
from murada.moderation.models import ReportTargetType, Target
from murada.murals.models import Comment, Mural
from murada.murals.services.murals import set_mural_hidden
from murada.routes.models import Route
from murada.routes.services.status import set_route_status
from murada.social.services.comments import set_comment_hidden

MODEL_BY_TARGET_TYPE: dict[str, Any] = {
    ReportTargetType.MURAL: Mural,
    ReportTargetType.ROUTE: Route,
    ReportTargetType.COMMENT: Comment,
    ReportTargetType.USER: User,
}


def lock_target(*, target_type: str, target_id: UUID, viewer: User | None = None) -> Target:
    """With a `viewer`, raises ObjectDoesNotExist for an item that they may not see."""
    manager = MODEL_BY_TARGET_TYPE[target_type].objects
    targets = manager.filter_visible(viewer) if viewer else manager.all()
    target: Target = lock_row(targets, target_id)
    return target


def get_responsible_user_id(target: Target) -> UUID | None:
    if isinstance(target, User):
        return target.id
    return target.author_id if isinstance(target, Comment) else target.owner_id


def set_target_hidden(*, target: Target, is_hidden: bool) -> None:
    """A deleted item stays deleted, and a suspended user's post stays hidden."""
    if not is_hidden and not isinstance(target, User) and _is_by_suspended_user(target):
        return
    match target:
        case Mural():
            set_mural_hidden(mural_id=target.id, is_hidden=is_hidden)
        case Route():
            status = ContentStatus.HIDDEN if is_hidden else ContentStatus.ACTIVE
            set_route_status(route=target, status=status)
        case Comment():
            set_comment_hidden(comment_id=target.id, is_hidden=is_hidden)
        case User() if target.status != UserStatus.DELETED:
            update_user(user=target, status=UserStatus.HIDDEN if is_hidden else UserStatus.ACTIVE)


def _is_by_suspended_user(post: Target) -> bool:
    user_id = get_responsible_user_id(post)
    return User.objects.filter(status=UserStatus.SUSPENDED, id__in=[user_id]).exists()
