"""Events for the apps above this one, sent inside the transaction that causes them."""

from django.dispatch import Signal

# route: Route. It was created, or it stopped being private.
route_published = Signal()
# route_ids: list[UUID]. They were created, or their text, tags, stops, visibility or status
# changed.
routes_changed = Signal()
