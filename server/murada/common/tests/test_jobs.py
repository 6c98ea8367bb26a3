import socket

import pytest
from celery import Celery

from murada.common.jobs import enqueue_on_commit


def run_example_job():
    pass


@pytest.fixture
def unresponsive_broker_task(settings):
    """Returns a task whose broker accepts a connection and never replies."""
    with socket.create_server(("127.0.0.1", 0)) as server:
        app = Celery(broker=f"redis://127.0.0.1:{server.getsockname()[1]}", set_as_current=False)
        app.conf.broker_transport_options = settings.CELERY_BROKER_TRANSPORT_OPTIONS
        yield app.task(run_example_job, name="example", shared=False)


def test_unresponsive_broker_leaves_the_job_to_its_periodic_task(
    db, unresponsive_broker_task, run_jobs, caplog
):
    with run_jobs():
        enqueue_on_commit(unresponsive_broker_task)

    assert "example waits for its periodic task" in caplog.text
