import uuid

from django.db import models
from django.utils import timezone

from murada.accounts.models.user import User


class Session(models.Model):
    """One sign-in on one device. Deleting the row invalidates its access and refresh tokens."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    # The `generation` claim of the newest refresh token.
    generation = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    refreshed_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return f"Session {self.id}"


class Device(models.Model):
    """The push token of a session's device. It is deleted with the session."""

    session = models.OneToOneField(Session, models.CASCADE, primary_key=True, related_name="device")
    user = models.ForeignKey(User, models.CASCADE, related_name="devices")
    push_token = models.CharField(max_length=512, unique=True)

    def __str__(self) -> str:
        return f"Device of session {self.session_id}"
