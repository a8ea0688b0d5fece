"""The demo organisations' logos. The server's resizing smooths their edges."""

from base64 import b64encode
from math import pi, sin

from PIL import Image, ImageDraw

from dev.server.demo.organisations import DemoOrganisation
from dev.server.demo.tenant import DemoTenant
from waypost.core.images import encode_png

CANVAS_SIZE = (1000, 1000)


def build_wave_points(*, top: int) -> list[tuple[float, float]]:
    crest = [(x, top + 26 * sin(x / 1000 * 5 * pi)) for x in range(0, 1001, 5)]
    return [*crest, (1000, 1000), (0, 1000)]


def draw_harbour_logo(organisation: DemoOrganisation) -> Image.Image:
    """Two sails above a wave, in a disc."""
    image = Image.new("RGBA", CANVAS_SIZE, organisation.primary_color)
    draw = ImageDraw.Draw(image)
    draw.pieslice((190, 150, 790, 1070), 270, 360, fill="white")
    draw.polygon([(440, 250), (440, 610), (200, 610)], fill=organisation.secondary_color)
    draw.polygon(build_wave_points(top=700), fill="white")
    draw.polygon(build_wave_points(top=770), fill=organisation.primary_color)

    disc_mask = Image.new("L", CANVAS_SIZE)
    ImageDraw.Draw(disc_mask).ellipse((0, 0, 999, 999), fill=255)
    image.putalpha(disc_mask)
    return image


def draw_summit_logo(organisation: DemoOrganisation) -> Image.Image:
    """A lift's call buttons, whose up arrow is a snow-capped peak."""
    image = Image.new("RGBA", CANVAS_SIZE)
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((0, 0, 999, 999), radius=230, fill=organisation.primary_color)
    draw.polygon([(500, 130), (840, 540), (160, 540)], fill=organisation.secondary_color)
    draw.polygon(
        [(500, 130), (690, 360), (595, 410), (500, 345), (405, 410), (310, 360)], fill="white"
    )
    draw.polygon([(290, 620), (710, 620), (500, 870)], fill="white")
    return image


LOGO_DRAWINGS = {"retail": draw_harbour_logo, "lifts": draw_summit_logo}


async def seed_branding(tenant: DemoTenant) -> None:
    logo = LOGO_DRAWINGS[tenant.definition.key](tenant.definition)
    body = {"logoBase64": b64encode(encode_png(logo)).decode()}
    (await tenant.admin.patch("/organisation", json=body)).raise_for_status()
