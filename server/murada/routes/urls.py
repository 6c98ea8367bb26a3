from django.urls import path

from murada.routes.views.collection import RouteCollectionView
from murada.routes.views.detail import RouteDetailView, RouteSeenView, RouteStopView
from murada.routes.views.gpx import RouteGpxView
from murada.routes.views.own_routes import OwnRoutesView
from murada.routes.views.walks import RoutePreviewView, WalkGenerationView

urlpatterns = [
    path("routes", RouteCollectionView.as_view()),
    path("routes/preview", RoutePreviewView.as_view()),
    path("routes/generate", WalkGenerationView.as_view()),
    path("routes/<uuid:route_id>", RouteDetailView.as_view()),
    path("routes/<uuid:route_id>/stops/<uuid:mural_id>", RouteStopView.as_view()),
    path("routes/<uuid:route_id>/seen", RouteSeenView.as_view()),
    path("routes/<uuid:route_id>/gpx", RouteGpxView.as_view()),
    path("me/routes", OwnRoutesView.as_view()),
]
