from io import BytesIO
from pathlib import Path

import pytest
from PIL import Image

from dev.artworks import ARTWORKS, VIEWS, render_artwork
from dev.artworks.camera import PHOTO_SIZE
from dev.artworks.renderer import compose_scene
from dev.artworks.walls import WALL_BUILDERS

VARIANTS = [variant for artwork in ARTWORKS for variant in artwork.variants]


def test_catalogue_lists_every_drawing():
    drawings = (Path(__file__).parents[1] / "drawings").glob("*.svg")

    assert {artwork.slug for artwork in ARTWORKS} == {path.stem for path in drawings}


def test_variant_titles_are_unique():
    assert len({variant.title for variant in VARIANTS}) == len(VARIANTS)


def test_variants_use_defined_walls():
    assert {variant.wall for variant in VARIANTS} == set(WALL_BUILDERS)


@pytest.mark.parametrize("view", VIEWS)
def test_view_is_a_jpeg_of_the_photo_size(view):
    photo = Image.open(BytesIO(render_artwork("moon-cat", 0, view)))

    assert (photo.format, photo.size) == ("JPEG", PHOTO_SIZE)


def test_variants_and_views_produce_different_photos():
    photos = {render_artwork("moon-cat", variant, view) for variant in (0, 1) for view in VIEWS}

    assert len(photos) == 2 * len(VIEWS)


def test_rendering_is_deterministic():
    expected = render_artwork("moon-cat", 1)
    compose_scene.cache_clear()

    assert render_artwork("moon-cat", 1) == expected


@pytest.mark.parametrize(("slug", "variant"), [("unknown", 0), ("moon-cat", 9), ("moon-cat", -1)])
def test_unknown_slug_or_variant_raises_lookup_error(slug, variant):
    with pytest.raises(LookupError, match=slug):
        render_artwork(slug, variant)
