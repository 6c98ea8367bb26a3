from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db.models import Q

from murada.accounts.models import User
from murada.accounts.services.users import update_user


class Command(BaseCommand):
    help = "Gives a user access to the Reports Queue, or removes it with --revoke."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("user", help="the user's email address or handle")
        parser.add_argument("--revoke", action="store_true", help="remove the moderator role")

    def handle(self, *args: Any, **options: Any) -> None:
        identifier = options["user"].strip().removeprefix("@").lower()
        user = User.objects.filter(Q(email=identifier) | Q(handle=identifier)).first()
        if user is None:
            raise CommandError(f"No user has the email address or handle {identifier!r}.")
        update_user(user=user, is_moderator=not options["revoke"])
        self.stdout.write(f"{user} is {'no longer' if options['revoke'] else 'now'} a moderator.")
