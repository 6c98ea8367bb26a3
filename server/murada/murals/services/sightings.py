"""Whether a work is still there. Its owner or artist decides alone; other users need two."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Max
from django.utils import timezone

from murada.accounts.models import User
from murada.murals.models import Mural, Sighting
from murada.murals.models.reactions import SightingState
from murada.murals.services.locks import lock_visible_mural
from murada.murals.signals import murals_changed

QUORUM_USER_COUNT = 2
MAX_SIGHTING_AGE_S = 365 * 86_400


@transaction.atomic
def set_sighting(*, user: User, mural_id: UUID, write_id: UUID, state: str, age_s: int = 0) -> None:
    """Records a sighting made `age_s` ago. It never overrides a more recent decision."""
    mural = lock_visible_mural(viewer=user, mural_id=mural_id)
    previous_sighting = mural.sighting_set.filter(user=user).first()
    if previous_sighting and previous_sighting.write_id == write_id:
        return
    reported_at = timezone.now() - timedelta(seconds=min(age_s, MAX_SIGHTING_AGE_S))
    if previous_sighting:
        # A user's writes arrive in order, but `age_s` leaves out each request's latency.
        reported_at = max(reported_at, previous_sighting.reported_at + timedelta.resolution)
    values = {"state": state, "reported_at": reported_at, "write_id": write_id}
    if state == SightingState.SEEN:
        values["seen_at"] = reported_at
    Sighting.objects.update_or_create(user=user, mural=mural, defaults=values)
    if state == SightingState.GONE:
        if not mural.is_gone and _has_quorum(mural, state, since=mural.confirmed_at):
            gone_at = mural.sighting_set.filter(state=state).latest("reported_at").reported_at
            _save_presence(mural, gone_at=gone_at, confirmed_at=mural.confirmed_at)
    elif not mural.is_gone or _has_quorum(mural, state, since=mural.gone_at):
        _save_presence(mural, gone_at=None, confirmed_at=_get_latest_seen_at(mural))


@transaction.atomic
def delete_sighting(*, user: User, mural_id: UUID) -> None:
    """Undoes the user's sighting, with the confirmation or gone mark that depended on it."""
    mural = lock_visible_mural(viewer=user, mural_id=mural_id)
    sighting = mural.sighting_set.filter(user=user).first()
    if sighting is None:
        return
    sighting.delete()
    gone_at, confirmed_at = mural.gone_at, mural.confirmed_at
    if sighting.state == SightingState.GONE:
        if not _has_quorum(mural, SightingState.GONE, since=confirmed_at):
            gone_at = None
    elif not mural.is_gone and sighting.seen_at == confirmed_at:
        confirmed_at = _get_latest_seen_at(mural)
    _save_presence(mural, gone_at=gone_at, confirmed_at=confirmed_at)


def _get_latest_seen_at(mural: Mural) -> datetime | None:
    seen_at: datetime | None = mural.sighting_set.aggregate(latest=Max("seen_at"))["latest"]
    return seen_at


def _has_quorum(mural: Mural, state: str, *, since: datetime | None) -> bool:
    sightings = mural.sighting_set.filter(state=state)
    if since is not None:
        sightings = sightings.filter(reported_at__gt=since)
    user_ids = set(sightings.values_list("user_id", flat=True)[:QUORUM_USER_COUNT])
    return len(user_ids) == QUORUM_USER_COUNT or bool(user_ids & {mural.owner_id, mural.artist_id})


def _save_presence(
    mural: Mural, *, gone_at: datetime | None, confirmed_at: datetime | None
) -> None:
    was_gone = mural.is_gone
    mural.gone_at, mural.confirmed_at = gone_at, confirmed_at
    mural.save(update_fields=["gone_at", "confirmed_at"])
    if mural.is_gone != was_gone:
        murals_changed.send(Mural, mural_ids=[mural.id])
