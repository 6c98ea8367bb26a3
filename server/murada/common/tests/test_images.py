import io

import pytest
from PIL import ExifTags, Image, ImageCms

from murada.common.errors import ApiError
from murada.common.images import MAX_IMAGE_BYTES, decode_image, encode_jpeg, read_image_upload
from murada.common.tests.images import build_upload, encode_image

RED = pytest.approx((255, 0, 0), abs=12)


def decode_photo(content):
    return decode_image(content, max_edge_px=2048)


def get_refusal_code(content):
    with pytest.raises(ApiError) as refusal:
        read_image_upload(build_upload(content))
    return refusal.value.get_codes()


def test_orientation_6_is_upright_and_resized():
    image = Image.new("RGB", (4000, 3000), "blue")
    image.paste("red", (0, 0, 2000, 3000))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = decode_photo(encode_image(image, exif=exif))

    assert (photo.size, photo.getpixel((1400, 100))) == ((1536, 2048), RED)


def test_panorama_keeps_its_aspect_ratio():
    assert decode_photo(encode_image(Image.new("L", (12000, 2000)))).size == (2048, 341)


def test_small_image_is_not_upscaled():
    assert decode_photo(encode_image()).size == (64, 48)


def test_output_has_no_gps_xmp_comment_or_profile():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 24.0, 0.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = encode_image(exif=exif, xmp=b"<x:xmpmeta/>", comment="home", icc_profile=profile)

    output = Image.open(io.BytesIO(encode_jpeg(decode_photo(content))))

    assert [marker for marker, _ in output.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("mode", "image_format"),
    [("RGB", "HEIF"), ("RGB", "AVIF"), ("RGB", "WEBP"), ("CMYK", "JPEG"), ("P", "PNG")],
)
def test_camera_and_editor_formats_keep_their_colour(mode, image_format):
    content = encode_image(Image.new("RGB", (64, 48), "red").convert(mode), image_format)

    assert decode_photo(content).getpixel((8, 8)) == RED


def test_transparent_pixels_become_white():
    image = Image.new("RGBA", (64, 48), (0, 0, 0, 0))
    image.paste("red", (0, 0, 32, 48))

    photo = decode_photo(encode_image(image, "PNG"))

    assert (photo.getpixel((8, 8)), photo.getpixel((56, 8))) == (RED, (255, 255, 255))


def test_16_bit_samples_are_scaled():
    content = encode_image(Image.new("I;16", (8, 8), 0x4000), "PNG")

    assert decode_photo(content).getpixel((0, 0)) == (64, 64, 64)


def test_malformed_profile_is_ignored():
    assert decode_photo(encode_image(icc_profile=b"not a profile")).getpixel((8, 8)) == RED


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_truncated_file_is_refused(image_format):
    content = encode_image(Image.effect_noise((256, 256), 60).convert("RGB"), image_format)

    assert get_refusal_code(content[: len(content) * 2 // 3]) == "photo_corrupt"


def test_tiled_heic_is_accepted():
    content = encode_image(Image.new("RGB", (256, 256), "red"), "HEIF", tile_size=64)

    assert decode_photo(content).getpixel((250, 250)) == RED


def test_truncated_tiled_heic_is_refused():
    content = encode_image(Image.effect_noise((256, 256), 60).convert("RGB"), "HEIF", tile_size=64)

    assert get_refusal_code(content[: len(content) * 2 // 3]) == "photo_corrupt"


@pytest.mark.parametrize(
    "content", [b"<svg/>", encode_image(image_format="BMP")], ids=["svg", "bmp"]
)
def test_other_format_is_refused(content):
    assert get_refusal_code(content) == "photo_unsupported_format"


def test_file_over_10_mb_is_refused():
    assert get_refusal_code(bytes(MAX_IMAGE_BYTES + 1)) == "photo_too_large"


def test_image_over_50_megapixels_is_refused_from_its_header():
    header = encode_image(Image.new("1", (8000, 6251)), "PNG")[:200]

    assert get_refusal_code(header) == "photo_too_many_pixels"
