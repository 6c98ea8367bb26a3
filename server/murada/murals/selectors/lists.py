from django.db.models import F

from murada.accounts.models import User
from murada.murals.models import Mural
from murada.murals.models.mural import MuralQuerySet
from murada.murals.selectors.summaries import select_mural_summaries

SEEN_LOG_ORDERING = ("-seen_at", "-id")


def list_own_murals(*, owner: User) -> MuralQuerySet:
    murals = Mural.objects.filter_visible(owner).filter(owner=owner)
    return select_mural_summaries(murals, owner).order_by("-created_at", "-id")


def list_seen_murals(*, user: User) -> MuralQuerySet:
    murals = Mural.objects.filter_visible(user).filter(
        sighting_set__user=user, sighting_set__seen_at__isnull=False
    )
    summaries = select_mural_summaries(murals, user)
    return summaries.annotate(seen_at=F("sighting_set__seen_at")).order_by(*SEEN_LOG_ORDERING)
