import pytest

from murada.murals.models import Mural
from murada.murals.tests.factories import MuralFactory

pytestmark = pytest.mark.django_db


def test_public_location_is_exact_by_default():
    mural = MuralFactory(lat=41.400623, lng=-2.198456)

    assert Mural.objects.get(id=mural.id).public_location.coords == (-2.198456, 41.400623)


def test_hidden_location_is_rounded_to_three_decimals():
    mural = MuralFactory(lat=41.400623, lng=-2.198456, is_location_hidden=True)

    assert Mural.objects.get(id=mural.id).public_location.coords == (-2.198, 41.401)
