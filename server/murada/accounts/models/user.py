import unicodedata
import uuid
from typing import Any, Self

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone

from murada.accounts.models.relationships import match_blocked
from murada.accounts.naming import generate_names, is_generated_handle
from murada.common.models import Reportable


class Locale(models.TextChoices):
    ES = "es"
    EN = "en"
    CA = "ca"


class UserStatus(models.TextChoices):
    ACTIVE = "active"
    # Reported three times: out of search, but still signed in until a moderator decides.
    HIDDEN = "hidden"
    SUSPENDED = "suspended"
    # Waiting for the job that erases the account.
    DELETED = "deleted"


class NotificationType(models.TextChoices):
    NEW_MURAL = "new_mural"
    NEW_ROUTE = "new_route"
    COMMENT = "comment"
    LIKE = "like"
    FOLLOW = "follow"
    FOLLOW_REQUEST = "follow_request"
    CREDIT = "credit"


ENABLED_USER_STATUSES = [UserStatus.ACTIVE, UserStatus.HIDDEN]


def normalize_email(email: str) -> str:
    """Also drops invisible format characters, which a pasted address can carry."""
    return "".join(char for char in email if unicodedata.category(char) != "Cf").strip().lower()


class UserQuerySet(models.QuerySet["User"]):
    def filter_visible(self, viewer: "User | None") -> Self:
        """Keeps the users whose profile `viewer` may open."""
        users = self.filter(status__in=ENABLED_USER_STATUSES)
        return users if viewer is None else users.exclude(match_blocked("id", viewer.id))

    def filter_listed(self, viewer: "User | None") -> Self:
        """Keeps the users that appear in `viewer`'s searches and suggestions."""
        return self.filter_visible(viewer).filter(status=UserStatus.ACTIVE)


class BaseManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=normalize_email(username or ""))

    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        """Creates a user with generated names. Only the admin site's operators have a password."""
        names = generate_names()
        while self.filter(handle=names.handle).exists():
            names = generate_names()
        fields = {**names._asdict(), **fields}
        return self.create(email=normalize_email(email), password=make_password(password), **fields)

    def create_superuser(self, email: str, password: str | None = None) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True)


UserManager = BaseManager.from_queryset(UserQuerySet)


class User(AbstractBaseUser, PermissionsMixin, Reportable):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    handle = models.CharField(max_length=30, unique=True)
    display_name = models.CharField(max_length=40)
    bio = models.CharField(max_length=300, blank=True)
    avatar_id = models.UUIDField(null=True, blank=True, unique=True)
    is_artist = models.BooleanField(default=False)
    locale = models.CharField(max_length=2, choices=Locale, default=Locale.EN)
    home_city = models.CharField(max_length=120, blank=True)
    home_lat = models.FloatField(null=True, blank=True)
    home_lng = models.FloatField(null=True, blank=True)
    profile_public = models.BooleanField(default=True)
    show_location = models.BooleanField(default=True)
    disabled_notification_types = ArrayField(
        models.CharField(max_length=16, choices=NotificationType), default=list, blank=True
    )
    status = models.CharField(max_length=9, choices=UserStatus, default=UserStatus.ACTIVE)
    is_moderator = models.BooleanField(default=False)
    is_staff = models.BooleanField(default=False)
    follower_count = models.PositiveIntegerField(default=0)
    following_count = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    objects = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        # Stored in lower case, so the unique indexes ignore case.
        constraints = [
            models.CheckConstraint(condition=Q(email=Lower("email")), name="user_email_lower"),
            models.CheckConstraint(condition=Q(handle=Lower("handle")), name="user_handle_lower"),
        ]
        indexes = [
            models.Index(fields=["-is_artist", "-follower_count", "-id"], name="user_search_order")
        ]

    def __str__(self) -> str:
        return f"@{self.handle}"

    @property
    def is_active(self) -> bool:  # type: ignore[override]
        return self.status in ENABLED_USER_STATUSES

    @property
    def has_generated_handle(self) -> bool:
        return is_generated_handle(self.handle)
