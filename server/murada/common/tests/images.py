"""Builds image files for tests."""

import io

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (64, 48), "red")).save(output, image_format, **options)
    return output.getvalue()


def build_upload(content=None):
    return SimpleUploadedFile("photo.jpg", content or encode_image(), "image/jpeg")
