from typing import Any
from uuid import UUID

from django.dispatch import receiver

from murada.accounts.models import User
from murada.accounts.signals import user_changed
from murada.murals.signals import murals_changed
from murada.routes.signals import routes_changed
from murada.search.services.indexing import index_murals, index_routes, index_user

USER_NAME_FIELDS = {"handle", "display_name"}


@receiver(murals_changed)
def handle_murals_changed(mural_ids: list[UUID], **kwargs: Any) -> None:
    index_murals(mural_ids=mural_ids)


@receiver(routes_changed)
def handle_routes_changed(route_ids: list[UUID], **kwargs: Any) -> None:
    index_routes(route_ids=route_ids)


@receiver(user_changed)
def handle_user_changed(user: User, changed_fields: set[str], **kwargs: Any) -> None:
    if changed_fields & USER_NAME_FIELDS:
        index_user(user=user)
