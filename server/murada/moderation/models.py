import uuid

from django.db import models
from django.db.models import Func, Q
from django.db.models.functions import Coalesce
from django.db.models.lookups import Exact
from django.utils import timezone

from murada.accounts.models import User
from murada.murals.models import Comment, Mural
from murada.routes.models import Route

MAX_NOTE_LENGTH = 500

Target = Mural | Route | Comment | User


class ReportTargetType(models.TextChoices):
    """Each value is also the name of the Report field that holds the target."""

    MURAL = "mural"
    ROUTE = "route"
    COMMENT = "comment"
    USER = "user"


class ReportReason(models.TextChoices):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    WRONG_LOCATION = "wrong_location"
    OTHER = "other"


class ReportState(models.TextChoices):
    OPEN = "open"
    HIDDEN = "hidden"
    DISMISSED = "dismissed"


class Report(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    reporter = models.ForeignKey(User, models.SET_NULL, null=True, related_name="sent_reports")
    target_type = models.CharField(max_length=7, choices=ReportTargetType)
    mural = models.ForeignKey(Mural, models.CASCADE, null=True, related_name="reports")
    route = models.ForeignKey(Route, models.CASCADE, null=True, related_name="reports")
    comment = models.ForeignKey(Comment, models.CASCADE, null=True, related_name="reports")
    user = models.ForeignKey(User, models.CASCADE, null=True, related_name="reports")
    target_id = models.GeneratedField(
        expression=Coalesce("mural", "route", "comment", "user", output_field=models.UUIDField()),
        output_field=models.UUIDField(),
        db_persist=True,
    )
    reason = models.CharField(max_length=14, choices=ReportReason)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    state = models.CharField(max_length=9, choices=ReportState, default=ReportState.OPEN)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["target_id", "target_type", "reporter"], name="report_once_per_reporter"
            ),
            models.CheckConstraint(
                condition=Exact(
                    Func(
                        *ReportTargetType.values,
                        function="num_nonnulls",
                        output_field=models.IntegerField(),
                    ),
                    1,
                ),
                name="report_one_target",
            ),
        ]
        indexes = [
            models.Index(
                fields=["created_at", "id"], condition=Q(state=ReportState.OPEN), name="report_open"
            )
        ]

    def __str__(self) -> str:
        return f"{self.reason} on {self.target_type} {self.target_id}"
