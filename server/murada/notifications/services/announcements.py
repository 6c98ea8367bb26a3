"""Records the fan-outs of new murals and routes, inside the transaction that publishes them."""

from uuid import UUID

from murada.accounts.models.user import NotificationType
from murada.common.jobs import enqueue_on_commit
from murada.murals.models import Mural
from murada.notifications.models import FanOut
from murada.notifications.services.direct import notify_credited_artist
from murada.notifications.tasks import run_fan_out
from murada.routes.models import Route


def announce_mural(*, mural: Mural) -> None:
    _start_fan_out(NotificationType.NEW_MURAL, actor_id=mural.owner_id, mural_id=mural.id)


def announce_credit(*, mural: Mural) -> None:
    if mural.artist_id != mural.owner_id:
        notify_credited_artist(mural=mural)
        _start_fan_out(NotificationType.NEW_MURAL, actor_id=mural.artist_id, mural_id=mural.id)


def announce_route(*, route: Route) -> None:
    _start_fan_out(NotificationType.NEW_ROUTE, actor_id=route.owner_id, route_id=route.id)


def _start_fan_out(
    notification_type: NotificationType, *, actor_id: UUID | None, **target: UUID
) -> None:
    if actor_id is not None:
        fan_out = FanOut.objects.create(type=notification_type, actor_id=actor_id, **target)
        enqueue_on_commit(run_fan_out, fan_out.id)
