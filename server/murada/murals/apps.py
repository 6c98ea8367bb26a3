from importlib import import_module

from django.apps import AppConfig


class MuralsConfig(AppConfig):
    name = "murada.murals"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
