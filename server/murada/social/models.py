from django.db import models
from django.utils import timezone

from murada.accounts.models import User


class ContentKind(models.TextChoices):
    MURAL = "mural"
    ROUTE = "route"


class FollowTargetType(models.TextChoices):
    USER = "user"
    ROUTE = "route"


class ToggleReceipt(models.Model):
    """A like, save or follow request that has been applied, under the client's id.

    The toggled row cannot hold that id, because the opposite toggle deletes it, and a late
    replay would then undo the user's last choice.
    """

    id = models.UUIDField(primary_key=True)
    user = models.ForeignKey(User, models.CASCADE, related_name="+")
    # The action, target and state of the request.
    signature = models.CharField(max_length=80)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return self.signature
