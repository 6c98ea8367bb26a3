from celery import shared_task

from murada.murals.services import processing, purge


@shared_task
def process_photo(photo_id: str) -> None:
    processing.process_photo(photo_id=photo_id)


@shared_task
def enqueue_stalled_photos() -> None:
    for photo_id in processing.list_stalled_photo_ids():
        process_photo.delay(str(photo_id))


@shared_task
def purge_removed_photos() -> None:
    purge.purge_removed_photos()


@shared_task
def purge_expired_murals() -> None:
    purge.purge_expired_murals()
