import asyncio

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.utils import timezone

from murada.accounts.authentication import Credentials, authenticate_access_token
from murada.realtime.events import Message, get_session_group, get_user_group

BEARER_SUBPROTOCOL = "bearer"
UNAUTHORIZED_CLOSE_CODE = 4401


class SessionConsumer(AsyncJsonWebsocketConsumer):
    """Forwards a user's events until their access token expires or their session ends.

    The client offers the subprotocols ["bearer", token], which keeps the token out of the URL.
    """

    credentials: Credentials | None = None
    expiry_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        offered = list(self.scope["subprotocols"])
        subprotocol = BEARER_SUBPROTOCOL if offered[:1] == [BEARER_SUBPROTOCOL] else None
        if subprotocol is not None:
            self.credentials = await database_sync_to_async(authenticate_access_token)(offered[-1])
        if self.credentials is None:
            # A refused handshake has no close code, so the client could not tell it from an outage.
            await self.accept(subprotocol)
            await self.close_unauthorized()
            return
        await self.join_group(get_user_group(self.credentials.user.id))
        await self.join_group(get_session_group(self.credentials.session_id))
        await self.accept(subprotocol)
        self.expiry_task = asyncio.create_task(self.close_at_expiry(self.credentials))

    async def disconnect(self, code: int) -> None:
        if self.expiry_task is not None:
            self.expiry_task.cancel()

    async def join_group(self, group: str) -> None:
        # Channels discards the channel from each of self.groups on disconnect.
        if group not in self.groups:
            self.groups.append(group)
            await self.channel_layer.group_add(group, self.channel_name)

    async def leave_group(self, group: str) -> None:
        if group in self.groups:
            self.groups.remove(group)
            await self.channel_layer.group_discard(group, self.channel_name)

    async def close_at_expiry(self, credentials: Credentials) -> None:
        await asyncio.sleep((credentials.expires_at - timezone.now()).total_seconds())
        await self.close_unauthorized()

    async def close_unauthorized(self, message: Message | None = None) -> None:
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    async def forward_events(self, message: Message) -> None:
        for event in message["events"]:
            await self.send_json(event)
