from rest_framework import serializers

from murada.accounts.follow_status import FollowState
from murada.accounts.serializers.summary import UserSummarySerializer


class RelatedUserSerializer(UserSummarySerializer):
    """A user with the viewer's follow status, which is all that a follow button needs."""

    profile_public = serializers.BooleanField()
    follow_status = serializers.ChoiceField(FollowState.choices)
