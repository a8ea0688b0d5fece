"""Turns any picture into a logo of one height, with an even margin. The functions block."""

from io import BytesIO

from PIL import Image, ImageChops, ImageFilter, ImageOps

from waypost.core.errors import ApiError
from waypost.core.images import InvalidImageError, decode_image

MAX_SOURCE_DIMENSION = 2048
LOGO_HEIGHT = 256
MAX_LOGO_WIDTH = 4 * LOGO_HEIGHT
MARGIN = 32
TRANSPARENT = (0, 0, 0, 0)

# The following thresholds are 8-bit channel values.
MIN_VISIBLE_DIFFERENCE = 24
MIN_OPAQUE_ALPHA = 128
MIN_LIGHT_LUMA = 200
MAX_DARK_LUMA = 80

MIN_LIGHT_OUTLINE_SHARE = 0.25

Rgba = tuple[int, ...]


def create_mask(channel: Image.Image, *, threshold: int) -> Image.Image:
    return channel.point(lambda value: 255 if value >= threshold else 0)


def find_background(image: Image.Image) -> Rgba | None:
    """Return the colour around the artwork, or None for a picture that fills its frame."""
    if any(image.getchannel("A").histogram()[:MIN_OPAQUE_ALPHA]):
        return TRANSPARENT

    corners = [
        tuple(image.crop((x, y, x + 1, y + 1)).tobytes())
        for x in (0, image.width - 1)
        for y in (0, image.height - 1)
    ]
    spread = max(max(values) - min(values) for values in zip(*corners, strict=True))
    return corners[0] if spread < MIN_VISIBLE_DIFFERENCE else None


def trim_background(image: Image.Image, background: Rgba) -> Image.Image:
    if background == TRANSPARENT:
        difference = image.getchannel("A")
    else:
        plain_image = Image.new("RGB", image.size, background[:3])
        difference = ImageChops.difference(image.convert("RGB"), plain_image)
    return image.crop(create_mask(difference, threshold=MIN_VISIBLE_DIFFERENCE).getbbox())


def centre_artwork(artwork: Image.Image, background: Rgba) -> Image.Image:
    scale = min(
        (MAX_LOGO_WIDTH - 2 * MARGIN) / artwork.width, (LOGO_HEIGHT - 2 * MARGIN) / artwork.height
    )
    width, height = (max(1, round(side * scale)) for side in artwork.size)

    logo = Image.new("RGBA", (max(LOGO_HEIGHT, width + 2 * MARGIN), LOGO_HEIGHT), background)
    logo.paste(
        artwork.resize((width, height), Image.Resampling.LANCZOS),
        ((logo.width - width) // 2, (logo.height - height) // 2),
    )
    return logo


def prepare_logo(content: bytes) -> Image.Image:
    """Return an RGBA image of LOGO_HEIGHT, between square and MAX_LOGO_WIDTH. Raises 422."""
    try:
        image = decode_image(BytesIO(content), max_dimension=MAX_SOURCE_DIMENSION).convert("RGBA")
    except InvalidImageError as error:
        raise ApiError(422, "invalid_logo", str(error)) from error
    if not any(image.getchannel("A").histogram()[MIN_VISIBLE_DIFFERENCE:]):
        raise ApiError(422, "blank_logo", "every pixel of the image is transparent")

    background = find_background(image)
    if background is not None:
        return centre_artwork(trim_background(image, background), background)
    if 1 <= image.width / image.height <= MAX_LOGO_WIDTH / LOGO_HEIGHT:
        return ImageOps.contain(image, (MAX_LOGO_WIDTH, LOGO_HEIGHT), Image.Resampling.LANCZOS)
    return centre_artwork(image, TRANSPARENT)


def is_light_logo(logo: Image.Image) -> bool:
    """Whether part of `logo` would vanish on white.

    Only pixels next to transparency count, because white inside a coloured shape stays visible.
    """
    opaque_mask = create_mask(logo.getchannel("A"), threshold=MIN_OPAQUE_ALPHA)
    outline_mask = ImageChops.subtract(opaque_mask, opaque_mask.filter(ImageFilter.MinFilter(3)))
    histogram = logo.convert("L").histogram(outline_mask)

    light_count = sum(histogram[MIN_LIGHT_LUMA:])
    dark_count = sum(histogram[:MAX_DARK_LUMA])
    return light_count > max(dark_count, sum(histogram) * MIN_LIGHT_OUTLINE_SHARE)
