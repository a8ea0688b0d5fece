"""The colours and page geometry that PDF and DOCX share. Lengths are in points."""

from dataclasses import dataclass
from functools import cached_property
from io import BytesIO
from uuid import UUID

from PIL import Image, ImageColor
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.file_store import FileStore
from waypost.organisations.colors import BLACK, WHITE, get_text_color_on
from waypost.organisations.logos import read_logo_bytes
from waypost.organisations.models import Organisation

TEXT_COLOR = "#141A24"
MUTED_COLOR = "#586274"
BORDER_COLOR = "#E0E3EB"
SUCCESS_COLOR = "#14703A"
WARNING_COLOR = "#8A5A00"
ERROR_COLOR = "#C22B1D"
# A fill whose channels all exceed this is invisible on white paper.
MAX_VISIBLE_CHANNEL = 235

PAGE_WIDTH = 595.3
PAGE_HEIGHT = 841.9
MARGIN = 46
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
CELL_PADDING = 6
ANSWER_WIDTHS = (0.32, 0.68)
CHECKLIST_WIDTHS = (0.68, 0.32)
BAND_WIDTHS = (0.8, 0.2)
BAR_WIDTHS = (0.32, 0.5, 0.18)
PICTURES_PER_ROW = 2
PICTURE_CELL_WIDTH = CONTENT_WIDTH * ANSWER_WIDTHS[1] / PICTURES_PER_ROW
LOGO_BOUNDS = (120, 28)


def mix_colors(color: str, other_color: str, other_fraction: float) -> str:
    channels = zip(ImageColor.getrgb(color), ImageColor.getrgb(other_color), strict=True)
    return "#" + "".join(
        f"{round(value + (other - value) * other_fraction):02X}" for value, other in channels
    )


def get_tint(color: str) -> str:
    return mix_colors(color, WHITE, 0.9)


def fit_image(content: bytes, bounds: tuple[float, float]) -> tuple[float, float]:
    """Return the largest width and height within `bounds` that keep the aspect ratio."""
    width, height = Image.open(BytesIO(content)).size
    scale = min(bounds[0] / width, bounds[1] / height)
    return width * scale, height * scale


@dataclass(frozen=True)
class Branding:
    organisation_name: str
    logo_png: bytes | None
    primary_color: str
    secondary_color: str

    @cached_property
    def fill_color(self) -> str:
        is_visible = min(ImageColor.getrgb(self.primary_color)) <= MAX_VISIBLE_CHANNEL
        return self.primary_color if is_visible else BORDER_COLOR

    @cached_property
    def on_fill_color(self) -> str:
        return get_text_color_on(self.fill_color)

    @cached_property
    def accent_color(self) -> str:
        """The primary colour, darkened until it is readable as text on white."""
        color = self.primary_color
        while get_text_color_on(color) != WHITE:
            color = mix_colors(color, BLACK, 0.1)
        return color

    @cached_property
    def tint_color(self) -> str:
        return get_tint(self.accent_color)


async def load_branding(session: AsyncSession, *, file_store: FileStore, org_id: UUID) -> Branding:
    organisation = await session.get_one(Organisation, org_id)
    return Branding(
        organisation_name=organisation.name,
        logo_png=await read_logo_bytes(file_store, organisation=organisation),
        primary_color=organisation.primary_color,
        secondary_color=organisation.secondary_color,
    )
