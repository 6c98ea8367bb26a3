"""Typed access to catalogue.toml. Each slug names a file in drawings/."""

import tomllib
from dataclasses import dataclass
from pathlib import Path
from typing import Any


@dataclass(frozen=True)
class Variant:
    """One mural made from a drawing. `wall` is a key of walls.WALL_BUILDERS."""

    title: str
    description: str
    wall: str
    hue_degrees: int = 0
    is_mirrored: bool = False


@dataclass(frozen=True)
class Artwork:
    slug: str
    style: str
    theme: str
    tags: tuple[str, ...]
    variants: tuple[Variant, ...]


def parse_artwork(slug: str, table: dict[str, Any]) -> Artwork:
    variants = tuple(Variant(**fields) for fields in table["variants"])
    return Artwork(slug, table["style"], table["theme"], tuple(table["tags"]), variants)


def load_artworks() -> tuple[Artwork, ...]:
    source = Path(__file__).with_name("catalogue.toml").read_text(encoding="utf-8")
    return tuple(parse_artwork(slug, table) for slug, table in tomllib.loads(source).items())


ARTWORKS = load_artworks()


def get_variant(slug: str, index: int) -> Variant:
    variants = next((artwork.variants for artwork in ARTWORKS if artwork.slug == slug), ())
    if not 0 <= index < len(variants):
        raise LookupError(f"The catalogue has no variant {index} for slug {slug!r}.")
    return variants[index]
