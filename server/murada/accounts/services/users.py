from typing import Any

from django.db import IntegrityError, transaction

from murada.accounts.models import User
from murada.accounts.models.user import normalize_email
from murada.accounts.signals import user_changed
from murada.common.errors import ApiError
from murada.common.locks import lock_row

REPORTABLE_FIELDS = {"avatar_id", "bio", "display_name", "handle"}


@transaction.atomic
def get_or_create_user(*, email: str, **defaults: Any) -> User:
    """Returns the user with `email`, or a new one with `defaults` and generated names."""
    users = User.objects.filter(email=normalize_email(email))
    if (existing_user := users.first()) is not None:
        return existing_user
    try:
        with transaction.atomic():
            user = User.objects.create_user(email, **defaults)
    except IntegrityError:
        # A concurrent sign-in created the user.
        return users.get()
    user_changed.send(User, user=user, changed_fields={"display_name", "handle", *defaults})
    return user


@transaction.atomic
def update_user(*, user: User, **values: Any) -> User:
    """Stores the `values` that differ, and returns the updated user."""
    user = lock_row(User.objects.all(), user.id)
    changes = {name: value for name, value in values.items() if getattr(user, name) != value}
    if not changes:
        return user
    if changes.keys() & REPORTABLE_FIELDS:
        changes["is_auto_hide_exempt"] = False
    for name, value in changes.items():
        setattr(user, name, value)
    try:
        user.save(update_fields=changes)
    except IntegrityError as error:
        if "handle" not in changes:
            raise
        raise ApiError("handle_taken", "handle belongs to another user.", field="handle") from error
    user_changed.send(User, user=user, changed_fields=set(changes))
    return user
