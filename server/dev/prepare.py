"""Prepares a development database: `python -m dev.prepare`.

It is not a management command, because Django cannot start without GDAL and the database.
"""

import os
import shutil
import sys

import django
import redis
from django.conf import settings
from django.core.management import call_command

from config.settings import e2e
from dev import prerequisites


def clear_e2e_state() -> None:
    shutil.rmtree(e2e.STATE_DIRECTORY, ignore_errors=True)
    client = redis.Redis.from_url(settings.REDIS_URL)
    for key in client.scan_iter(f"{e2e.REDIS_KEY_PREFIX}*"):
        client.delete(key)


def prepare_database() -> None:
    prerequisites.check_gdal()
    prerequisites.check_redis()
    database_name = str(settings.DATABASES["default"]["NAME"])
    with prerequisites.connect_to_postgresql() as connection:
        prerequisites.check_extensions(connection)
        if e2e.__name__ == settings.SETTINGS_MODULE:
            prerequisites.drop_database(connection, database_name)
            clear_e2e_state()
        prerequisites.create_missing_database(connection, database_name)
    django.setup()
    call_command("migrate", verbosity=0)
    call_command("load_sample_data")


if __name__ == "__main__":
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.development")
    try:
        prepare_database()
    except (prerequisites.MissingPrerequisiteError, PermissionError) as error:
        sys.exit(str(error))
