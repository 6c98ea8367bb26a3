from rest_framework.exceptions import PermissionDenied

from murada.accounts.models import User
from murada.accounts.models.content import Content


def require_ownership(item: Content, user: User) -> None:
    if not item.is_owned_by(user):
        raise PermissionDenied(f"Only the owner may change this {item._meta.verbose_name}.")
