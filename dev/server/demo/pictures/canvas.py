"""What the generated photos share: their size, font, colour functions and encoding."""

from functools import cache
from pathlib import Path
from random import Random
from typing import NamedTuple

from PIL import Image, ImageColor, ImageFont, ImageOps

from waypost.core.images import encode_jpeg

WIDTH, HEIGHT = 1600, 1200
PHOTO_SIZE = (1120, 840)
FONT_PATH = Path(__file__).parents[4] / "assets/fonts/Inter-Bold.ttf"


class Photo(NamedTuple):
    jpeg: bytes
    caption: str


@cache
def load_font(size: int) -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_PATH, size)


def scale_color(color: str, factor: float) -> tuple[int, ...]:
    return tuple(min(255, round(channel * factor)) for channel in ImageColor.getrgb(color))


def create_gradient(size: tuple[int, int], top_color: str, bottom_color: str) -> Image.Image:
    gradient = ImageOps.colorize(Image.linear_gradient("L"), top_color, bottom_color)
    return gradient.resize(size, Image.Resampling.NEAREST)


def encode_photo(image: Image.Image, random: Random) -> bytes:
    """Apply the slight perspective and the vignette of a hand-held camera."""
    corners = [(0, 0), (0, HEIGHT), (WIDTH, HEIGHT), (WIDTH, 0)]
    quad = [abs(value - random.randint(5, 55)) for corner in corners for value in corner]
    photo = image.transform(PHOTO_SIZE, Image.Transform.QUAD, quad, Image.Resampling.BILINEAR)

    vignette = Image.radial_gradient("L").point(lambda value: value**2 // 700)
    photo.paste("black", mask=vignette.resize(PHOTO_SIZE, Image.Resampling.NEAREST))
    return encode_jpeg(photo)
