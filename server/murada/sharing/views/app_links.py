"""The files that let iOS and Android open this server's links in the app."""

from django.conf import settings
from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

APP_LINK_PATHS = ["/m/*", "/r/*", "/u/*", "/sign-in*"]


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
