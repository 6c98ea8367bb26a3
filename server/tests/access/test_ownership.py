import pytest

from murada.common.tests.images import build_upload
from murada.murals.models import Comment, Mural
from tests.access.dataset import ROLES, create_dataset
from tests.access.probes import Probe

pytestmark = pytest.mark.django_db

OWNER_PROBES = [
    Probe("PATCH", "/murals/{mural.id}", data={"title": "Edited"}),
    Probe("DELETE", "/murals/{mural.id}"),
    Probe("DELETE", "/murals/{neighbour.id}/credit"),
    Probe(
        "POST",
        "/murals/{mural.id}/photos",
        data={"id": "{mural.cover_photo_id}", "file": build_upload},
        request_format="multipart",
    ),
    Probe(
        "POST",
        "/murals",
        data={
            "id": "{mural.id}",
            "title": "Replay",
            "lat": 0,
            "lng": 1,
            "photo_ids": ["{mural.cover_photo_id}"],
        },
    ),
    Probe("PATCH", "/routes/{route.id}", data={"title": "Edited"}),
    Probe("DELETE", "/routes/{route.id}"),
    Probe("PUT", "/routes/{route.id}/stops/{mural.id}"),
    Probe("PATCH", "/comments/{comment.id}", data={"body": "Edited"}),
    Probe("DELETE", "/comments/{comment.id}"),
]
MURAL_TARGET = {"target_type": "mural", "target_id": "{mural.id}"}
MODERATOR_PROBES = [
    Probe("POST", "/moderation/hide", data=MURAL_TARGET),
    Probe("POST", "/moderation/dismiss", data=MURAL_TARGET),
]


def list_accepted_probes(probes, client, dataset):
    return [str(probe) for probe in probes if probe.send_request(client, dataset).status_code < 300]


@pytest.mark.parametrize("role", ROLES)
def test_only_the_owner_changes_an_item(create_client, role):
    dataset = create_dataset(role, "public")
    Comment.objects.update(author=dataset.owner)
    Mural.objects.filter(id=dataset.neighbour.id).update(artist=dataset.owner)

    accepted_probes = list_accepted_probes(OWNER_PROBES, create_client(dataset.viewer), dataset)

    assert accepted_probes == ([str(probe) for probe in OWNER_PROBES] if role == "owner" else [])


@pytest.mark.parametrize("role", ROLES)
def test_only_a_moderator_decides_on_reports(create_client, role):
    dataset = create_dataset(role, "hidden")

    accepted_probes = list_accepted_probes(MODERATOR_PROBES, create_client(dataset.viewer), dataset)

    assert len(accepted_probes) == (len(MODERATOR_PROBES) if role == "moderator" else 0)
