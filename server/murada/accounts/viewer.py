from rest_framework.exceptions import NotAuthenticated
from rest_framework.request import Request

from murada.accounts.models import User


def get_viewer(request: Request) -> User | None:
    """Returns the signed-in user, or None for a guest."""
    return request.user if isinstance(request.user, User) else None


def get_signed_in_user(request: Request) -> User:
    viewer = get_viewer(request)
    if viewer is None:
        raise NotAuthenticated
    return viewer
