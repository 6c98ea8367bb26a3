from collections.abc import Sequence
from typing import Self
from uuid import UUID

from django.contrib.gis.db.models import PointField
from django.contrib.postgres.indexes import GistIndex
from django.db import models
from django.db.models import Q
from django.utils import timezone

from murada.accounts.models import User
from murada.accounts.models.content import Content, ContentQuerySet, match_listed
from murada.common.geometry import Position
from murada.common.queries import match_related
from murada.common.spatial import build_geography
from murada.geo.walking.walk import Leg, Walk
from murada.murals.models import Mural, Tag
from murada.murals.models.categories import Theme

MIN_STOP_COUNT = 2
MAX_STOP_COUNT = 30


class RouteQuerySet(ContentQuerySet["Route"]):
    def filter_complete(self) -> Self:
        return self.filter(is_incomplete=False)


class Route(Content):
    theme = models.CharField(max_length=16, choices=Theme, default=Theme.OTHER)
    tags = models.ManyToManyField(Tag, related_name="routes", blank=True)
    follower_count = models.PositiveIntegerField(default=0)

    # services/lines.py derives the rest from the public positions of the active stops.
    stop_positions = models.JSONField(default=list, blank=True)
    start_location = PointField(null=True, blank=True)
    # Encoded polylines: the whole line, and one [geometry, distance_m] pair for each leg.
    geometry = models.TextField(blank=True)
    legs = models.JSONField(default=list, blank=True)
    distance_m = models.PositiveIntegerField(default=0)
    duration_s = models.PositiveIntegerField(default=0)
    stop_count = models.PositiveSmallIntegerField(default=0)
    is_approximate = models.BooleanField(default=False)
    is_incomplete = models.BooleanField(default=False)
    # Null while the route waits for another routing attempt.
    routed_at = models.DateTimeField(null=True, blank=True)

    objects = RouteQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["owner", "-published_at", "-id"], name="route_owner_newest"),
            models.Index(fields=["-published_at", "-id"], name="route_newest"),
            models.Index(fields=["-follower_count", "-published_at", "-id"], name="route_popular"),
            GistIndex(build_geography("start_location"), name="route_geography"),
            models.Index(
                fields=["routed_at"], condition=Q(is_approximate=True), name="route_approximate"
            ),
        ]

    @property
    def walk(self) -> Walk:
        return Walk([Leg(*leg) for leg in self.legs], is_approximate=self.is_approximate)

    def has_line_through(self, positions: Sequence[Position]) -> bool:
        return [Position(*row) for row in self.stop_positions] == list(positions)

    def list_active_mural_ids(self) -> list[UUID]:
        return list(self.stops.filter(is_active=True).values_list("mural_id", flat=True))


class RouteStopQuerySet(models.QuerySet["RouteStop"]):
    def filter_visible(self, viewer: User | None) -> Self:
        """Keeps the stops that `viewer` gets. A block can hide a stop of a public route."""
        return self.filter(match_related("mural", match_listed(viewer)), is_active=True)


class RouteStop(models.Model):
    route = models.ForeignKey(Route, models.CASCADE, related_name="stops", db_index=False)
    mural = models.ForeignKey(Mural, models.CASCADE, related_name="route_stops")
    position = models.PositiveSmallIntegerField()
    # False while the mural is hidden by reports or unpublished, so that the stop can return.
    is_active = models.BooleanField(default=True)

    objects = RouteStopQuerySet.as_manager()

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

    # The route's updated_at when the follower last viewed it. Null until they do.
    seen_updated_at = models.DateTimeField(null=True, blank=True)
