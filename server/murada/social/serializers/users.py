from rest_framework import serializers

from murada.accounts.follow_status import FollowState
from murada.accounts.serializers.summary import UserSummarySerializer


class RelatedUserSerializer(UserSummarySerializer):
    """A user in a list of followers, followed users, requests or blocks."""

    profile_public = serializers.BooleanField()
    follow_status = serializers.ChoiceField(FollowState.choices)
