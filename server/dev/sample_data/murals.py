from collections.abc import Callable
from datetime import timedelta
from itertools import cycle
from random import Random
from typing import Any
from uuid import uuid4

from django.core.files.base import ContentFile
from django.utils import timezone

from dev.artworks import ARTWORKS, VIEWS, Artwork, View
from dev.district.walls import list_wall_positions
from murada.accounts.models import User
from murada.common.geometry import Position
from murada.murals.models import Mural
from murada.murals.services.murals import create_mural
from murada.murals.services.photos import receive_photo
from murada.murals.services.processing import process_photo

# Takes an artwork's slug, a variant index and a view, and returns an image file.
LoadPhoto = Callable[[str, int, View], bytes]

WALL_COUNT_BY_NEIGHBOURHOOD = {
    "el Poblenou": 24,
    "el Parc i la Llacuna del Poblenou": 20,
    "la Vila Olímpica del Poblenou": 5,
    "Provençals del Poblenou": 5,
    "el Fort Pienc": 4,
    "la Sagrada Família": 4,
}
ARTIST_HANDLE_BY_STYLE = {
    "realism": "lluna",
    "paste_up": "lluna",
    "illustration": "kobalt",
    "graffiti": "zeta",
    "lettering": "zeta",
    "mosaic": "trenca",
    "abstract": "trenca",
}
ARTIST_NAME_BY_STYLE = {"stencil": "Núvol"}
UPLOADER_HANDLES = ["marta", "pau", "ines", "pau", "marta", "sam", "moderator"]
# One mural in four also has close-up and angled photos.
GALLERY_INTERVAL = 4


def create_murals(users: dict[str, User], load_photo: LoadPhoto, generator: Random) -> list[Mural]:
    """Publishes one mural for each variant of each artwork, and returns them newest first."""
    positions = _list_positions()
    generator.shuffle(positions)
    uploaders = cycle(users[handle] for handle in UPLOADER_HANDLES)
    variants = [(artwork, index) for artwork in ARTWORKS for index in range(len(artwork.variants))]
    for number, (artwork, index) in enumerate(variants):
        artist = users.get(ARTIST_HANDLE_BY_STYLE.get(artwork.style, ""))
        views = VIEWS if number % GALLERY_INTERVAL == 0 else VIEWS[:1]
        # Variants of one artwork are weeks apart, so that lists do not show them together.
        age = timedelta(days=index * 20 + generator.uniform(0.05, 20))
        published_at = timezone.now() - age
        mural = _publish_mural(
            owner=artist if artist and index == 0 else next(uploaders),
            photos=[load_photo(artwork.slug, index, view) for view in views],
            artist_id=artist.id if artist else None,
            created_date=(published_at - timedelta(days=generator.randrange(600))).date(),
            **positions[number]._asdict(),
            **_describe_variant(artwork, index),
        )
        Mural.objects.filter(id=mural.id).update(created_at=published_at, published_at=published_at)
    return list(Mural.objects.filter(owner__in=users.values()).order_by("-published_at"))


def _list_positions() -> list[Position]:
    return [
        position
        for neighbourhood, count in WALL_COUNT_BY_NEIGHBOURHOOD.items()
        for position in list_wall_positions(neighbourhood=neighbourhood, count=count)
    ]


def _describe_variant(artwork: Artwork, index: int) -> dict[str, Any]:
    return {
        "title": artwork.variants[index].title,
        "description": artwork.variants[index].description,
        "artist_name": ARTIST_NAME_BY_STYLE.get(artwork.style, ""),
        "style": artwork.style,
        "theme": artwork.theme,
        "tags": [{"name": name, "kind": "theme"} for name in artwork.tags],
    }


def _publish_mural(*, owner: User, photos: list[bytes], **values: Any) -> Mural:
    photo_ids = [uuid4() for _ in photos]
    mural, _ = create_mural(owner=owner, mural_id=uuid4(), photo_ids=photo_ids, **values)
    for photo_id, content in zip(photo_ids, photos, strict=True):
        receive_photo(owner=owner, mural_id=mural.id, photo_id=photo_id, file=ContentFile(content))
        process_photo(photo_id=photo_id)
    return mural
