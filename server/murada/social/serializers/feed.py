from rest_framework import serializers

from murada.common.serializers import OutputSerializer
from murada.murals.serializers.summary import MuralSummarySerializer
from murada.routes.serializers.summary import RouteSummarySerializer
from murada.social.models import ContentKind


class FeedItemSerializer(OutputSerializer):
    """A mural or a route: the other field is null."""

    id = serializers.UUIDField(source="key.id")
    type = serializers.ChoiceField(ContentKind.choices, source="key.type")
    published_at = serializers.DateTimeField(source="key.published_at")
    is_credit = serializers.BooleanField(
        source="key.is_credit", help_text="The viewer follows the mural's artist, not its owner."
    )
    mural = MuralSummarySerializer(allow_null=True)
    route = RouteSummarySerializer(allow_null=True)


class FeedPageSerializer(OutputSerializer):
    results = FeedItemSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)
