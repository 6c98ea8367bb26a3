"""Turns an untrusted upload into an upright sRGB image without metadata, or refuses it."""

import contextlib
import io
import struct
from collections.abc import Iterator

import blurhash
import numpy as np
from django.core.files.base import File
from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from murada.common.errors import ApiError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF")
JPEG_QUALITY = 85
BLURHASH_EDGE_PX = 32
PROFILE_MODES = ("RGB", "CMYK", "L")
DECODING_ERRORS = (EOFError, OSError, RuntimeError, SyntaxError, ValueError, struct.error)
BOX_HEADER = struct.Struct(">I4sQ")

register_heif_opener()


def build_size_error() -> ApiError:
    message = f"file exceeds {MAX_IMAGE_BYTES // 1024**2} MB."
    return ApiError("photo_too_large", message, status_code=413, field="file")


def read_image_upload(upload: File) -> bytes:
    """Returns the bytes of `upload`, or raises an ApiError if `decode_image` would refuse them."""
    if upload.size > MAX_IMAGE_BYTES:
        raise build_size_error()
    content: bytes = upload.read()
    with _open_image(content) as image:
        # A JPEG decodes at an eighth of its size, which still reads every block.
        image.draft(None, (1, 1))
        image.load()
    return content


def decode_image(content: bytes, *, max_edge_px: int) -> Image.Image:
    """Returns upright RGB pixels that fit in `max_edge_px`, without upscaling or metadata."""
    with _open_image(content) as source:
        profile = source.info.get("icc_profile")
        source.draft(None, (max_edge_px, max_edge_px))
        image = resize_image(_convert_to_opaque(ImageOps.exif_transpose(source)), max_edge_px)
        image = _convert_to_srgb(image, profile)
    # Image.save copies the comment and other blocks from `info`.
    image.info = {}
    return image


def resize_image(image: Image.Image, max_edge_px: int) -> Image.Image:
    scale = min(1, max_edge_px / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=3)


def encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True, progressive=True)
    return output.getvalue()


def compute_blurhash(image: Image.Image) -> str:
    # The encoder is pure Python, so its cost grows with the pixel count.
    pixels = np.asarray(resize_image(image, BLURHASH_EDGE_PX)).tolist()
    return str(blurhash.encode(pixels, components_x=4, components_y=3))


@contextlib.contextmanager
def _open_image(content: bytes) -> Iterator[Image.Image]:
    """Checks the format and pixel count from the header, and maps decoder errors to ApiError."""
    try:
        with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_IMAGE_PIXELS:
                raise Image.DecompressionBombError
            if image.format == "HEIF" and _has_truncated_data_box(content):
                raise EOFError
            yield image
    except Image.DecompressionBombError as error:
        message = f"file exceeds {MAX_IMAGE_PIXELS // 1_000_000} megapixels."
        raise ApiError("photo_too_many_pixels", message, field="file") from error
    except UnidentifiedImageError as error:
        message = "file is not a JPEG, PNG, WebP, HEIC or AVIF image."
        raise ApiError("photo_unsupported_format", message, field="file") from error
    except DECODING_ERRORS as error:
        raise ApiError("photo_corrupt", "file is truncated or corrupt.", field="file") from error


def _has_truncated_data_box(content: bytes) -> bool:
    """libheif decodes a truncated grid image without an error, with its missing tiles in green."""
    offset = 0
    while offset + BOX_HEADER.size <= len(content):
        size, box_type, large_size = BOX_HEADER.unpack_from(content, offset)
        # Size 1 means that a 64-bit size follows, and 0 that the box runs to the end of the file.
        offset += (large_size if size == 1 else size) or len(content) - offset
        if box_type == b"mdat" and offset > len(content):
            return True
    return False


def _convert_to_opaque(image: Image.Image) -> Image.Image:
    """Returns an image in one of PROFILE_MODES, with transparent pixels on white."""
    if image.mode.startswith("I"):
        # Image.convert clips 16-bit samples to 255, which gives a white image.
        return Image.fromarray((np.asarray(image) >> 8).astype(np.uint8))
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    return image if image.mode in PROFILE_MODES else image.convert("RGB")


def _convert_to_srgb(image: Image.Image, profile: bytes | None) -> Image.Image:
    if profile:
        # A malformed profile, or one for another colour space, leaves the pixels usable.
        with contextlib.suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            converted_image = ImageCms.profileToProfile(
                image, io.BytesIO(profile), srgb_profile, outputMode="RGB"
            )
            image = converted_image or image
    return image.convert("RGB")
