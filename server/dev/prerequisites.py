"""Checks what the development server needs, and creates its database."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
import redis
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from psycopg import sql

REQUIRED_EXTENSIONS = {"postgis": "PostGIS", "pgrouting": "pgRouting"}


class MissingPrerequisiteError(Exception):
    pass


def check_gdal() -> None:
    try:
        import django.contrib.gis.gdal  # noqa: F401
    except (ImproperlyConfigured, OSError) as error:
        raise MissingPrerequisiteError("GDAL is not installed.") from error


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3).ping()
    except redis.RedisError as error:
        raise MissingPrerequisiteError(f"Redis is not reachable at REDIS_URL: {error}") from error


@contextmanager
def connect_to_postgresql() -> Iterator[psycopg.Connection]:
    """Connects to the server's maintenance database, since ours may not exist yet."""
    database = settings.DATABASES["default"]
    parameters = {name.lower(): database[name] for name in ("HOST", "PORT", "USER", "PASSWORD")}
    conninfo = psycopg.conninfo.make_conninfo(
        dbname="postgres", **{name: str(value) for name, value in parameters.items() if value}
    )
    try:
        connection = psycopg.connect(conninfo, autocommit=True, connect_timeout=3)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        message = f"PostgreSQL is not reachable at DATABASE_URL: {reason}"
        raise MissingPrerequisiteError(message) from error
    with connection:
        yield connection


def check_extensions(connection: psycopg.Connection) -> None:
    available_names = {row[0] for row in connection.execute("TABLE pg_available_extensions")}
    for name, product_name in REQUIRED_EXTENSIONS.items():
        if name not in available_names:
            raise MissingPrerequisiteError(f"{product_name} is not installed in PostgreSQL.")


def create_missing_database(connection: psycopg.Connection, name: str) -> None:
    if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
        return
    try:
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.errors.InsufficientPrivilege as error:
        message = f"The role in DATABASE_URL may not create the database {name}."
        raise MissingPrerequisiteError(message) from error


def drop_database(connection: psycopg.Connection, name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    connection.execute(statement.format(sql.Identifier(name)))
