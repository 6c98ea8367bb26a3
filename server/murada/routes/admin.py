from django.contrib import admin

from murada.common.admin import ReadOnlyMixin
from murada.routes.models import Route, RouteStop


class RouteStopInline(ReadOnlyMixin, admin.TabularInline):
    model = RouteStop
    fields = ["position", "mural", "is_active"]


@admin.register(Route)
class RouteAdmin(ReadOnlyMixin, admin.ModelAdmin):
    """Read-only: a change must go through the services, which keep the line in sync."""

    list_display = ["title", "owner", "visibility", "status", "stop_count", "is_approximate"]
    list_filter = ["status", "visibility", "is_approximate", "is_incomplete"]
    list_select_related = ["owner"]
    search_fields = ["title", "=owner__handle"]
    exclude = ["start_location", "stop_positions", "legs"]
    inlines = [RouteStopInline]
    show_full_result_count = False
