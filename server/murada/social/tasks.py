from uuid import UUID

from celery import shared_task

from murada.social.services.follows import approve_requests_of_public_profiles
from murada.social.services.receipts import delete_expired_receipts


@shared_task
def approve_pending_follows(followee_id: UUID | None = None) -> None:
    approve_requests_of_public_profiles(followee_id=followee_id)


@shared_task
def purge_toggle_receipts() -> None:
    delete_expired_receipts()
