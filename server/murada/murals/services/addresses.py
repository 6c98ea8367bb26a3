from uuid import UUID

from django.contrib.gis.db.models.functions import Transform
from django.db import transaction
from django.db.models import Q

from murada.accounts.models.content import ContentStatus
from murada.common.geometry import WGS84_SRID
from murada.geo.models import City
from murada.geo.selectors.addresses import GeocodedAddress, reverse_geocode
from murada.murals.models import Mural
from murada.murals.services.locks import lock_mural
from murada.murals.services.tags import list_free_tags, set_mural_tags
from murada.murals.signals import murals_changed


def assign_address(mural: Mural) -> None:
    """Derives the address and neighbourhood from the position, without saving `mural`."""
    address = reverse_geocode(lat=mural.lat, lng=mural.lng) or GeocodedAddress()
    mural.address = _truncate_text(address.address, "address")
    mural.address_without_number = _truncate_text(address.street, "address_without_number")
    mural.neighbourhood = _truncate_text(address.neighbourhood, "neighbourhood")


def fill_missing_addresses() -> int:
    """Geocodes the murals that predate their city's map data, and returns how many changed."""
    murals = Mural.objects.filter(Q(address="") | Q(neighbourhood=""))
    murals = murals.exclude(status=ContentStatus.DELETED)
    return sum(
        _fill_missing_address(mural_id)
        for bounds in City.objects.values_list(Transform("bounds", WGS84_SRID), flat=True)
        for mural_id in murals.filter(public_location__intersects=bounds).values_list(
            "id", flat=True
        )
    )


@transaction.atomic
def _fill_missing_address(mural_id: UUID) -> bool:
    mural = lock_mural(mural_id=mural_id)
    had_address, had_neighbourhood = bool(mural.address), bool(mural.neighbourhood)
    tags = list_free_tags(mural)
    assign_address(mural)
    field_names = []
    if mural.address and not had_address:
        field_names += ["address", "address_without_number"]
    if mural.neighbourhood and not had_neighbourhood:
        field_names += ["neighbourhood"]
        set_mural_tags(mural=mural, tags=tags)
    if field_names:
        mural.save(update_fields=field_names)
        murals_changed.send(Mural, mural_ids=[mural.id])
    return bool(field_names)


def _truncate_text(text: str, field_name: str) -> str:
    return text[: getattr(Mural._meta.get_field(field_name), "max_length", None)]
