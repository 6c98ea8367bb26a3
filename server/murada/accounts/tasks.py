from uuid import UUID

from celery import shared_task

from murada.accounts.services import sessions, sign_in_mail


@shared_task
def send_sign_in_mail(link_id: UUID) -> None:
    sign_in_mail.send_sign_in_mail(link_id=link_id)


@shared_task
def enqueue_unsent_sign_in_mail() -> None:
    for link_id in sign_in_mail.list_unsent_links().values_list("id", flat=True):
        send_sign_in_mail.delay(link_id)


@shared_task
def delete_expired_credentials() -> None:
    sign_in_mail.delete_old_links()
    sessions.delete_expired_sessions()
