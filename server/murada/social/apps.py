from importlib import import_module

from django.apps import AppConfig


class SocialConfig(AppConfig):
    name = "murada.social"

    def ready(self) -> None:
        import_module(f"{self.name}.receivers")
