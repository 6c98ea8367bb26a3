from contextlib import contextmanager

from django.db import transaction
from django.utils import timezone

from murada.murals.models import Mural


def insert_murals(rows):
    """Inserts published murals in one query, without an owner or photos unless a row has them."""
    defaults = {"title": "Mural", "lat": 41.4, "lng": 2.2, "published_at": timezone.now()}
    return Mural.objects.bulk_create(Mural(**{**defaults, **row}) for row in rows)


@contextmanager
def roll_back_example():
    """Undoes the rows of one Hypothesis example, since all examples share a transaction."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)
