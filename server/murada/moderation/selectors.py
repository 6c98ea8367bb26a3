from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from murada.accounts.models import User
from murada.accounts.models.content import ContentStatus
from murada.accounts.models.user import ENABLED_USER_STATUSES, UserStatus
from murada.moderation.models import Report, ReportState
from murada.murals.models import Comment, Mural
from murada.murals.models.comment import CommentStatus
from murada.murals.selectors.summaries import select_mural_summaries
from murada.routes.models import Route
from murada.routes.selectors.summaries import select_route_summaries


@dataclass(frozen=True)
class QueueItem:
    """One reported item, in the field that `target_type` names, with its open reports."""

    target_type: str
    target_id: UUID
    reports: list[Report]
    mural: Mural | None
    route: Route | None
    comment: Comment | None
    user: User | None

    @property
    def is_hidden(self) -> bool:
        # The four status types share this value.
        return bool(getattr(self, self.target_type).status == ContentStatus.HIDDEN)


def list_first_open_reports(*, moderator: User) -> QuerySet[Report]:
    """Returns the oldest open report of each item that can still be reviewed, oldest first."""
    open_reports = Report.objects.filter(state=ReportState.OPEN)
    older_reports = open_reports.filter(
        Q(created_at__lt=OuterRef("created_at"))
        | Q(created_at=OuterRef("created_at"), id__lt=OuterRef("id")),
        target_type=OuterRef("target_type"),
        target_id=OuterRef("target_id"),
    )
    is_reviewable = (
        Q(comment__status__in=[CommentStatus.VISIBLE, CommentStatus.HIDDEN])
        | Q(user__status__in=ENABLED_USER_STATUSES)
        | Exists(Mural.objects.filter_visible(moderator).filter(id=OuterRef("mural_id")))
        | Exists(Route.objects.filter_visible(moderator).filter(id=OuterRef("route_id")))
    )
    # A suspension hides these posts already. Their reports return if it is undone.
    is_by_suspended_user = (
        Q(mural__owner__status=UserStatus.SUSPENDED)
        | Q(route__owner__status=UserStatus.SUSPENDED)
        | Q(comment__author__status=UserStatus.SUSPENDED)
    )
    return (
        open_reports.filter(is_reviewable, ~is_by_suspended_user, ~Exists(older_reports))
        .select_related("comment__author", "user")
        .order_by("created_at", "id")
    )


def load_queue_items(*, moderator: User, first_reports: list[Report]) -> list[QueueItem]:
    target_ids = [report.target_id for report in first_reports]
    murals = select_mural_summaries(Mural.objects.all(), moderator).in_bulk(target_ids)
    routes = select_route_summaries(Route.objects.all(), moderator).in_bulk(target_ids)
    reports_by_target = defaultdict(list)
    open_reports = Report.objects.filter(state=ReportState.OPEN, target_id__in=target_ids)
    for report in open_reports.order_by("created_at"):
        reports_by_target[report.target_type, report.target_id].append(report)
    return [
        QueueItem(
            target_type=report.target_type,
            target_id=report.target_id,
            reports=reports_by_target[report.target_type, report.target_id],
            mural=murals.get(report.mural_id),
            route=routes.get(report.route_id),
            comment=report.comment,
            user=report.user,
        )
        for report in first_reports
    ]
