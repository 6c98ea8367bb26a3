"""The job that erases an account. Every step can be repeated, so a crash loses no work."""

import logging
from datetime import timedelta
from uuid import UUID

import requests
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import F, Q
from django.db.models.functions import Greatest
from django.utils import timezone

from murada.accounts.models import User, UserFollow
from murada.accounts.providers import apple
from murada.accounts.services.avatars import get_avatar_key
from murada.murals.models import Like, Mural, MuralSave
from murada.murals.models.comment import CommentStatus
from murada.murals.services.owners import detach_user_murals
from murada.privacy.models import AccountDeletion, MuralDisposal
from murada.routes.services.status import erase_user_routes
from murada.social.services.comments import recount_comments
from murada.social.services.follows import end_follow

logger = logging.getLogger(__name__)

STALL_TIMEOUT = timedelta(minutes=2)
REVOCATION_RETRY_PERIOD = timedelta(days=7)


@transaction.atomic
def remove_user_content(*, user: User, mural_disposal: str) -> None:
    """Removes the user's routes, murals, credits and comment bodies for every viewer."""
    erase_user_routes(user=user)
    detach_user_murals(user=user, should_keep_public=mural_disposal == MuralDisposal.ANONYMIZE)
    user.comments.update(status=CommentStatus.DELETED, body="")


def erase_account(*, deletion_id: int) -> None:
    deletion = AccountDeletion.objects.filter(id=deletion_id).select_related("user").first()
    if deletion is None:
        return
    if deletion.avatar_id is not None:
        default_storage.delete(get_avatar_key(deletion.avatar_id))
    if deletion.user is not None:
        _erase_user(deletion.user, deletion.mural_disposal)
    is_revocation_abandoned = deletion.created_at < timezone.now() - REVOCATION_RETRY_PERIOD
    if _revoke_apple_tokens(deletion.apple_tokens) or is_revocation_abandoned:
        deletion.delete()


def list_stalled_deletion_ids() -> list[int]:
    deletions = AccountDeletion.objects.filter(created_at__lt=timezone.now() - STALL_TIMEOUT)
    return list(deletions.values_list("id", flat=True))


def _erase_user(user: User, mural_disposal: str) -> None:
    # A write that was in flight during the deletion request may have added content since.
    remove_user_content(user=user, mural_disposal=mural_disposal)
    for follow in UserFollow.objects.filter(Q(follower=user) | Q(followee=user)):
        end_follow(follower_id=follow.follower_id, followee_id=follow.followee_id)
    for mural_id in user.like_set.values_list("mural_id", flat=True):
        _remove_reaction(Like, "like_count", user, mural_id)
    for mural_id in user.muralsave_set.values_list("mural_id", flat=True):
        _remove_reaction(MuralSave, "save_count", user, mural_id)
    for mural_id in user.comments.values_list("mural_id", flat=True).distinct():
        recount_comments(mural_id=mural_id)
    # The reports stay, without their reporter, so that the moderators' queue loses no item.
    user.sent_reports.update(note="")
    user.delete()


@transaction.atomic
def _remove_reaction(
    model: type[Like | MuralSave], counter_name: str, user: User, mural_id: UUID
) -> None:
    deleted_count, _ = model.objects.filter(user=user, mural_id=mural_id).delete()
    counter = Greatest(F(counter_name) - deleted_count, 0)
    Mural.objects.filter(id=mural_id).update(**{counter_name: counter})


def _revoke_apple_tokens(tokens: list[str]) -> bool:
    """Returns whether Apple confirmed every revocation."""
    try:
        for token in tokens:
            apple.revoke_token(token)
    except requests.RequestException as error:
        logger.warning("Apple did not revoke a deleted account's token: %s", error)
        return False
    return True
