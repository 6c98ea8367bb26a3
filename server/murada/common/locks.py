from typing import TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet

ModelT = TypeVar("ModelT", bound=Model)


def lock_row(rows: QuerySet[ModelT], row_id: UUID) -> ModelT:
    """Returns the row, locked until the transaction ends, or raises ObjectDoesNotExist."""
    # FOR NO KEY UPDATE does not conflict with the lock that a foreign key check takes.
    return rows.select_for_update(no_key=True, of=["self"]).get(pk=row_id)
