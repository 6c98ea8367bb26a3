from django.db import models
from django.db.models import Expression, F, Value
from django.db.models.functions import Coalesce

from murada.accounts.models import User, UserFollow
from murada.common.queries import SelectColumn


class FollowState(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    ACCEPTED = "accepted"


def build_follow_status(viewer: User | None, user_field: str = "id") -> Expression:
    """Returns an annotation with the FollowState from `viewer` to the user in `user_field`."""
    no_follow = Value(FollowState.NONE.value)
    if viewer is None:
        return no_follow
    status = SelectColumn(UserFollow, "status", follower_id=viewer.id, followee_id=F(user_field))
    return Coalesce(status, no_follow)
