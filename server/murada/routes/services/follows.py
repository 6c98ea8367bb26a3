from datetime import datetime
from uuid import UUID

from django.db.models import Value
from django.db.models.functions import Greatest

from murada.accounts.models import User
from murada.routes.models import Route, RouteFollow


def mark_route_seen(*, user: User, route_id: UUID, updated_at: datetime) -> None:
    """Clears `has_changed` for the edits up to `updated_at`. Does nothing for a non-follower."""
    route = Route.objects.filter_visible(user).only("updated_at").get(id=route_id)
    RouteFollow.objects.filter(user=user, route=route).update(
        seen_updated_at=Greatest("seen_updated_at", Value(min(updated_at, route.updated_at)))
    )
