"""Composites a drawing onto a wall and projects the scene into a JPEG photograph."""

from functools import cache, lru_cache
from io import BytesIO
from typing import Literal, get_args
from zlib import crc32

import numpy as np
from PIL import Image, ImageChops

from dev.artworks.catalogue import get_variant
from dev.artworks.raster import PAINT_BOX, PAINT_WIDTH, SCENE_WIDTH, rasterize_svg
from dev.artworks.walls import LIGHT_COUNT, build_light, build_wall

View = Literal["front", "close_up", "angled"]
VIEWS: tuple[View, ...] = get_args(View)

PHOTO_SIZE = (1200, 960)
JPEG_QUALITY = 84
STREET_NAMES = ("drainpipe", "balcony", "bollards")
FRONT_BOX = (60, 70, 1260, 1030)
CLOSE_UP_BOX = (330, 230, 990, 758)
# Pillow's PERSPECTIVE coefficients (photo to scene) for a camera to the left of the wall.
ANGLED_COEFFICIENTS = (0.62, 0.0, 130.0, -0.158, 0.76, 190.0, -0.00027, 0.0)


@cache
def load_drawing(slug: str) -> Image.Image:
    return rasterize_svg(f"drawings/{slug}.svg", PAINT_WIDTH)


@cache
def load_street(name: str) -> Image.Image:
    street = rasterize_svg("street/pavement.svg", SCENE_WIDTH)
    return Image.alpha_composite(street, rasterize_svg(f"street/{name}.svg", SCENE_WIDTH))


def rotate_hue(image: Image.Image, degrees: int) -> Image.Image:
    """Rotate the RGB `image` around the grey axis, which keeps black and white unchanged."""
    cosine, sine = np.cos(np.radians(degrees)), np.sin(np.radians(degrees))
    cross_product = np.array([[0, -1, 1], [1, 0, -1], [-1, 1, 0]]) / np.sqrt(3)
    rotation = cosine * np.eye(3) + (1 - cosine) / 3 + sine * cross_product
    return image.convert("RGB", tuple(np.pad(rotation, ((0, 0), (0, 1))).flat))


# Callers render the views of one variant consecutively, so one cache entry is enough.
@lru_cache(maxsize=1)
def compose_scene(slug: str, variant_index: int) -> Image.Image:
    variant = get_variant(slug, variant_index)
    wall = build_wall(variant.wall)
    drawing = load_drawing(slug)
    if variant.is_mirrored:
        drawing = drawing.transpose(Image.Transpose.FLIP_LEFT_RIGHT)
    paint = drawing.convert("RGB")
    if variant.hue_degrees:
        paint = rotate_hue(paint, variant.hue_degrees)

    seed = crc32(slug.encode()) + variant_index
    street = load_street(STREET_NAMES[seed % len(STREET_NAMES)])
    scene = wall.albedo.copy()
    scene.paste(paint, PAINT_BOX, ImageChops.multiply(drawing.getchannel("A"), wall.paint_coverage))
    scene.paste(street, mask=street)
    scene = ImageChops.add(ImageChops.multiply(scene, wall.shadows), wall.highlights)
    return ImageChops.multiply(scene, build_light(seed % LIGHT_COUNT))


def project_scene(scene: Image.Image, view: View) -> Image.Image:
    if view == "front":
        return scene.crop(FRONT_BOX)
    if view == "close_up":
        return scene.resize(PHOTO_SIZE, Image.Resampling.BICUBIC, CLOSE_UP_BOX)
    return scene.transform(
        PHOTO_SIZE, Image.Transform.PERSPECTIVE, ANGLED_COEFFICIENTS, Image.Resampling.BILINEAR
    )


def render_artwork(slug: str, variant: int = 0, view: View = "front") -> bytes:
    """Return a deterministic JPEG of PHOTO_SIZE. `variant` indexes Artwork.variants."""
    output = BytesIO()
    project_scene(compose_scene(slug, variant), view).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
