from django.urls import path

from murada.privacy.views.account import DataExportView, DeletableMeView
from murada.privacy.views.legal_pages import render_legal_page

urlpatterns = [
    path("me", DeletableMeView.as_view()),
    path("me/export", DataExportView.as_view()),
    path("terms", render_legal_page, {"page_name": "terms"}),
    path("privacy", render_legal_page, {"page_name": "privacy"}),
    path("delete-account", render_legal_page, {"page_name": "delete_account"}),
    path("contact", render_legal_page, {"page_name": "contact"}),
]
