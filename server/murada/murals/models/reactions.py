"""What one user records about one mural."""

from django.db import models
from django.db.models import Q
from django.utils import timezone

from murada.accounts.models import User


class Reaction(models.Model):
    user = models.ForeignKey(User, models.CASCADE, related_name="%(class)s_set", db_index=False)
    mural = models.ForeignKey("murals.Mural", models.CASCADE, related_name="%(class)s_set")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True
        constraints = [models.UniqueConstraint(fields=["user", "mural"], name="%(class)s_unique")]

    def __str__(self) -> str:
        return f"{self.user_id} on {self.mural_id}"


class Like(Reaction):
    pass


class MuralSave(Reaction):
    pass


class SightingState(models.TextChoices):
    SEEN = "seen"
    GONE = "gone"


class Sighting(Reaction):
    """A user's latest report of whether the work is still there, and their private seen log."""

    state = models.CharField(max_length=4, choices=SightingState)
    reported_at = models.DateTimeField(default=timezone.now)
    # Stays set when the user later reports the work gone.
    seen_at = models.DateTimeField(null=True, blank=True)
    # The client's id for the latest write, which identifies a replay.
    write_id = models.UUIDField(null=True, blank=True)

    class Meta(Reaction.Meta):
        indexes = [
            models.Index(
                fields=["user", "-seen_at", "-mural"],
                condition=Q(seen_at__isnull=False),
                name="sighting_seen_log",
            )
        ]
