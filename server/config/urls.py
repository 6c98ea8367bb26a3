from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("murada.common.urls")),
    path("", include("murada.geo.urls")),
    # An app that extends a lower app's path with another method comes before that app.
    path("", include("murada.privacy.urls")),
    path("", include("murada.sharing.urls")),
    path("", include("murada.moderation.urls")),
    path("", include("murada.search.urls")),
    path("", include("murada.social.urls")),
    path("", include("murada.notifications.urls")),
    path("", include("murada.routes.urls")),
    path("", include("murada.murals.urls")),
    path("", include("murada.accounts.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "murada.common.error_views.render_bad_request"
handler404 = "murada.common.error_views.render_not_found"
handler500 = "murada.common.error_views.render_server_error"
