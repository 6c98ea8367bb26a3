"""Events for the apps above this one, sent inside the transaction that causes them."""

from django.dispatch import Signal

# user: User, changed_fields: set[str]. Also sent for a new user.
user_changed = Signal()
# session_id: UUID. The session was signed out or revoked.
session_ended = Signal()
# follower_id: UUID, followee_id: UUID. An accepted follow no longer exists.
follow_ended = Signal()
# blocker_id: UUID, blocked_id: UUID.
user_blocked = Signal()
user_unblocked = Signal()
