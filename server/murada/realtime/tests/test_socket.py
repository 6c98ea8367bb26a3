import socket
from contextlib import asynccontextmanager
from datetime import timedelta
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async as run_sync
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from config.settings.connections import build_channel_layers
from murada.accounts.services.sessions import sign_out, start_session
from murada.accounts.tests.factories import UserFactory, UserFollowFactory
from murada.murals.models import Mural
from murada.murals.signals import mural_published
from murada.murals.tests.factories import MuralFactory
from murada.social.tests.helpers import post_comment, put_like

pytestmark = pytest.mark.django_db(transaction=True)

RECEIVE_TIMEOUT_S = 10


@pytest.fixture
def tokens(user):
    return start_session(user=user)


@pytest.fixture
def mural(user):
    return MuralFactory(owner=user)


@pytest.fixture
def actor_client(create_client):
    return create_client(UserFactory())


@asynccontextmanager
async def open_socket(*subprotocols):
    communicator = WebsocketCommunicator(application, "/ws", subprotocols=list(subprotocols))
    is_accepted, _ = await communicator.connect(RECEIVE_TIMEOUT_S)
    assert is_accepted
    yield communicator
    await communicator.disconnect(timeout=RECEIVE_TIMEOUT_S)


async def receive_close_code(communicator):
    return (await communicator.receive_output(RECEIVE_TIMEOUT_S))["code"]


async def receive_event(communicator):
    return await communicator.receive_json_from(RECEIVE_TIMEOUT_S)


async def send_subscription(communicator, message_type, mural):
    await communicator.send_json_to({"type": message_type, "mural_id": str(mural.id)})
    assert await communicator.receive_nothing()


@pytest.mark.parametrize("subprotocols", [[], ["bearer"], ["bearer", "invalid"]])
async def test_missing_or_invalid_token_closes_with_4401(subprotocols):
    async with open_socket(*subprotocols) as communicator:
        assert await receive_close_code(communicator) == 4401


async def test_token_expiry_closes_with_4401(tokens):
    token = AccessToken(tokens.access)
    token.set_exp(lifetime=timedelta(seconds=2))

    async with open_socket("bearer", str(token)) as communicator:
        assert await receive_close_code(communicator) == 4401


async def test_sign_out_closes_with_4401(tokens):
    async with open_socket("bearer", tokens.access) as communicator:
        await run_sync(sign_out)(refresh=tokens.refresh)

        assert await receive_close_code(communicator) == 4401


@pytest.mark.parametrize("message", ["{", "[]", '{"type": "subscribe", "mural_id": "1"}'])
async def test_invalid_message_closes_with_4400(tokens, message):
    async with open_socket("bearer", tokens.access) as communicator:
        await communicator.send_to(message)

        assert await receive_close_code(communicator) == 4400


async def test_notification_event_carries_only_its_id(tokens, mural, actor_client):
    async with open_socket("bearer", tokens.access) as communicator:
        await run_sync(put_like)(actor_client, mural)

        assert set(await receive_event(communicator)) == {"type", "notification_id"}


async def test_follower_gets_a_feed_event(user, tokens):
    follow = await run_sync(UserFollowFactory)(follower=user)
    mural = await run_sync(MuralFactory)(owner=follow.followee)

    async with open_socket("bearer", tokens.access) as communicator:
        await run_sync(mural_published.send)(Mural, mural=mural)

        expected_event = {"type": "feed", "target_type": "mural", "target_id": str(mural.id)}
        assert await receive_event(communicator) == expected_event


async def test_subscriber_gets_a_comment_event(tokens, actor_client):
    mural, comment_id = await run_sync(MuralFactory)(), str(uuid4())

    async with open_socket("bearer", tokens.access) as communicator:
        await send_subscription(communicator, "subscribe", mural)
        await run_sync(post_comment)(actor_client, mural, comment_id=comment_id)

        expected_event = {"type": "comment", "mural_id": str(mural.id), "comment_id": comment_id}
        assert await receive_event(communicator) == expected_event


async def test_unsubscribing_stops_comment_events(tokens, actor_client):
    mural = await run_sync(MuralFactory)()

    async with open_socket("bearer", tokens.access) as communicator:
        await send_subscription(communicator, "subscribe", mural)
        await send_subscription(communicator, "unsubscribe", mural)
        await run_sync(post_comment)(actor_client, mural)

        assert await communicator.receive_nothing(0.3)


async def test_subscriber_of_a_private_mural_gets_no_comment_event(tokens, create_client):
    mural = await run_sync(MuralFactory)(visibility="private")

    async with open_socket("bearer", tokens.access) as communicator:
        await send_subscription(communicator, "subscribe", mural)
        await run_sync(post_comment)(create_client(mural.owner), mural)

        assert await communicator.receive_nothing(0.3)


def test_redis_outage_does_not_fail_a_write(settings, mural, actor_client):
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        port = reserved_socket.getsockname()[1]
        settings.CHANNEL_LAYERS = build_channel_layers(f"redis://127.0.0.1:{port}")

        assert put_like(actor_client, mural).status_code == 200


async def test_socket_idle_for_30_s_on_redis_gets_its_event(settings, tokens, mural, actor_client):
    settings.CHANNEL_LAYERS = build_channel_layers(settings.REDIS_URL)

    async with open_socket("bearer", tokens.access) as communicator:
        assert await communicator.receive_nothing(30, interval=0.5)
        await run_sync(put_like)(actor_client, mural)

        assert (await receive_event(communicator))["type"] == "notification"
