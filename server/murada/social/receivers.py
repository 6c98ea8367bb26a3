from typing import Any

from django.dispatch import receiver

from murada.accounts.models import User
from murada.accounts.signals import user_changed
from murada.common.jobs import enqueue_on_commit
from murada.social.tasks import approve_pending_follows


@receiver(user_changed)
def handle_user_changed(user: User, changed_fields: set[str], **kwargs: Any) -> None:
    # This transaction holds the user's row, so locking the followers here could deadlock.
    if "profile_public" in changed_fields and user.profile_public:
        enqueue_on_commit(approve_pending_follows, user.id)
