import time
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from murada.geo.importing.reader import OsmImportError
from murada.geo.importing.world import import_world, is_world_imported
from murada.geo.models import Place, PlaceKind
from murada.geo.services import import_city

MAX_NAME_LENGTH = 100


class Command(BaseCommand):
    help = "Import an OpenStreetMap extract, replacing the city of that name."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("file", type=Path, help="an .osm.pbf, .osm.gz or .osm file")
        parser.add_argument("--name", required=True, help="the city's name, as users see it")

    def handle(self, *args: Any, file: Path, name: str, **options: Any) -> None:
        name = " ".join(name.split())
        if not 1 <= len(name) <= MAX_NAME_LENGTH:
            raise CommandError(f"--name must have 1 to {MAX_NAME_LENGTH} characters.")
        if not file.is_file():
            raise CommandError(f"{file.absolute()} is not a file.")
        start_time = time.monotonic()

        def report_progress(message: str) -> None:
            self.stdout.write(f"[{time.monotonic() - start_time:4.0f} s] {message}")
            self.stdout.flush()

        if not is_world_imported():
            report_progress("Importing the world layer")
            import_world()
        try:
            city = import_city(path=file, name=name, report_progress=report_progress)
        except OsmImportError as error:
            raise CommandError(f"{error} No city was changed.") from error
        report_progress(self.style.SUCCESS(f"Imported {name}"))
        if not Place.objects.filter(city=city, kind=PlaceKind.NEIGHBOURHOOD).exists():
            self.stderr.write(
                f"{file.name} holds no place node or complete boundary of a neighbourhood, "
                f"so murals in {name} get no place tag.",
                self.style.WARNING,
            )
