from celery import shared_task

from murada.notifications.services.fan_out import list_stalled_fan_out_ids, process_fan_out_batch


@shared_task
def run_fan_out(fan_out_id: int) -> None:
    # One batch a task, so that small fan-outs interleave with a large one.
    if process_fan_out_batch(fan_out_id=fan_out_id):
        run_fan_out.delay(fan_out_id)


@shared_task
def resume_stalled_fan_outs() -> None:
    for fan_out_id in list_stalled_fan_out_ids():
        run_fan_out.delay(fan_out_id)
