from importlib import import_module

from django.apps import AppConfig


class RealtimeConfig(AppConfig):
    name = "murada.realtime"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
