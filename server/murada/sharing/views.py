from collections.abc import Callable
from typing import Any
from uuid import UUID

from django.conf import settings
from django.core.exceptions import ObjectDoesNotExist
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils.encoding import escape_uri_path
from django.views.decorators.http import require_safe

from murada.sharing.selectors import get_mural_context, get_profile_context, get_route_context

APP_LINK_PATHS = ["/m/*", "/r/*", "/u/*", "/sign-in*"]


def render_share_page(
    request: HttpRequest, template_name: str, get_context: Callable[[], dict[str, Any]]
) -> HttpResponse:
    links = {
        "public_url": settings.PUBLIC_URL,
        "page_url": settings.PUBLIC_URL + escape_uri_path(request.path),
        "app_link": f"murada:/{escape_uri_path(request.path)}",
    }
    try:
        return render(request, template_name, links | get_context())
    except ObjectDoesNotExist:
        # A follower may still see the item once the app has opened the link.
        return render(request, "sharing/unavailable.html", links, status=404)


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
def serve_apple_association(request: HttpRequest) -> JsonResponse:
    team_id = settings.APPLE_SIGN_IN["team_id"]
    if not team_id:
        raise Http404
    details = {
        "appIDs": [f"{team_id}.{settings.APPLICATION_ID}"],
        "components": [{"/": path} for path in APP_LINK_PATHS],
    }
    return JsonResponse({"applinks": {"details": [details]}})


@require_safe
def serve_android_asset_links(request: HttpRequest) -> JsonResponse:
    if not settings.ANDROID_CERTIFICATE_FINGERPRINTS:
        raise Http404
    target = {
        "namespace": "android_app",
        "package_name": settings.APPLICATION_ID,
        "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
    }
    statement = {"relation": ["delegate_permission/common.handle_all_urls"], "target": target}
    return JsonResponse([statement], safe=False)
