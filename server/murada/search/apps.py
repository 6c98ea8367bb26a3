from importlib import import_module

from django.apps import AppConfig


class SearchConfig(AppConfig):
    name = "murada.search"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
