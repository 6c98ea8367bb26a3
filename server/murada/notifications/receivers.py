from typing import Any

from django.dispatch import receiver

from murada.murals.models import Mural
from murada.murals.signals import mural_credited, mural_published
from murada.notifications.services import announcements
from murada.routes.models import Route
from murada.routes.signals import route_published


@receiver(mural_published)
def handle_mural_published(mural: Mural, **kwargs: Any) -> None:
    announcements.announce_mural(mural=mural)


@receiver(mural_credited)
def handle_mural_credited(mural: Mural, **kwargs: Any) -> None:
    announcements.announce_credit(mural=mural)


@receiver(route_published)
def handle_route_published(route: Route, **kwargs: Any) -> None:
    announcements.announce_route(route=route)
