from django.urls import path

from murada.notifications.views import MarkReadView, NotificationsView, UnreadCountView

urlpatterns = [
    path("notifications", NotificationsView.as_view()),
    path("notifications/unread-count", UnreadCountView.as_view()),
    path("notifications/read", MarkReadView.as_view()),
]
