from uuid import uuid4

from murada.accounts.tests.factories import UserFactory
from murada.common.tests.rows import reload_row
from murada.moderation.services.reports import create_report


def describe_target(target):
    return {"target_type": type(target).__name__.lower(), "target_id": target.id}


def add_reports(target, report_count=3):
    for reporter in UserFactory.create_batch(report_count):
        values = {"reason": "spam", "note": "", **describe_target(target)}
        create_report(reporter=reporter, report_id=uuid4(), **values)


def get_status(target):
    return reload_row(target).status
