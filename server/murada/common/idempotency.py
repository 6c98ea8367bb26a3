from typing import TypeVar
from uuid import UUID

from django.db import connection
from django.db.models import Model

from murada.common.errors import ApiError

ModelT = TypeVar("ModelT", bound=Model)


def find_replayed_row(model: type[ModelT], *, row_id: UUID, **ownership: object) -> ModelT | None:
    """Returns the row that an earlier attempt of this write created, or None for a new write.

    Call it inside a transaction: it locks `row_id`, so that concurrent attempts run in turn.
    Raises a 409 when the row exists but does not match `ownership`, such as `owner_id=user.id`.
    """
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [str(row_id)])
    row = model._default_manager.filter(pk=row_id).first()
    if row is not None and any(getattr(row, name) != value for name, value in ownership.items()):
        message = f"id {row_id} belongs to another item."
        raise ApiError("id_conflict", message, status_code=409, field="id")
    return row
