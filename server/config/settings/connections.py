"""Builds the connection settings from the PostgreSQL and Redis URLs."""

from typing import Any

import environ


def build_databases(database_url: str) -> dict[str, Any]:
    database = environ.Env.db_url_config(
        database_url, engine="django.contrib.gis.db.backends.postgis"
    )
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        **database.get("OPTIONS", {}),
        "pool": {"min_size": 1, "max_size": 16},
        # JIT compilation costs the PostGIS queries more time than it saves.
        "options": "-c jit=off",
    }
    return {"default": database}


def build_caches(redis_url: str) -> dict[str, Any]:
    return {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": redis_url,
            "OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
        }
    }


def build_channel_layers(redis_url: str, key_prefix: str = "asgi") -> dict[str, Any]:
    # socket_timeout must exceed the layer's 5 s blocking read, or an idle WebSocket disconnects.
    host = {"address": redis_url, "socket_timeout": 15, "max_connections": 1000}
    return {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {"hosts": [host], "prefix": key_prefix},
        }
    }
