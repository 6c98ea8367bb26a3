from collections.abc import Callable

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from murada.common.admin import ReadOnlyMixin
from murada.moderation.models import Report
from murada.moderation.services.decisions import dismiss_reports, hide_reported_item, undo_hide


def apply_decision(decide: Callable[..., None], reports: QuerySet[Report]) -> None:
    for target_type, target_id in set(reports.values_list("target_type", "target_id")):
        decide(target_type=target_type, target_id=target_id)


@admin.register(Report)
class ReportAdmin(ReadOnlyMixin, admin.ModelAdmin):
    list_display = ["target_type", "target_id", "reason", "note", "state", "created_at"]
    list_filter = ["state", "target_type", "reason"]
    ordering = ["-created_at"]
    actions = ["hide_items", "dismiss_items", "restore_items"]

    def has_moderate_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("moderation.change_report")

    @admin.action(description="Hide the reported items", permissions=["moderate"])
    def hide_items(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        apply_decision(hide_reported_item, reports)

    @admin.action(description="Dismiss the items' open reports", permissions=["moderate"])
    def dismiss_items(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        apply_decision(dismiss_reports, reports)

    @admin.action(description="Undo a Hide or a suspension", permissions=["moderate"])
    def restore_items(self, request: HttpRequest, reports: QuerySet[Report]) -> None:
        apply_decision(undo_hide, reports)
