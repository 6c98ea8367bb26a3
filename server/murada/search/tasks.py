from celery import shared_task

from murada.search.services import indexing, pin_cells


@shared_task
def merge_pin_cells() -> None:
    pin_cells.merge_pin_cells()


@shared_task
def purge_unused_terms() -> None:
    indexing.purge_unused_terms()
