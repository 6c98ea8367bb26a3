from django.urls import path

from murada.common.views import check_health

urlpatterns = [path("health", check_health)]
