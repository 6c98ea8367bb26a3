"""The template context of each share page. Every read is a guest's, whoever asks."""

from typing import Any
from uuid import UUID

from django.utils.formats import number_format
from django.utils.translation import gettext, ngettext

from murada.accounts.models import User
from murada.murals.models import Mural
from murada.murals.models.photo import UploadState
from murada.routes.models import Route
from murada.sharing.route_drawing import draw_route
from murada.social.selectors.profiles import filter_profile_murals, get_profile

PROFILE_GRID_SIZE = 9


def get_mural_context(mural_id: UUID) -> dict[str, Any]:
    murals = Mural.objects.filter_listed(None).select_related("artist", "owner", "cover_photo")
    mural = murals.get(id=mural_id)
    photos = mural.photos.filter(upload_state=UploadState.UPLOADED, is_removed=False)
    artist_name = mural.artist.display_name if mural.artist else mural.artist_name
    byline = gettext("By %(name)s") % {"name": artist_name} if artist_name else ""
    return {
        "title": mural.title,
        "summary": _join_details(byline, mural.public_address) or mural.description,
        "cover_photo": mural.cover_photo,
        "mural": mural,
        "byline": byline,
        "other_photos": [photo for photo in photos if photo != mural.cover_photo],
    }


def get_route_context(route_id: UUID) -> dict[str, Any]:
    route = Route.objects.filter_listed(None).select_related("owner").get(id=route_id)
    stops = route.stops.filter_visible(None).select_related("mural__cover_photo")
    murals = [stop.mural for stop in stops]
    return {
        "title": route.title,
        "summary": _describe_route(route, stop_count=len(murals)),
        "cover_photo": murals[0].cover_photo if murals else None,
        "route": route,
        "murals": murals,
        "drawing": draw_route(route.geometry, [mural.public_position for mural in murals]),
    }


def get_profile_context(handle: str) -> dict[str, Any]:
    profile = get_profile(viewer=None, handle=handle)
    if not profile.can_view_content:
        raise User.DoesNotExist
    murals = list(filter_profile_murals(profile).select_related("cover_photo")[:PROFILE_GRID_SIZE])
    return {
        "title": profile.user.display_name,
        "summary": profile.user.bio or f"@{profile.user.handle}",
        "cover_photo": murals[0].cover_photo if murals else None,
        "profile_user": profile.user,
        "murals": murals,
    }


def _describe_route(route: Route, *, stop_count: int) -> str:
    return _join_details(
        ngettext("%(count)d stop", "%(count)d stops", stop_count) % {"count": stop_count},
        f"{number_format(round(route.distance_m / 1000, 1), decimal_pos=1)} km",
        f"{max(1, round(route.duration_s / 60))} min",
        gettext("approximate") if route.is_approximate else "",
    )


def _join_details(*details: str) -> str:
    return " · ".join(filter(None, details))
