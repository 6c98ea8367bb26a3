import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_on_commit(task: Task, *args: Any) -> None:
    """Enqueues `task` once the current transaction commits.

    A broker outage only delays the job: the rows that the task will change record it, and a
    periodic task enqueues it again.
    """

    def enqueue_task() -> None:
        try:
            task.delay(*args)
        except OperationalError:
            logger.warning("The broker is unavailable; %s waits for its periodic task.", task.name)

    transaction.on_commit(enqueue_task)
