import uuid

from django.db import models
from django.utils import timezone

from murada.accounts.models.user import Locale, User


class SignInLink(models.Model):
    """A requested sign-in mail. The job that sends it generates the token and the code."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(db_index=True)
    locale = models.CharField(max_length=2, choices=Locale)
    token_hash = models.CharField(max_length=64, blank=True, db_index=True)
    code_hash = models.CharField(max_length=64, blank=True)
    failed_code_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    issued_at = models.DateTimeField(null=True, blank=True)
    is_sent = models.BooleanField(default=False)

    def __str__(self) -> str:
        return f"Sign-in link {self.id}"


class Provider(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class Identity(models.Model):
    """An Apple or Google account that signs in as `user`."""

    user = models.ForeignKey(User, models.CASCADE, related_name="identities")
    provider = models.CharField(max_length=6, choices=Provider)
    subject = models.CharField(max_length=255)
    # Apple's refresh token, kept only to be revoked when the account is deleted.
    revocation_token = models.TextField(blank=True)

    class Meta:
        verbose_name_plural = "identities"
        constraints = [
            models.UniqueConstraint(fields=["provider", "subject"], name="identity_unique")
        ]

    def __str__(self) -> str:
        return f"{self.provider} identity of {self.user_id}"
