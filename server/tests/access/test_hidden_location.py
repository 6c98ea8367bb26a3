"""If moving a mural within its rounded cell changes no response, none can reveal its position."""

import pytest
import time_machine
from django.utils import timezone

from murada.murals.models import Mural
from murada.murals.signals import murals_changed
from tests.access.content_probes import CONTENT_PROBES
from tests.access.dataset import LAT, LNG, ROLES, create_dataset
from tests.access.probes import Probe

pytestmark = pytest.mark.django_db

TIGHT_BBOX = f"{LNG - 1e-5},{LAT - 1e-5},{LNG + 1e-5},{LAT + 1e-5}"
PROBES = [
    *CONTENT_PROBES,
    Probe("GET", f"/murals?bbox={TIGHT_BBOX}"),
    Probe("GET", f"/murals/pins?bbox={TIGHT_BBOX}&zoom=22"),
    Probe("GET", f"/routes?bbox={TIGHT_BBOX}"),
    Probe("GET", f"/murals?lat={LAT}&lng={LNG}&distance=0.005"),
    Probe("GET", f"/routes?lat={LAT}&lng={LNG}&sort=nearest"),
    Probe("GET", "/murals?q=pallars+122"),
]


def list_probes_changed_by_a_move(client, dataset):
    with time_machine.travel(timezone.now(), tick=False):
        bodies = [probe.send_request(client, dataset).body for probe in PROBES]
        Mural.objects.filter(id=dataset.mural.id).update(
            lat=41.399611, lng=2.197622, address="Carrer de Pallars, 87"
        )
        murals_changed.send(Mural, mural_ids=[dataset.mural.id])
        return [
            str(probe)
            for probe, body in zip(PROBES, bodies, strict=True)
            if probe.send_request(client, dataset).body != body
        ]


def create_hidden_location_dataset(role):
    return create_dataset(
        role,
        "public",
        is_location_hidden=True,
        address="Carrer de Pallars, 122",
        address_without_number="Carrer de Pallars",
    )


@pytest.mark.parametrize("role", [role for role in ROLES if role != "owner"])
def test_exact_position_changes_no_response_to_another_user(create_client, role):
    dataset = create_hidden_location_dataset(role)

    assert list_probes_changed_by_a_move(create_client(dataset.viewer), dataset) == []


def test_exact_position_changes_the_owners_detail(create_client):
    dataset = create_hidden_location_dataset("owner")

    changed_probes = list_probes_changed_by_a_move(create_client(dataset.viewer), dataset)

    assert "GET /murals/{mural.id}" in changed_probes
