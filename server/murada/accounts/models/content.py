"""What murals and routes share: an owner, an audience, and the rule for who sees them."""

import uuid
from typing import Self, TypeVar

from django.db import models
from django.db.models import Q
from django.utils import timezone

from murada.accounts.models.relationships import match_blocked, match_followed
from murada.accounts.models.user import User
from murada.common.models import Reportable


class Visibility(models.TextChoices):
    PUBLIC = "public"
    FOLLOWERS = "followers"
    PRIVATE = "private"


class ContentStatus(models.TextChoices):
    ACTIVE = "active"
    HIDDEN = "hidden"
    DELETED = "deleted"


IS_LIVE = Q(status=ContentStatus.ACTIVE, published_at__isnull=False)
IS_PUBLIC = Q(visibility=Visibility.PUBLIC)

ContentT = TypeVar("ContentT", bound="Content")


def match_audience(viewer: User | None) -> Q:
    """Matches the items whose visibility includes `viewer`."""
    if viewer is None:
        return IS_PUBLIC
    is_followed = Q(visibility=Visibility.FOLLOWERS) & match_followed("owner_id", viewer.id)
    is_shared = (IS_PUBLIC | is_followed) & ~match_blocked("owner_id", viewer.id)
    return is_shared | Q(owner_id=viewer.id)


def match_listed(viewer: User | None) -> Q:
    """Matches the items that appear on `viewer`'s map, searches, feed and others' profiles."""
    return IS_LIVE & match_audience(viewer)


def match_visible(viewer: User | None) -> Q:
    """Matches the items that `viewer` may open.

    Beyond the listed ones, an owner opens their unpublished and hidden items, and a moderator
    opens the items that await review.
    """
    if viewer is None:
        return match_listed(viewer)
    condition = match_listed(viewer) | Q(owner_id=viewer.id)
    if viewer.is_moderator:
        condition |= Q(open_report_count__gt=0) & ~Q(visibility=Visibility.PRIVATE)
    return condition & ~Q(status=ContentStatus.DELETED)


class ContentQuerySet(models.QuerySet[ContentT]):
    def filter_listed(self, viewer: User | None) -> Self:
        return self.filter(match_listed(viewer))

    def filter_visible(self, viewer: User | None) -> Self:
        return self.filter(match_visible(viewer))


class Content(Reportable):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # Null once the owner has deleted their account and kept the item anonymised.
    owner = models.ForeignKey(
        User, models.PROTECT, null=True, blank=True, related_name="%(class)ss", db_index=False
    )
    title = models.CharField(max_length=80)
    description = models.CharField(max_length=1000, blank=True)
    visibility = models.CharField(max_length=9, choices=Visibility, default=Visibility.PUBLIC)
    status = models.CharField(max_length=7, choices=ContentStatus, default=ContentStatus.ACTIVE)
    published_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return self.title

    def is_owned_by(self, viewer: User | None) -> bool:
        return viewer is not None and self.owner_id == viewer.id
