"""Projects a scene into the photograph that a person on the pavement would take."""

from typing import Literal, get_args

import numpy as np
from PIL import Image

View = Literal["front", "close_up", "angled"]
Quad = tuple[tuple[int, int], ...]

VIEWS: tuple[View, ...] = get_args(View)
PHOTO_WIDTH, PHOTO_HEIGHT = PHOTO_SIZE = (1200, 960)
PHOTO_CORNERS: Quad = ((0, 0), (PHOTO_WIDTH, 0), PHOTO_SIZE, (0, PHOTO_HEIGHT))

# Each quad lists the scene points that appear at PHOTO_CORNERS.
VIEW_QUADS: dict[View, tuple[Quad, ...]] = {
    "front": (
        ((40, 50), (1290, 36), (1230, 1010), (96, 1020)),
        ((110, 120), (1300, 30), (1270, 1046), (130, 968)),
        ((110, 108), (1216, 120), (1180, 980), (136, 972)),
        ((14, 24), (1220, 116), (1196, 972), (50, 1044)),
        ((70, 96), (1236, 80), (1214, 990), (116, 1006)),
    ),
    "close_up": (
        ((270, 170), (1040, 150), (1010, 770), (310, 740)),
        ((290, 150), (1050, 190), (1010, 750), (310, 790)),
    ),
    "angled": (
        ((130, 220), (1316, 4), (1300, 1046), (150, 900)),
        ((4, 4), (1190, 220), (1170, 900), (20, 1046)),
    ),
}


def solve_perspective(quad: Quad) -> list[float]:
    """Return the eight Pillow PERSPECTIVE coefficients that map PHOTO_CORNERS onto `quad`."""
    equations = []
    for (x, y), (scene_x, scene_y) in zip(PHOTO_CORNERS, quad, strict=True):
        equations.append([x, y, 1, 0, 0, 0, -scene_x * x, -scene_x * y])
        equations.append([0, 0, 0, x, y, 1, -scene_y * x, -scene_y * y])
    return [float(value) for value in np.linalg.solve(np.array(equations), np.ravel(quad))]


def project_scene(scene: Image.Image, view: View, seed: int) -> Image.Image:
    quads = VIEW_QUADS[view]
    coefficients = solve_perspective(quads[seed % len(quads)])
    # Front views are close to 1:1 scale, where NEAREST barely aliases and is much cheaper.
    resampling = Image.Resampling.NEAREST if view == "front" else Image.Resampling.BILINEAR
    return scene.transform(PHOTO_SIZE, Image.Transform.PERSPECTIVE, coefficients, resampling)
