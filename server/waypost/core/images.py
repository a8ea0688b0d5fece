"""Decodes untrusted images. The functions block, so async code uses `asyncio.to_thread`."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PIXEL_COUNT = 52_000_000
JPEG_QUALITY = 82


class InvalidImageError(Exception):
    """The content is not a JPEG, PNG or WebP image within MAX_PIXEL_COUNT."""


@contextmanager
def translate_decoder_errors() -> Iterator[None]:
    # Pillow's decoders raise many unrelated exception types for malformed input.
    try:
        yield
    except Exception as error:
        raise InvalidImageError("content is not a valid JPEG, PNG or WebP image") from error


def open_image(source: IO[bytes]) -> Image.Image:
    """Read only the header, and check the format and the pixel count."""
    with translate_decoder_errors():
        image = Image.open(source, formats=IMAGE_FORMATS)

    pixel_count = image.width * image.height
    if pixel_count > MAX_PIXEL_COUNT:
        raise InvalidImageError(f"{pixel_count=} exceeds max_pixel_count={MAX_PIXEL_COUNT}")
    return image


def decode_image(source: IO[bytes], *, max_dimension: int) -> Image.Image:
    """Return an upright RGB or RGBA image without metadata, at most `max_dimension` a side."""
    image = open_image(source)
    # Image.thumbnail can round the short side of a very thin image to 0.
    scale = min(max_dimension / max(image.size), 1)
    size = (max(round(image.width * scale), 1), max(round(image.height * scale), 1))

    with translate_decoder_errors():
        # A JPEG is decoded at a reduced scale, which is several times faster.
        image.draft("RGB", size)
        image = image.convert("RGBA" if image.has_transparency_data else "RGB")
        image = image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)
        ImageOps.exif_transpose(image, in_place=True)
    image.info.clear()
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    """Transparent pixels become white."""
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image if image.mode == "RGBA" else None)
    output = BytesIO()
    opaque_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
