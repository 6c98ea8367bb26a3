from django.urls import path

from murada.murals.views.murals import CreditView, DuplicatesView, MuralCollectionView, MuralView
from murada.murals.views.own_murals import OwnMuralsView
from murada.murals.views.photos import PhotoFileView, PhotoUploadView, ThumbnailFileView
from murada.murals.views.sightings import SeenMuralsView, SightingView

urlpatterns = [
    path("murals", MuralCollectionView.as_view()),
    path("murals/duplicates", DuplicatesView.as_view()),
    path("murals/<uuid:mural_id>", MuralView.as_view()),
    path("murals/<uuid:mural_id>/credit", CreditView.as_view()),
    path("murals/<uuid:mural_id>/photos", PhotoUploadView.as_view()),
    path("murals/<uuid:mural_id>/sighting", SightingView.as_view()),
    path("photos/<uuid:photo_id>.jpg", PhotoFileView.as_view()),
    path("thumbnails/<uuid:photo_id>.jpg", ThumbnailFileView.as_view()),
    path("me/murals", OwnMuralsView.as_view()),
    path("me/seen-murals", SeenMuralsView.as_view()),
]
