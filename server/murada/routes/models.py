from django.db import models
from django.db.models import Q
from django.utils import timezone

from murada.accounts.models import User
from murada.accounts.models.content import Content, ContentQuerySet
from murada.murals.models import Mural, Tag
from murada.murals.models.categories import Theme

MIN_STOP_COUNT = 2
MAX_STOP_COUNT = 30


class RouteQuerySet(ContentQuerySet["Route"]):
    pass


class Route(Content):
    theme = models.CharField(max_length=16, choices=Theme, default=Theme.OTHER)
    tags = models.ManyToManyField(Tag, related_name="routes", blank=True)
    # An encoded polyline through the public positions of the active stops.
    geometry = models.TextField(blank=True)
    distance_m = models.PositiveIntegerField(default=0)
    duration_s = models.PositiveIntegerField(default=0)
    stop_count = models.PositiveSmallIntegerField(default=0)
    is_approximate = models.BooleanField(default=False)
    is_incomplete = models.BooleanField(default=False)
    follower_count = models.PositiveIntegerField(default=0)

    objects = RouteQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["owner", "-published_at", "-id"], name="route_owner_newest")
        ]


class RouteStop(models.Model):
    route = models.ForeignKey(Route, models.CASCADE, related_name="stops", db_index=False)
    mural = models.ForeignKey(Mural, models.CASCADE, related_name="route_stops")
    position = models.PositiveSmallIntegerField()
    # False while a report hides the mural, so that a dismissal can restore the stop.
    is_active = models.BooleanField(default=True)

    class Meta:
        ordering = ["position"]
        constraints = [
            models.UniqueConstraint(fields=["route", "mural"], name="route_stop_unique"),
            models.CheckConstraint(
                condition=Q(position__lt=MAX_STOP_COUNT), name="route_stop_position_range"
            ),
        ]

    def __str__(self) -> str:
        return f"Stop {self.position} of {self.route_id}"


class RouteSubscription(models.Model):
    user = models.ForeignKey(User, models.CASCADE, related_name="%(class)s_set", db_index=False)
    route = models.ForeignKey(Route, models.CASCADE, related_name="%(class)s_set")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True
        constraints = [models.UniqueConstraint(fields=["user", "route"], name="%(class)s_unique")]

    def __str__(self) -> str:
        return f"{self.user_id} on {self.route_id}"


class RouteSave(RouteSubscription):
    """A private bookmark."""


class RouteFollow(RouteSubscription):
    """A public, counted follow."""
