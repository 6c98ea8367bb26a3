from django.urls import path

from murada.murals.views.own_murals import OwnMuralsView

urlpatterns = [path("me/murals", OwnMuralsView.as_view())]
