"""Look-up pages for operators. Changes go through the services, which notify the other apps."""

from django.contrib import admin

from murada.common.admin import ReadOnlyMixin
from murada.murals.models import Mural, Photo, Tag


class PhotoInline(ReadOnlyMixin, admin.TabularInline):
    model = Photo
    fields = ["position", "upload_state", "storage_key", "width", "height", "is_removed"]


@admin.register(Mural)
class MuralAdmin(ReadOnlyMixin, admin.ModelAdmin):
    # A geometry widget parses request text with GDAL; lat and lng show the same position.
    exclude = ["public_location"]
    inlines = [PhotoInline]
    list_display = ["title", "owner", "neighbourhood", "visibility", "status", "published_at"]
    list_filter = ["status", "visibility"]
    list_select_related = ["owner"]
    search_fields = ["title", "=owner__handle"]
    show_full_result_count = False


@admin.register(Tag)
class TagAdmin(ReadOnlyMixin, admin.ModelAdmin):
    list_display = ["name", "kind"]
    list_filter = ["kind"]
    search_fields = ["name"]
