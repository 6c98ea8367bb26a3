from django.db import transaction

from murada.accounts.models import SignInLink, User
from murada.accounts.models.user import UserStatus
from murada.accounts.services.sessions import end_user_sessions
from murada.accounts.services.users import update_user
from murada.common.jobs import enqueue_on_commit
from murada.common.locks import lock_row
from murada.privacy import tasks
from murada.privacy.models import AccountDeletion
from murada.privacy.services.erasure import remove_user_content


@transaction.atomic
def delete_account(*, user: User, mural_disposal: str) -> None:
    """Removes the account from every response now, and leaves files and counters to a job."""
    user = lock_row(User.objects.all(), user.id)
    if user.status == UserStatus.DELETED:
        return
    revocable_identities = user.identities.exclude(revocation_token="")
    deletion = AccountDeletion.objects.create(
        user=user,
        mural_disposal=mural_disposal,
        avatar_id=user.avatar_id,
        apple_tokens=list(revocable_identities.values_list("revocation_token", flat=True)),
    )
    _clear_identifiers(user)
    end_user_sessions(user=user)
    remove_user_content(user=user, mural_disposal=mural_disposal)
    enqueue_on_commit(tasks.erase_account, deletion.id)


def _clear_identifiers(user: User) -> None:
    """Frees the address, handle and identities, so that signing in again starts a new account."""
    user.identities.all().delete()
    SignInLink.objects.filter(email=user.email).delete()
    update_user(
        user=user,
        status=UserStatus.DELETED,
        email=f"{user.id}@deleted.invalid",
        # User ids are public. No user can choose a handle with a hyphen, so this one is free.
        handle=f"-{user.id.hex[:29]}",
        display_name="",
        bio="",
        avatar_id=None,
    )
