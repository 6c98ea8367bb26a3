"""Changes that apply to every mural of one user."""

from typing import Any

from django.db import transaction
from django.db.models import F

from murada.accounts.models import User
from murada.accounts.models.content import IS_LIVE, IS_PUBLIC
from murada.common.jobs import enqueue_on_commit
from murada.murals.models import Mural
from murada.murals.models.mural import MuralQuerySet
from murada.murals.services.purge import mark_murals_deleted
from murada.murals.signals import murals_changed
from murada.murals.tasks import purge_expired_murals


@transaction.atomic
def apply_location_setting(*, owner: User) -> None:
    murals = Mural.objects.filter(owner=owner, is_location_hidden=owner.show_location)
    _update_murals(murals, is_location_hidden=not owner.show_location)


@transaction.atomic
def detach_user_murals(*, user: User, should_keep_public: bool) -> None:
    """Removes every reference from murals to `user`, whose account is being deleted.

    Their murals are deleted, except the public ones when `should_keep_public` is set.
    """
    murals = Mural.objects.filter(owner=user)
    mark_murals_deleted(
        murals=murals.exclude(IS_LIVE & IS_PUBLIC) if should_keep_public else murals
    )
    # Only the owner received the exact position, so nobody needs it any more.
    murals.filter(is_location_hidden=True).update(
        lat=F("public_lat"), lng=F("public_lng"), address=F("address_without_number")
    )
    _update_murals(murals, owner=None)
    _update_murals(Mural.objects.filter(artist=user), artist=None)
    enqueue_on_commit(purge_expired_murals)


def _update_murals(murals: MuralQuerySet, **values: Any) -> None:
    if mural_ids := list(murals.values_list("id", flat=True)):
        Mural.objects.filter(id__in=mural_ids).update(**values)
        murals_changed.send(Mural, mural_ids=mural_ids)
