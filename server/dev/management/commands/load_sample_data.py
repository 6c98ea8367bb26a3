from itertools import cycle
from pathlib import Path
from random import Random
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import transaction

from config.celery import app as celery_app
from dev.artworks import render_artwork
from dev.district.importing import import_sample_district
from dev.sample_data.accounts import create_accounts, has_sample_accounts
from dev.sample_data.activity import backdate_notifications, create_activity, create_reports
from dev.sample_data.murals import LoadPhoto, create_murals
from dev.sample_data.routes import create_routes

PHOTO_SUFFIXES = {".heic", ".jpeg", ".jpg", ".png", ".webp"}
RANDOM_SEED = 7


def create_photo_loader(directory: Path) -> LoadPhoto:
    paths = sorted(path for path in directory.glob("*") if path.suffix.lower() in PHOTO_SUFFIXES)
    if not paths:
        raise CommandError(f"--photos {directory} holds no JPEG, PNG, WebP or HEIC file.")
    next_paths = cycle(paths)
    return lambda slug, variant_index, view: next(next_paths).read_bytes()


class Command(BaseCommand):
    help = "Loads a schematic Barcelona district with sample accounts, murals and routes, once."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--photos", type=Path, help="A directory of photos to use instead of the drawings."
        )

    def handle(self, *args: Any, photos: Path | None, **options: Any) -> None:
        if has_sample_accounts():
            if photos:
                raise CommandError(
                    "The sample data is loaded already: --photos needs a new database."
                )
            return
        load_photo = create_photo_loader(photos) if photos else render_artwork
        self.stdout.write("Loading the sample data. This takes about a minute, once.")
        # No worker runs yet, so jobs run in this process.
        celery_app.conf.update(CELERY_TASK_ALWAYS_EAGER=True)
        generator = Random(RANDOM_SEED)
        import_sample_district()
        with transaction.atomic():
            users = create_accounts()
            murals = create_murals(users, load_photo, generator)
            create_routes(users, murals)
            create_activity(list(users.values()), murals, generator)
            create_reports(users["sam"], murals)
        backdate_notifications(list(users.values()), generator)
        self.stdout.write(f"Loaded {len(murals)} murals by {len(users)} accounts.")
