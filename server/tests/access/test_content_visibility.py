import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from config.asgi import application
from murada.accounts.services.sessions import start_session
from murada.realtime.events import get_mural_group
from tests.access.content_probes import CONTENT_PROBES
from tests.access.dataset import FIELDS_BY_STATE, ROLES, create_dataset
from tests.access.rules import is_visible

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("state", FIELDS_BY_STATE)
@pytest.mark.parametrize("role", ROLES)
def test_each_endpoint_shows_the_item_only_to_its_audience(create_client, role, state):
    dataset = create_dataset(role, state)
    client = create_client(dataset.viewer)

    mismatches = [
        f"{probe}: {'hid' if probe.rule(role, state) else 'showed'} the item"
        for probe in CONTENT_PROBES
        if probe.is_shown(probe.send_request(client, dataset), dataset) != probe.rule(role, state)
    ]

    assert mismatches == []


@async_to_sync
async def receive_first_event_type(dataset, access_token):
    """Sends a comment event and then a sentinel, and returns the type of the first to arrive."""
    communicator = WebsocketCommunicator(application, "/ws", subprotocols=["bearer", access_token])
    await communicator.connect(timeout=10)
    await communicator.send_json_to({"type": "subscribe", "mural_id": str(dataset.mural.id)})
    channel_layer, group = get_channel_layer(), get_mural_group(dataset.mural.id)
    while group not in channel_layer.groups:
        await communicator.receive_nothing(timeout=0.01)
    event = {"type": "comment", "comment_id": str(dataset.comment.id)}
    await channel_layer.group_send(group, {"type": "forward_comment_event", "event": event})
    await channel_layer.group_send(group, {"type": "forward_events", "events": [{"type": "end"}]})
    first_event = await communicator.receive_json_from(timeout=10)
    await communicator.disconnect(timeout=10)
    return first_event["type"]


@pytest.mark.parametrize("state", FIELDS_BY_STATE)
@pytest.mark.parametrize("role", [role for role in ROLES if role != "guest"])
def test_socket_sends_comment_events_only_to_the_murals_audience(monkeypatch, role, state):
    # Channels would close the connection that holds this test's transaction.
    monkeypatch.setattr("channels.db.close_old_connections", lambda: None)
    dataset = create_dataset(role, state)

    event_type = receive_first_event_type(dataset, start_session(user=dataset.viewer).access)

    assert (event_type == "comment") == is_visible(role, state)
