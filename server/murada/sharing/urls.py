from django.urls import path

from murada.sharing import views

urlpatterns = [
    path("m/<uuid:mural_id>", views.show_mural),
    path("r/<uuid:route_id>", views.show_route),
    path("u/<str:handle>", views.show_profile),
    path(".well-known/apple-app-site-association", views.serve_apple_association),
    path(".well-known/assetlinks.json", views.serve_android_asset_links),
]
