from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from murada.accounts.models import User
from murada.accounts.models.user import normalize_email
from murada.privacy.models import MuralDisposal
from murada.privacy.services.deletion import delete_account


class Command(BaseCommand):
    help = "Deletes the account of a user who asked by email. This cannot be undone."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=normalize_email)
        parser.add_argument("--murals", choices=MuralDisposal.values, required=True)

    def handle(self, *args: Any, **options: Any) -> None:
        user = User.objects.filter(email=options["email"]).first()
        if user is None:
            raise CommandError(f"No user has the email address {options['email']!r}.")
        delete_account(user=user, mural_disposal=options["murals"])
        self.stdout.write(f"Deleted {user}.")
