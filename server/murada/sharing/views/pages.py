from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.exceptions import ObjectDoesNotExist
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.encoding import escape_uri_path
from django.views.decorators.http import require_safe

from murada.sharing.selectors import get_mural_context, get_profile_context, get_route_context


def render_share_page(
    request: HttpRequest, template_name: str, get_context: Callable[[], dict[str, Any]]
) -> HttpResponse:
    try:
        return render(request, template_name, _build_links(request) | get_context())
    except ObjectDoesNotExist:
        return show_unavailable(request)


@require_safe
def show_mural(request: HttpRequest, mural_id: UUID) -> HttpResponse:
    return render_share_page(request, "sharing/mural.html", lambda: get_mural_context(mural_id))


@require_safe
def show_route(request: HttpRequest, route_id: UUID) -> HttpResponse:
    return render_share_page(request, "sharing/route.html", lambda: get_route_context(route_id))


@require_safe
def show_profile(request: HttpRequest, handle: str) -> HttpResponse:
    return render_share_page(request, "sharing/profile.html", lambda: get_profile_context(handle))


@require_safe
def show_unavailable(request: HttpRequest) -> HttpResponse:
    """Links to the app, where a follower may still see the item."""
    return render(request, "sharing/unavailable.html", _build_links(request), status=404)


def _build_links(request: HttpRequest) -> dict[str, str]:
    path = escape_uri_path(request.path)
    return {
        "public_url": settings.PUBLIC_URL,
        "page_url": settings.PUBLIC_URL + path,
        "app_link": f"murada:/{path}",
    }
