from django.urls import path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev.sessions import DevSessionView

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [path("dev/sessions", DevSessionView.as_view()), *production_urlpatterns]
