from uuid import UUID

from rest_framework.exceptions import PermissionDenied

from murada.accounts.models import User
from murada.murals.models import Mural


def lock_mural(*, mural_id: UUID) -> Mural:
    return Mural.objects.select_for_update(no_key=True).get(id=mural_id)


def lock_visible_mural(*, viewer: User, mural_id: UUID) -> Mural:
    return Mural.objects.filter_visible(viewer).select_for_update(no_key=True).get(id=mural_id)


def require_ownership(mural: Mural, user: User) -> None:
    if not mural.is_owned_by(user):
        raise PermissionDenied("Only the owner may change this mural.")
