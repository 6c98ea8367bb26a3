from django.urls import path, re_path

from murada.sharing.views import app_links, pages

urlpatterns = [
    path("m/<uuid:mural_id>", pages.show_mural),
    path("r/<uuid:route_id>", pages.show_route),
    path("u/<str:handle>", pages.show_profile),
    # A link that was cut short gets a page, instead of the API's JSON error.
    re_path(r"^[mru]/", pages.show_unavailable),
    path(".well-known/apple-app-site-association", app_links.serve_apple_association),
    path(".well-known/assetlinks.json", app_links.serve_android_asset_links),
]
