"""Procedural wall surfaces, their weathering and the daylight on them."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache, partial

import numpy as np
from PIL import Image, ImageOps

from dev.artworks.raster import (
    COLUMNS,
    GROUND_Y,
    PAINT_BOX,
    ROWS,
    SCENE_WIDTH,
    Field,
    convert_to_band,
    generate_noise,
    rasterize_svg,
)

LIGHT_COUNT = 4


@dataclass(frozen=True)
class Surface:
    """`depth` is in pixels. `tone` interpolates between the two colours, from 0 to 1."""

    depth: Field
    tone: Field
    dark_color: str
    light_color: str


@dataclass(frozen=True)
class Wall:
    """`shadows` multiplies the painted wall and `highlights` is added to it."""

    albedo: Image.Image
    shadows: Image.Image
    highlights: Image.Image
    paint_coverage: Image.Image


@cache
def get_noise(cell_width: int, cell_height: int | None = None) -> Field:
    return generate_noise(cell_width, cell_width, cell_height)


def build_masonry(width: int, height: int, dark_color: str, light_color: str) -> Surface:
    y = ROWS + 4 + get_noise(9) * 0.45 + get_noise(150) * 0.8
    course = (y / height).astype(np.int32)
    x = COLUMNS + 4 + get_noise(4) * 0.6 + (course & 1).astype(np.float32) * (width / 2)
    unit = (x / width).astype(np.int32)
    joint_distance = np.minimum(
        height / 2 - np.abs(y - (course.astype(np.float32) + 0.5) * height),
        width / 2 - np.abs(x - (unit.astype(np.float32) + 0.5) * width),
    )
    face = np.clip(joint_distance / 2 - 0.25, 0, 1)
    unit_tone = np.random.default_rng(width).random((64, 64), dtype=np.float32)[course, unit]
    depth = face * (0.55 + unit_tone * 0.7) + get_noise(4) * 0.12
    return Surface(depth, 1 - face * (0.3 + unit_tone * 0.6), dark_color, light_color)


def build_concrete() -> Surface:
    seams = np.minimum(np.abs(ROWS % 270 - 100), np.abs(COLUMNS % 480 - 330))
    tie_holes = np.hypot(ROWS % 270 - 150, COLUMNS % 240 - 210)
    pores = np.clip(get_noise(4) + get_noise(40) * 0.5 - 2.4, 0, 1)
    depth = np.clip(seams / 3, 0, 1) + np.clip(tie_holes - 4, 0, 2) - pores * 2
    return Surface(depth + get_noise(90, 5) * 0.1, 0.6 + get_noise(150) * 0.2, "#8b8982", "#dedbd2")


def build_plaster(dark_color: str, light_color: str) -> Surface:
    contour = get_noise(150) + get_noise(40) * 0.22 + get_noise(9) * 0.05
    cracks = np.clip(1 - np.abs(contour) * 45, 0, 1) * np.clip(get_noise(260) - 0.3, 0, 1)
    patches = np.clip((contour - 1.5) * 14, 0, 1)
    depth = get_noise(4) * 0.14 + get_noise(9) * 0.14 - cracks * 1.6 - patches
    return Surface(depth, 0.75 + get_noise(260) * 0.15 - patches * 0.4, dark_color, light_color)


def build_shutter() -> Surface:
    slats = np.minimum(np.abs(np.sin(ROWS * (np.pi / 24))) * 3.2, 2.7)
    rail_distance = np.abs(np.abs(COLUMNS - SCENE_WIDTH / 2) - 552)
    is_inside = (np.abs(COLUMNS - SCENE_WIDTH / 2) < 545) & (ROWS > 108)
    depth = np.where(is_inside, slats, np.clip(rail_distance - 6, -1, 3) + get_noise(4) * 0.14)
    tone = np.where(is_inside, 0.8, np.clip(rail_distance - 9, 0, 0.5)) + get_noise(150) * 0.08
    return Surface(depth, tone.astype(np.float32), "#3d4144", "#dfe0dc")


WALL_BUILDERS: dict[str, Callable[[], Surface]] = {
    "brick": partial(build_masonry, 66, 23, "#7a2f1c", "#dcae88"),
    "block": partial(build_masonry, 132, 62, "#cfcabd", "#f0ece2"),
    "concrete": build_concrete,
    "plaster": partial(build_plaster, "#b98d55", "#f6e6c6"),
    "shutter": build_shutter,
}


@cache
def compute_grime() -> Field:
    """Return the darkening from rain streaks, stains and splashes near the ground."""
    streaks = np.clip(get_noise(7, 260) + get_noise(150), 0, 3) * (1.2 - ROWS / GROUND_Y) * 0.05
    splashes = np.clip((ROWS + get_noise(40) * 14 - GROUND_Y + 90) / 90, 0, 1) ** 2 * 0.34
    grime: Field = streaks + splashes + get_noise(40) * 0.014 + get_noise(2) * 0.022
    return grime


@cache
def compute_paint_coverage() -> Image.Image:
    """Return the paint's opacity: ragged at the edges of PAINT_BOX, with flakes missing."""
    left, top, right, bottom = PAINT_BOX
    edge_distance = np.minimum(
        np.minimum(COLUMNS - left, right - COLUMNS), np.minimum(ROWS - top, bottom - ROWS)
    )
    edge = (edge_distance - 9 + get_noise(7, 260) * 2 + get_noise(40) * 2 + get_noise(2) * 2) / 4
    flakes = get_noise(4) * 0.5 + get_noise(9) * 0.6 + get_noise(150) * 0.5 + (ROWS / bottom) ** 6
    opacity = 0.965 + get_noise(40) * 0.02 - np.clip((flakes - 2.3) * 3, 0, 0.8)
    return convert_to_band(np.minimum(edge, opacity)).crop(PAINT_BOX)


@cache
def load_old_tags() -> Image.Image:
    return rasterize_svg("street/old-tags.svg", SCENE_WIDTH)


@cache
def build_wall(name: str) -> Wall:
    surface = WALL_BUILDERS[name]()
    tone = convert_to_band(surface.tone + get_noise(9) * 0.04)
    albedo = ImageOps.colorize(tone, surface.dark_color, surface.light_color)
    albedo.paste(load_old_tags(), mask=load_old_tags())
    # The depth difference along the light direction (from the upper left) embosses the surface.
    slope = surface.depth - np.roll(surface.depth, (2, 1), axis=(0, 1))
    return Wall(
        albedo=albedo,
        shadows=convert_to_band(1 + np.clip(slope * 0.36, -0.55, 0) - compute_grime()).convert(
            "RGB"
        ),
        highlights=convert_to_band(0.05 + np.clip(slope * 0.12, -0.05, 0.14)).convert("RGB"),
        paint_coverage=compute_paint_coverage(),
    )


@cache
def build_light(index: int) -> Image.Image:
    """Return a multiplier from cool shade to warm sun, for `index` below LIGHT_COUNT."""
    leaves = get_noise(16, 22) * 0.7 + get_noise(40) * 0.7 + get_noise(150) * 0.4
    foliage = leaves + (COLUMNS - ROWS * 1.2 - 620) / 190
    shade = (
        np.clip(foliage, 0, 0.6),
        np.clip((330 - ROWS - COLUMNS * 0.36) / 16, 0, 0.8),
        np.clip((ROWS + COLUMNS * 0.7 - 1480) / 26, 0, 0.7),
        COLUMNS / SCENE_WIDTH * 0.3,
    )[index]
    vignette = ((COLUMNS / SCENE_WIDTH - 0.45) ** 2 + (ROWS / GROUND_Y - 0.45) ** 2) * 0.7
    darkness = (shade + vignette).astype(np.float32)
    return ImageOps.colorize(convert_to_band(darkness), "#fffdf6", "#8e96b0")
