"""What "Download my data" holds. Other users appear by their handle, and only if visible."""

from collections.abc import Iterator
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, QuerySet

from murada.accounts.models import User
from murada.accounts.models.content import ContentStatus
from murada.murals.models import Mural, Photo, Tag
from murada.murals.models.photo import UploadState
from murada.routes.models import Route, RouteStop

PROFILE_FIELDS = (
    *("id", "email", "handle", "display_name", "bio", "is_artist", "locale", "created_at"),
    *("home_city", "home_lat", "home_lng"),
    *("profile_public", "show_location", "disabled_notification_types"),
)
CONTENT_FIELDS = ("id", "title", "description", "theme", "visibility", "status", "created_at")
REPORT_FIELDS = ("target_type", "target_id", "reason", "note", "created_at")
MURAL_FIELDS = ("lat", "lng", "address", "style", "artist_name", "created_date", "published_at")


def get_profile_record(user: User) -> dict[str, Any]:
    providers = list(user.identities.values_list("provider", flat=True))
    return {name: getattr(user, name) for name in PROFILE_FIELDS} | {"sign_in_providers": providers}


def list_exported_photos(user: User) -> QuerySet[Photo]:
    photos = Photo.objects.filter(upload_state=UploadState.UPLOADED, is_removed=False)
    return photos.filter(mural__owner=user).exclude(mural__status=ContentStatus.DELETED)


def get_record_lists(user: User) -> dict[str, Iterator[Any]]:
    """Returns each file's rows as an iterator, which queries only when it is read."""
    visible_users = User.objects.filter_visible(user)
    following = user.outgoing_follows.filter(followee__in=visible_users)
    followers = user.incoming_follows.filter(follower__in=visible_users)
    querysets: dict[str, QuerySet[Any, Any]] = {
        "comments": user.comments.exclude(body="").values("id", "mural_id", "body", "created_at"),
        "likes": user.like_set.values("mural_id", "created_at"),
        "saved_murals": user.muralsave_set.values("mural_id", "created_at"),
        "saved_routes": user.routesave_set.values("route_id", "created_at"),
        "followed_routes": user.routefollow_set.values("route_id", "created_at"),
        "sightings": user.sighting_set.values("mural_id", "state", "seen_at", "reported_at"),
        "following": following.values("status", "created_at", handle=F("followee__handle")),
        "followers": followers.values("status", "created_at", handle=F("follower__handle")),
        "blocked": user.outgoing_blocks.values("created_at", handle=F("blocked__handle")),
        "reports": user.sent_reports.values(*REPORT_FIELDS),
        "sessions": user.sessions.values("created_at", "refreshed_at"),
    }
    return {
        "murals": _iterate_murals(user),
        "routes": _iterate_routes(user),
        **{name: queryset.iterator() for name, queryset in querysets.items()},
    }


def _iterate_murals(user: User) -> Iterator[dict[str, Any]]:
    murals = Mural.objects.filter(owner=user).exclude(status=ContentStatus.DELETED)
    photos = list_exported_photos(user).filter(mural_id=OuterRef("id")).order_by("position")
    yield from (
        murals.order_by("created_at")
        .values(
            *CONTENT_FIELDS,
            *MURAL_FIELDS,
            artist_handle=F("artist__handle"),
            tag_names=ArraySubquery(Tag.objects.filter(murals=OuterRef("id")).values("name")),
            photo_ids=ArraySubquery(photos.values("id")),
        )
        .iterator()
    )


def _iterate_routes(user: User) -> Iterator[dict[str, Any]]:
    routes = Route.objects.filter(owner=user).exclude(status=ContentStatus.DELETED)
    stops = RouteStop.objects.filter(route_id=OuterRef("id"), is_active=True).order_by("position")
    yield from (
        routes.order_by("created_at")
        .values(
            *CONTENT_FIELDS,
            *("distance_m", "duration_s", "geometry"),
            tag_names=ArraySubquery(Tag.objects.filter(routes=OuterRef("id")).values("name")),
            mural_ids=ArraySubquery(stops.values("mural_id")),
        )
        .iterator()
    )
