"""Scene dimensions and the raster primitives that the walls and the renderer share."""

from io import BytesIO
from pathlib import Path

import numpy as np
import resvg_py
from numpy.typing import NDArray
from PIL import Image

Field = NDArray[np.float32]

SCENE_WIDTH, SCENE_HEIGHT = 1320, 1050
SCENE_SIZE = (SCENE_WIDTH, SCENE_HEIGHT)
PAINT_BOX = (120, 120, 1200, 930)
PAINT_SIZE = (PAINT_BOX[2] - PAINT_BOX[0], PAINT_BOX[3] - PAINT_BOX[1])
GROUND_Y = 945

ROWS = np.arange(SCENE_HEIGHT, dtype=np.float32)[:, None]
COLUMNS = np.arange(SCENE_WIDTH, dtype=np.float32)[None, :]


def rasterize_svg(relative_path: str, width: int) -> Image.Image:
    path = Path(__file__).parent / relative_path
    png = resvg_py.svg_to_bytes(svg_path=str(path), width=width, skip_system_fonts=True)
    return Image.open(BytesIO(png)).convert("RGBA")


def generate_noise(seed: int, cell_width: int, cell_height: int | None = None) -> Field:
    """Return scene-sized value noise with mean 0 and a standard deviation of about 1."""
    shape = (SCENE_HEIGHT // (cell_height or cell_width), SCENE_WIDTH // cell_width)
    cells = np.random.default_rng(seed).standard_normal(shape, dtype=np.float32)
    return np.asarray(Image.fromarray(cells).resize(SCENE_SIZE, Image.Resampling.BICUBIC))


def convert_to_band(field: Field) -> Image.Image:
    """Map `field` from the range 0 to 1 onto an 8-bit band, clipping other values."""
    return Image.fromarray((np.clip(field, 0, 1) * 255).astype(np.uint8))
