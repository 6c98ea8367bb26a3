import pytest
from django.urls import get_resolver

from tests.access.content_probes import CONTENT_PROBES
from tests.access.dataset import create_dataset
from tests.access.test_ownership import MODERATOR_PROBES, OWNER_PROBES
from tests.access.test_user_visibility import USER_PROBES

# Endpoints that return no mural, route, comment or profile, or only the caller's own relations.
CONTENT_FREE_ROUTES = {
    ".well-known/apple-app-site-association",
    ".well-known/assetlinks.json",
    "^[mru]/",
    "avatars/<uuid:avatar_id>.jpg",
    "blocks",
    "blocks/<uuid:user_id>",
    "contact",
    "delete-account",
    "follows/<str:target_type>/<uuid:target_id>",
    "health",
    "me",
    "me/avatar",
    "me/device",
    "me/follow-requests",
    "me/follow-requests/<uuid:user_id>",
    "me/followers/<uuid:user_id>",
    "notifications/read",
    "privacy",
    "routes/preview",
    "sign-in/link",
    "terms",
}
CONTENT_FREE_PREFIXES = ("admin/", "auth/", "geocode/", "map/", "^map/")
METHODS = ("GET", "POST", "PUT", "PATCH", "DELETE")


def list_methods(view):
    view_class = getattr(view, "view_class", None)
    return [name for name in METHODS if hasattr(view_class, name.lower())] or ["GET"]


def iterate_endpoints(patterns, prefix=""):
    for pattern in patterns:
        route = prefix + str(pattern.pattern)
        if route in CONTENT_FREE_ROUTES or route.startswith(CONTENT_FREE_PREFIXES):
            continue
        if hasattr(pattern, "url_patterns"):
            yield from iterate_endpoints(pattern.url_patterns, route)
        else:
            yield from ((method, route) for method in list_methods(pattern.callback))


@pytest.mark.django_db
def test_every_endpoint_is_in_an_access_matrix():
    dataset = create_dataset("owner", "public")
    probes = CONTENT_PROBES + USER_PROBES + OWNER_PROBES + MODERATOR_PROBES

    endpoints = set(iterate_endpoints(get_resolver("config.urls").url_patterns))

    assert endpoints - {probe.get_endpoint(dataset) for probe in probes} == set()
