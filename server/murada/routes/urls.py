from django.urls import path

from murada.routes.views.own_routes import OwnRoutesView

urlpatterns = [path("me/routes", OwnRoutesView.as_view())]
