from uuid import UUID

from murada.accounts.models import User
from murada.common.locks import lock_row
from murada.murals.models import Mural


def lock_mural(*, mural_id: UUID) -> Mural:
    return lock_row(Mural.objects.all(), mural_id)


def lock_visible_mural(*, viewer: User, mural_id: UUID) -> Mural:
    return lock_row(Mural.objects.filter_visible(viewer), mural_id)
