from celery import shared_task

from murada.routes.services import lines


@shared_task
def retry_approximate_lines() -> None:
    lines.retry_approximate_lines()
