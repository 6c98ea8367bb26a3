"""A deployment behind a TLS proxy. Every address and secret comes from the environment."""

from typing import Any
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import APPLE_SIGN_IN, MIDDLEWARE, REST_FRAMEWORK, env
from config.settings.connections import build_caches, build_channel_layers, build_databases

MIN_SECRET_KEY_LENGTH = 50

SECRET_KEY = env.str("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")

PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
if not PUBLIC_URL.startswith("https://"):
    raise ImproperlyConfigured(f"PUBLIC_URL must start with https://, but is {PUBLIC_URL!r}.")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname, *env.list("EXTRA_ALLOWED_HOSTS", default=[])]

if APPLE_SIGN_IN["client_id"] and not all(APPLE_SIGN_IN.values()):
    raise ImproperlyConfigured(
        "APPLE_CLIENT_ID also needs APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY."
    )

DATABASES = build_databases(env.str("DATABASE_URL"))
REDIS_URL = env.str("REDIS_URL")
CACHES = build_caches(REDIS_URL)
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL

vars().update(env.email_url("EMAIL_URL"))
OPERATOR_NAME = env.str("OPERATOR_NAME")
CONTACT_EMAIL = env.str("CONTACT_EMAIL")
DEFAULT_FROM_EMAIL = env.str("FROM_EMAIL", default=f"Murada <{CONTACT_EMAIL}>")

STORAGES: dict[str, Any] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
if S3_BUCKET := env.str("S3_BUCKET", default=""):
    # The bucket stays private: the API checks visibility and serves each file. boto3 reads the
    # credentials and region from the AWS_* variables or the host's role.
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default="") or None,
        },
    }

# WhiteNoise serves the admin site's files, and belongs directly after SecurityMiddleware.
MIDDLEWARE = [MIDDLEWARE[0], "whitenoise.middleware.WhiteNoiseMiddleware", *MIDDLEWARE[1:]]

REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": env.int("PROXY_COUNT", default=1)}
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 14},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
