"""Settings that every environment shares. Each environment adds its addresses and secrets."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import django_stubs_ext
import environ

django_stubs_ext.monkeypatch()

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.gis",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "murada.common",
    "murada.accounts",
    "murada.geo",
    "murada.realtime",
    "murada.murals",
    "murada.routes",
    "murada.notifications",
    "murada.search",
    "murada.social",
    "murada.moderation",
    "murada.privacy",
    "murada.sharing",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "murada.common.middleware.SelectiveGZipMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "murada.common.middleware.keep_middleware_synchronous",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("es", "Español"), ("ca", "Català")]
TIME_ZONE = "UTC"

STATIC_URL = "static/"
STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "var" / "static"))
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media"))

# The prefix of links that open the installed app.
APP_URL = "murada://"
DEFAULT_FROM_EMAIL = "Murada <sign-in@localhost>"
EMAIL_TIMEOUT = 20

# Named on the terms, privacy and account deletion pages.
OPERATOR_NAME = "Murada"
CONTACT_EMAIL = "contact@localhost"

# A sign-in provider without a client id is off.
GOOGLE_SIGN_IN = {
    "client_id": env.str("GOOGLE_CLIENT_ID", default=""),
    "keys_url": "https://www.googleapis.com/oauth2/v1/certs",
}
APPLE_SIGN_IN = {
    "client_id": env.str("APPLE_CLIENT_ID", default=""),
    "team_id": env.str("APPLE_TEAM_ID", default=""),
    "key_id": env.str("APPLE_KEY_ID", default=""),
    "private_key": env.str("APPLE_PRIVATE_KEY", default="", multiline=True),
    "api_url": "https://appleid.apple.com",
}

# The .well-known files that let share links open the app. The iOS one also needs APPLE_TEAM_ID.
APPLICATION_ID = "app.murada"
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])

MAX_JSON_BODY_BYTES = 256 * 1024

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["murada.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticatedOrReadOnly"],
    "DEFAULT_PARSER_CLASSES": ["murada.common.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["murada.common.json.JsonRenderer"],
    "DEFAULT_PAGINATION_CLASS": "murada.common.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "murada.common.schema.ApiSchema",
    "DEFAULT_THROTTLE_CLASSES": ["murada.common.throttles.WriteThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "sign_in_email": "10/hour",
        "sign_in_ip": "120/hour",
        "write": "300/minute",
        "report": "60/hour",
        "routing": "120/minute",
    },
    "EXCEPTION_HANDLER": "murada.common.exception_handler.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=60),
}

SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "Murada API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "ContentStatus": "murada.accounts.models.content.ContentStatus",
        "Visibility": "murada.accounts.models.content.Visibility",
        "Locale": "murada.accounts.models.user.Locale",
        "Style": "murada.murals.models.categories.Style",
        "Theme": "murada.murals.models.categories.Theme",
        "ContentKind": "murada.social.models.ContentKind",
        "FollowState": "murada.accounts.follow_status.FollowState",
        "FollowTargetType": "murada.social.models.FollowTargetType",
        "NotificationTargetType": "murada.notifications.models.NotificationTargetType",
        "NotificationType": "murada.accounts.models.user.NotificationType",
        "PointType": ["Point"],
        "FeatureType": ["Feature"],
        "FeatureCollectionType": ["FeatureCollection"],
        "ReportReason": "murada.moderation.models.ReportReason",
        "ReportTargetType": "murada.moderation.models.ReportTargetType",
        "SightingState": "murada.murals.models.reactions.SightingState",
        "TagKind": "murada.murals.models.tag.TagKind",
        "CommentStatus": "murada.murals.models.comment.CommentStatus",
    },
}

# Separate queues keep sign-in mail from waiting behind photos or a large fan-out.
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_QUEUES: dict[str, Any] = {"default": {}, "mail": {}, "photos": {}, "fan_out": {}}
CELERY_TASK_ROUTES = {
    "murada.notifications.tasks.run_fan_out": {"queue": "fan_out"},
    "murada.murals.tasks.process_photo": {"queue": "photos"},
    "murada.accounts.tasks.*_sign_in_mail": {"queue": "mail"},
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
# A request that enqueues a job must not wait for Redis. Workers still reconnect without limit.
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 2,
}
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_BROKER_CONNECTION_MAX_RETRIES = None

PERIODIC_TASK_INTERVALS = {
    "murada.search.tasks.merge_pin_cells": timedelta(minutes=1),
    "murada.search.tasks.purge_unused_terms": timedelta(days=1),
    "murada.murals.tasks.enqueue_stalled_photos": timedelta(minutes=1),
    "murada.murals.tasks.purge_expired_murals": timedelta(hours=1),
    "murada.accounts.tasks.delete_expired_credentials": timedelta(hours=1),
    "murada.accounts.tasks.enqueue_unsent_sign_in_mail": timedelta(seconds=30),
    "murada.notifications.tasks.resume_stalled_fan_outs": timedelta(minutes=1),
    "murada.routes.tasks.retry_approximate_lines": timedelta(minutes=1),
    "murada.privacy.tasks.resume_stalled_deletions": timedelta(minutes=2),
    "murada.social.tasks.approve_pending_follows": timedelta(minutes=5),
    "murada.social.tasks.purge_toggle_receipts": timedelta(hours=1),
}
CELERY_BEAT_SCHEDULE = {
    task: {"task": task, "schedule": interval} for task, interval in PERIODIC_TASK_INTERVALS.items()
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
