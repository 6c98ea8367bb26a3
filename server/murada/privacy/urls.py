from django.urls import path

from murada.privacy import views

urlpatterns = [
    path("me", views.DeletableMeView.as_view()),
    path("me/export", views.DataExportView.as_view()),
    path("terms", views.render_legal_page, {"page_name": "terms"}),
    path("privacy", views.render_legal_page, {"page_name": "privacy"}),
    path("delete-account", views.render_legal_page, {"page_name": "delete_account"}),
    path("contact", views.render_legal_page, {"page_name": "contact"}),
]
