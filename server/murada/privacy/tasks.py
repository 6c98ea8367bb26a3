from celery import shared_task

from murada.privacy.services import erasure


@shared_task
def erase_account(deletion_id: int) -> None:
    erasure.erase_account(deletion_id=deletion_id)


@shared_task
def resume_stalled_deletions() -> None:
    for deletion_id in erasure.list_stalled_deletion_ids():
        erase_account.delay(deletion_id)
