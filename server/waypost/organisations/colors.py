"""Brand colours: their input format, and readable text on them."""

from typing import Annotated

from PIL import ImageColor
from pydantic import AfterValidator, StringConstraints

DEFAULT_PRIMARY_COLOR = "#0B5CAD"
DEFAULT_SECONDARY_COLOR = "#F2A516"
WHITE = "#FFFFFF"
BLACK = "#000000"
MIN_TEXT_CONTRAST = 4.5


def normalize_hex_color(color: str) -> str:
    red, green, blue = ImageColor.getrgb("#" + color.removeprefix("#"))[:3]
    return f"#{red:02X}{green:02X}{blue:02X}"


HexColor = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^#?([0-9a-fA-F]{3}){1,2}$"),
    AfterValidator(normalize_hex_color),
]


def get_luminance(color: str) -> float:
    """Relative luminance as WCAG 2 defines it."""
    red, green, blue = (
        value / 12.92 if value <= 0.04045 else ((value + 0.055) / 1.055) ** 2.4
        for value in (channel / 255 for channel in ImageColor.getrgb(color)[:3])
    )
    return float(0.2126 * red + 0.7152 * green + 0.0722 * blue)


def get_text_color_on(fill: str) -> str:
    """Black reaches 4.5:1 on every fill on which white does not."""
    white_contrast = 1.05 / (get_luminance(fill) + 0.05)
    return WHITE if white_contrast >= MIN_TEXT_CONTRAST else BLACK
