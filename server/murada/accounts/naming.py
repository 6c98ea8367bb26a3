"""Generates a new user's handle and display name, which reveal nothing of their email address."""

import secrets
from typing import NamedTuple

NAME_WORDS = [
    "Aerosol",
    "Brick",
    "Chalk",
    "Chrome",
    "Cobalt",
    "Fresco",
    "Indigo",
    "Magenta",
    "Mosaic",
    "Neon",
    "Ochre",
    "Pigment",
    "Pixel",
    "Roller",
    "Stencil",
    "Sticker",
]
NUMBER_RANGE = range(100_000, 1_000_000)


class GeneratedNames(NamedTuple):
    handle: str
    display_name: str


def generate_names() -> GeneratedNames:
    word, number = secrets.choice(NAME_WORDS), secrets.choice(NUMBER_RANGE)
    return GeneratedNames(f"{word.lower()}_{number}", f"{word} {number // 1000}")


def is_generated_handle(handle: str) -> bool:
    word, _, number = handle.partition("_")
    return word.title() in NAME_WORDS and number.isdecimal() and int(number) in NUMBER_RANGE
