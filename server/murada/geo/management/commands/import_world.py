from typing import Any

from django.core.management.base import BaseCommand

from murada.geo.importing.world import import_world


class Command(BaseCommand):
    help = "Import the world's land, borders and cities from the installed Python packages."

    def handle(self, *args: Any, **options: Any) -> None:
        import_world()
        self.stdout.write(self.style.SUCCESS("Imported the world layer"))
