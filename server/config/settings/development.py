"""Local development: needs no environment variable, and adds the sample data and test logins."""

from config.settings.base import *  # noqa: F403
from config.settings.base import INSTALLED_APPS, MIDDLEWARE, REST_FRAMEWORK, env
from config.settings.connections import build_caches, build_channel_layers, build_databases

DEBUG = True
SECRET_KEY = "development-only-secret-key-that-production-never-reads"
# A phone reaches the development server by this computer's LAN address.
ALLOWED_HOSTS = ["*"]
PUBLIC_URL = env.str("PUBLIC_URL", default=f"http://localhost:{env.int('API_PORT', default=8000)}")
# With PREVIEW_URL set, sign-in links open the browser preview instead of the installed app.
if "PREVIEW_URL" in env:
    APP_URL = f"{env.str('PREVIEW_URL')}/"

DATABASES = build_databases(env.str("DATABASE_URL", default="postgres://localhost:5432/murada"))
REDIS_URL = env.str("REDIS_URL", default="redis://localhost:6379/0")
CACHES = build_caches(REDIS_URL)
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL
vars().update(env.email_url("EMAIL_URL", default="consolemail://"))

# daphne serves runserver. The browser preview calls the API from another origin.
INSTALLED_APPS = ["daphne", *INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
ROOT_URLCONF = "dev.urls"

REST_FRAMEWORK = {
    **REST_FRAMEWORK,
    "DEFAULT_THROTTLE_RATES": dict.fromkeys(
        REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"], "10000/minute"
    ),
}

# gis.W001 asks for GDAL 3.9, which guards against a spatial reference given as text. The server
# builds geometry from validated numbers only, so an older GDAL is enough for development.
SILENCED_SYSTEM_CHECKS = ["gis.W001"]
