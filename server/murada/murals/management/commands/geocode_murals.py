from typing import Any

from django.core.management.base import BaseCommand

from murada.murals.services.addresses import fill_missing_addresses


class Command(BaseCommand):
    help = "Fills in the missing addresses and place tags of murals in the imported cities."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Murals updated: {fill_missing_addresses()}")
