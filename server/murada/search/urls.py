from django.urls import path

from murada.search.views.murals import MuralSearchView, PinsView
from murada.search.views.routes import RouteSearchView
from murada.search.views.tags import StylesView, TagSearchView
from murada.search.views.users import ArtistNamesView, UserSearchView

urlpatterns = [
    path("murals", MuralSearchView.as_view()),
    path("murals/pins", PinsView.as_view()),
    path("routes", RouteSearchView.as_view()),
    path("users", UserSearchView.as_view()),
    path("artist-names", ArtistNamesView.as_view()),
    path("tags", TagSearchView.as_view()),
    path("styles", StylesView.as_view()),
]
