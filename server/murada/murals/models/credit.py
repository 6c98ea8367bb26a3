from django.db import models

from murada.accounts.models import User


class InactiveCredit(models.Model):
    """A linked artist who was taken off a mural until the link is allowed again.

    With the link in this table instead of Mural.artist, no read needs to check the artist's state.
    """

    mural = models.OneToOneField(
        "murals.Mural", models.CASCADE, primary_key=True, related_name="inactive_credit"
    )
    artist = models.ForeignKey(User, models.CASCADE, related_name="+")

    def __str__(self) -> str:
        return f"{self.artist_id} on {self.mural_id}"
