from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from murada.accounts.models import User
from murada.common.idempotency import find_replayed_row
from murada.social.models import ToggleReceipt

RECEIPT_LIFETIME = timedelta(days=30)


def record_toggle(*, write_id: UUID, user: User, signature: str) -> bool:
    """Returns True for a new write and False for a replay. Call it before taking row locks."""
    receipt = find_replayed_row(ToggleReceipt, row_id=write_id, user_id=user.id)
    if receipt is not None and receipt.signature == signature:
        return False
    ToggleReceipt(id=write_id, user=user, signature=signature).save(force_insert=receipt is None)
    return True


def delete_expired_receipts() -> None:
    ToggleReceipt.objects.filter(created_at__lt=timezone.now() - RECEIPT_LIFETIME).delete()
