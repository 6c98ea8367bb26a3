from uuid import UUID

from django.db import transaction

from murada.accounts.models import User
from murada.common.errors import ApiError
from murada.common.idempotency import find_replayed_row
from murada.moderation.models import Report, ReportState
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
    open_reports = target.reports.filter(state=ReportState.OPEN)
    target.open_report_count = open_reports.count()
    target.save(update_fields=["open_report_count"])
    # A deleted account does not count, or one address could report again after each new sign-up.
    reporter_count = open_reports.filter(reporter__isnull=False).count()
    if reporter_count >= AUTO_HIDE_REPORT_COUNT and not target.is_auto_hide_exempt:
        set_target_hidden(target=target, is_hidden=True)
    return report
