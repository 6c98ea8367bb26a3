from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from murada.accounts.models import User


class MuralDisposal(models.TextChoices):
    DELETE = "delete"
    ANONYMIZE = "anonymize"


class AccountDeletion(models.Model):
    """An unfinished job that erases an account. The job deletes this row last."""

    # Null once only the revocation of apple_tokens remains.
    user = models.OneToOneField(User, models.SET_NULL, null=True, related_name="+")
    mural_disposal = models.CharField(max_length=9, choices=MuralDisposal)
    avatar_id = models.UUIDField(null=True)
    apple_tokens = ArrayField(models.TextField(), default=list)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Account deletion {self.id}"
