"""Playwright: the development stack, with its own database, Redis keys, photos and mailbox.

`dev.prepare` erases all four before each run.
"""

from config.settings import development
from config.settings.base import BASE_DIR
from config.settings.connections import build_channel_layers
from config.settings.development import *  # noqa: F403

STATE_DIRECTORY = BASE_DIR / "var" / "e2e"
REDIS_KEY_PREFIX = "murada-e2e"

_database = development.DATABASES["default"]
DATABASES = {"default": {**_database, "NAME": f"{_database['NAME']}_e2e"}}
CACHES = {"default": {**development.CACHES["default"], "KEY_PREFIX": REDIS_KEY_PREFIX}}
CHANNEL_LAYERS = build_channel_layers(development.REDIS_URL, key_prefix=REDIS_KEY_PREFIX)
CELERY_BROKER_TRANSPORT_OPTIONS = {
    **development.CELERY_BROKER_TRANSPORT_OPTIONS,
    "global_keyprefix": REDIS_KEY_PREFIX,
}

MEDIA_ROOT = str(STATE_DIRECTORY / "media")
EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = STATE_DIRECTORY / "mail"
