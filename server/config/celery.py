from celery import Celery

app = Celery("murada")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()
