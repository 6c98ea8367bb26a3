from uuid import UUID

from django.db import transaction

from murada.accounts.models import User
from murada.common.errors import ApiError
from murada.common.idempotency import find_replayed_row
from murada.moderation.models import Report, ReportState, Target
from murada.moderation.services.targets import (
    get_responsible_user_id,
    lock_target,
    set_target_hidden,
)

AUTO_HIDE_REPORT_COUNT = 3


@transaction.atomic
def create_report(
    *, reporter: User, report_id: UUID, target_type: str, target_id: UUID, reason: str, note: str
) -> Report:
    """Returns the reporter's earlier report if they have reported this item before."""
    if report := find_replayed_row(Report, row_id=report_id, reporter_id=reporter.id):
        return report
    target = lock_target(target_type=target_type, target_id=target_id, viewer=reporter)
    if get_responsible_user_id(target) == reporter.id:
        message = "target_id is the reporter's own item."
        raise ApiError("cannot_report_self", message, field="target_id")
    if report := target.reports.filter(reporter=reporter).first():
        return report

    report = target.reports.create(
        id=report_id, reporter=reporter, target_type=target_type, reason=reason, note=note
    )
    target.open_report_count = target.reports.filter(state=ReportState.OPEN).count()
    target.save(update_fields=["open_report_count"])
    if should_auto_hide(target):
        set_target_hidden(target=target, is_hidden=True)
    return report


def should_auto_hide(target: Target) -> bool:
    # A deleted account does not count, or one address could report again after each new sign-up.
    reports = target.reports.filter(state=ReportState.OPEN, reporter__isnull=False)
    return not target.is_auto_hide_exempt and reports.count() >= AUTO_HIDE_REPORT_COUNT
