"""Composites a drawing onto a wall and projects the scene into a JPEG photograph."""

from functools import cache, lru_cache
from io import BytesIO
from zlib import crc32

import numpy as np
from PIL import Image, ImageChops

from dev.artworks.camera import View, project_scene
from dev.artworks.catalogue import get_variant
from dev.artworks.raster import PAINT_BOX, PAINT_SIZE, SCENE_WIDTH, convert_to_band, rasterize_svg
from dev.artworks.walls import LIGHT_COUNT, build_light, build_wall, compute_grime

JPEG_QUALITY = 84
# Rasterizing dominates the CPU time. Upscaling from this width also softens edges like spray paint.
DRAWING_RASTER_WIDTH = 680
STREET_NAMES = ("drainpipe", "balcony", "bollards")


@cache
def load_drawing(slug: str) -> Image.Image:
    drawing = rasterize_svg(f"drawings/{slug}.svg", DRAWING_RASTER_WIDTH)
    return drawing.resize(PAINT_SIZE, Image.Resampling.BICUBIC)


@cache
def load_pavement() -> Image.Image:
    return rasterize_svg("street/pavement.svg", SCENE_WIDTH)


@cache
def load_street(name: str) -> Image.Image:
    fixtures = rasterize_svg(f"street/{name}.svg", SCENE_WIDTH)
    grime = convert_to_band(1 - compute_grime()).convert("RGBA")
    return ImageChops.multiply(Image.alpha_composite(load_pavement(), fixtures), grime)


def rotate_hue(image: Image.Image, degrees: int) -> Image.Image:
    """Rotate the RGB `image` around the grey axis, which keeps black and white unchanged."""
    cosine, sine = np.cos(np.radians(degrees)), np.sin(np.radians(degrees))
    cross_product = np.array([[0, -1, 1], [1, 0, -1], [-1, 1, 0]]) / np.sqrt(3)
    rotation = cosine * np.eye(3) + (1 - cosine) / 3 + sine * cross_product
    return image.convert("RGB", tuple(np.pad(rotation, ((0, 0), (0, 1))).flat))


def compute_seed(slug: str, variant_index: int) -> int:
    return crc32(slug.encode()) + variant_index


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

    seed = compute_seed(slug, variant_index)
    street = load_street(STREET_NAMES[seed % len(STREET_NAMES)])
    scene = wall.albedo.copy()
    scene.paste(paint, PAINT_BOX, ImageChops.multiply(drawing.getchannel("A"), wall.paint_coverage))
    scene = ImageChops.add(ImageChops.multiply(scene, wall.shadows), wall.highlights)
    scene.paste(street, mask=street)
    return ImageChops.multiply(scene, build_light(seed % LIGHT_COUNT))


def render_artwork(slug: str, variant: int = 0, view: View = "front") -> bytes:
    """Return a deterministic JPEG of camera.PHOTO_SIZE. `variant` indexes Artwork.variants."""
    output = BytesIO()
    photo = project_scene(compose_scene(slug, variant), view, compute_seed(slug, variant))
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
