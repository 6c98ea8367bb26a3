from importlib import import_module

from django.apps import AppConfig


class RoutesConfig(AppConfig):
    name = "murada.routes"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
