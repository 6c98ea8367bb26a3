"""Events for the apps above this one, sent inside the transaction that causes them."""

from django.dispatch import Signal

# mural: Mural. Its last declared photo has been processed, or it later stopped being private.
mural_published = Signal()
# mural: Mural. A published mural got a linked artist, or has one and changed its visibility.
mural_credited = Signal()
# mural_ids: list[UUID]. They were created or published, or their text, tags, credit, position,
# visibility, status or gone state changed.
murals_changed = Signal()
