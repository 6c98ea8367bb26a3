from django.urls import path

from murada.moderation.views import DismissView, HideView, QueueView, ReportsView

urlpatterns = [
    path("reports", ReportsView.as_view()),
    path("moderation/queue", QueueView.as_view()),
    path("moderation/hide", HideView.as_view()),
    path("moderation/dismiss", DismissView.as_view()),
]
