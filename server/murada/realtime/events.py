"""Publishes socket events. An event carries ids only; clients read the content over HTTP."""

import asyncio
import logging
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

SEND_TIMEOUT_S = 2

Event = dict[str, str]
# A channel layer message, whose "type" names the consumer method that handles it.
Message = dict[str, Any]


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_mural_group(mural_id: UUID) -> str:
    return f"mural.{mural_id}"


def get_session_group(session_id: UUID) -> str:
    return f"session.{session_id}"


def publish_user_events(events_by_user_id: Mapping[UUID, list[Event]]) -> None:
    """Sends each user's events to all their sockets once the current transaction commits."""
    publish_messages(
        {
            get_user_group(user_id): {"type": "forward_events", "events": events}
            for user_id, events in events_by_user_id.items()
        }
    )


def close_session_sockets(session_id: UUID) -> None:
    publish_messages({get_session_group(session_id): {"type": "close_unauthorized"}})


def publish_messages(messages_by_group: Mapping[str, Message]) -> None:
    """Sends on commit. A Redis outage drops the messages, and clients fall back to polling."""

    def send_messages() -> None:
        try:
            async_to_sync(_send_to_groups)(messages_by_group)
        except (OSError, RedisError):
            logger.warning("Redis is unavailable; %d messages dropped.", len(messages_by_group))

    transaction.on_commit(send_messages)


async def _send_to_groups(messages_by_group: Mapping[str, Message]) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    for group, message in messages_by_group.items():
        async with asyncio.timeout(SEND_TIMEOUT_S):
            await channel_layer.group_send(group, message)
