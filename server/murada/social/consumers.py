from typing import Any

from channels.db import database_sync_to_async
from rest_framework import serializers

from murada.common.serializers import validate_input
from murada.murals.models import Comment
from murada.realtime.consumers import SessionConsumer
from murada.realtime.events import Message, get_mural_group

MAX_GROUP_COUNT = 32
INVALID_MESSAGE_CLOSE_CODE = 4400


class SubscriptionSerializer(serializers.Serializer):
    type = serializers.ChoiceField(["subscribe", "unsubscribe"])
    mural_id = serializers.UUIDField()


class SocialConsumer(SessionConsumer):
    """Adds the comment events of the murals that the client subscribes to."""

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        try:
            await super().receive(text_data, bytes_data, **kwargs)
        except (ValueError, serializers.ValidationError):
            await self.close(INVALID_MESSAGE_CLOSE_CODE)

    async def receive_json(self, content: Any, **kwargs: Any) -> None:
        subscription = validate_input(SubscriptionSerializer, content)
        group = get_mural_group(subscription["mural_id"])
        if subscription["type"] == "unsubscribe":
            await self.leave_group(group)
        elif self.credentials is not None and len(self.groups) < MAX_GROUP_COUNT:
            await self.join_group(group)

    async def forward_comment_event(self, message: Message) -> None:
        # Checked on delivery, because a block or an edit can end access after the subscription.
        if await self.can_view_comment(message["event"]["comment_id"]):
            await self.send_json(message["event"])

    @database_sync_to_async
    def can_view_comment(self, comment_id: str) -> bool:
        viewer = self.credentials.user if self.credentials else None
        return Comment.objects.filter_visible(viewer).filter(id=comment_id).exists()
