from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from murada.geo.models import City
from murada.geo.services import remove_city


class Command(BaseCommand):
    help = "Remove an imported city's map data. Murals and routes stay."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("name", help="the --name of the import")

    def handle(self, *args: Any, name: str, **options: Any) -> None:
        try:
            remove_city(name=name)
        except City.DoesNotExist as error:
            raise CommandError(str(error)) from error
        self.stdout.write(self.style.SUCCESS(f"Removed {name}"))
