"""Fictional sample accounts. The app's development entry offers three as test logins."""

from typing import Any
from uuid import uuid4

from murada.accounts.models import User
from murada.accounts.services.users import get_or_create_user
from murada.social.services.follows import follow_user

ACCOUNTS: dict[str, dict[str, Any]] = {
    "marta": {"display_name": "Marta", "bio": "Camino, miro amunt i faig rutes pel Poblenou."},
    "moderator": {"display_name": "Moderation", "is_moderator": True},
    "pau": {"display_name": "Pau", "bio": "Fotografio persianes abans que obrin."},
    "ines": {"display_name": "Inés", "bio": "Asociación vecinal. Paseos los domingos."},
    "sam": {"display_name": "Sam", "bio": "Here for a week, walking all of it."},
    "noa": {"display_name": "Noa", "bio": "Només per als amics.", "profile_public": False},
    "lluna": {
        "display_name": "Lluna",
        "bio": "Large portraits on party walls. Poblenou and Sants since 2011.",
        "is_artist": True,
    },
    "kobalt": {"display_name": "Kobalt", "bio": "Bèsties grosses, molt color.", "is_artist": True},
    "zeta": {"display_name": "Zeta", "bio": "Letras, plata y personajes.", "is_artist": True},
    "trenca": {"display_name": "Trenca", "bio": "Rajola trencada i geometria.", "is_artist": True},
}

FOLLOWEES_BY_HANDLE = {
    "marta": ["lluna", "kobalt", "pau", "ines"],
    "moderator": ["lluna", "zeta", "marta"],
    "pau": ["marta", "lluna", "kobalt", "zeta", "trenca"],
    "ines": ["marta", "lluna", "trenca", "noa"],
    "sam": ["marta", "lluna", "kobalt", "moderator"],
    "noa": ["lluna", "zeta"],
    "lluna": ["kobalt", "zeta", "marta", "pau"],
    "kobalt": ["lluna", "trenca"],
    "zeta": ["marta", "lluna", "kobalt"],
    "trenca": ["lluna", "ines"],
}
HOME = {"home_city": "Barcelona", "home_lat": 41.3993, "home_lng": 2.1953}


def get_email(handle: str) -> str:
    return f"{handle}@example.com"


def has_sample_accounts() -> bool:
    return User.objects.filter(email__in=[get_email(handle) for handle in ACCOUNTS]).exists()


def create_accounts() -> dict[str, User]:
    users = {
        handle: get_or_create_user(email=get_email(handle), handle=handle, **HOME, **fields)
        for handle, fields in ACCOUNTS.items()
    }
    for handle, followee_handles in FOLLOWEES_BY_HANDLE.items():
        for followee_handle in followee_handles:
            followee_id = users[followee_handle].id
            follow_user(write_id=uuid4(), follower=users[handle], followee_id=followee_id)
    return users
