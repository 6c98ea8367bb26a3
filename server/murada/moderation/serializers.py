from rest_framework import serializers

from murada.accounts.serializers.summary import UserSummarySerializer
from murada.common.serializers import OutputSerializer
from murada.moderation.models import MAX_NOTE_LENGTH, ReportReason, ReportTargetType
from murada.murals.serializers.summary import MuralSummarySerializer
from murada.routes.serializers.summary import RouteSummarySerializer


class ReportTargetSerializer(serializers.Serializer):
    target_type = serializers.ChoiceField(ReportTargetType.choices)
    target_id = serializers.UUIDField()


class CreateReportSerializer(ReportTargetSerializer):
    id = serializers.UUIDField(source="report_id")
    reason = serializers.ChoiceField(ReportReason.choices)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class ReportSerializer(OutputSerializer):
    """A report, which never names its reporter."""

    id = serializers.UUIDField()
    reason = serializers.ChoiceField(ReportReason.choices)
    note = serializers.CharField()
    created_at = serializers.DateTimeField()


class ReportedCommentSerializer(OutputSerializer):
    id = serializers.UUIDField()
    mural_id = serializers.UUIDField()
    author = UserSummarySerializer(allow_null=True)
    body = serializers.CharField()


class ReportedUserSerializer(UserSummarySerializer):
    bio = serializers.CharField()


class QueueItemSerializer(OutputSerializer):
    """A reported item, in the field that `target_type` names. The other three are null."""

    target_type = serializers.ChoiceField(ReportTargetType.choices)
    target_id = serializers.UUIDField()
    is_hidden = serializers.BooleanField(help_text="Whether the reports have hidden it already.")
    reports = ReportSerializer(many=True)
    mural = MuralSummarySerializer(allow_null=True)
    route = RouteSummarySerializer(allow_null=True)
    comment = ReportedCommentSerializer(allow_null=True)
    user = ReportedUserSerializer(allow_null=True)
