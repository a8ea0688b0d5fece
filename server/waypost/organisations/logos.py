"""Stores and reads an organisation's logo."""

import asyncio
from base64 import b64encode
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image

from waypost.core.file_store import FileStore
from waypost.core.images import encode_png
from waypost.organisations.colors import BLACK, WHITE, get_text_color_on
from waypost.organisations.logo_images import is_light_logo, prepare_logo
from waypost.organisations.models import Organisation
from waypost.organisations.schemas import Logo

MAX_LOGO_BYTES = 15 * 1024 * 1024


def get_logo_key(logo_id: UUID) -> str:
    return f"logos/{logo_id}.png"


def describe_logo(png: bytes) -> Logo:
    image = Image.open(BytesIO(png))
    return Logo(
        png_base64=b64encode(png).decode(),
        aspect_ratio=image.width / image.height,
        is_light=is_light_logo(image),
    )


def convert_to_logo_png(content: bytes) -> bytes:
    return encode_png(prepare_logo(content))


def flatten_logo(png: bytes, primary_color: str) -> bytes:
    image = Image.open(BytesIO(png))
    dark_color = primary_color if get_text_color_on(primary_color) == WHITE else BLACK
    opaque_image = Image.new("RGB", image.size, dark_color if is_light_logo(image) else WHITE)
    opaque_image.paste(image, mask=image)
    return encode_png(opaque_image)


async def store_logo(file_store: FileStore, *, content: bytes) -> UUID:
    """Each logo has a new id, so the current one is intact until the transaction commits."""
    png = await asyncio.to_thread(convert_to_logo_png, content)
    logo_id = uuid4()
    await asyncio.to_thread(file_store.write_file, get_logo_key(logo_id), BytesIO(png))
    return logo_id


async def read_stored_logo(file_store: FileStore, *, organisation: Organisation) -> bytes | None:
    """Return the PNG with its transparency, or None without a logo."""
    if organisation.logo_id is None:
        return None

    try:
        stream = await asyncio.to_thread(file_store.open_file, get_logo_key(organisation.logo_id))
    except FileNotFoundError:
        # Another request replaced the logo after `organisation` was read.
        return None
    with stream:
        return await asyncio.to_thread(stream.read)


async def read_logo_bytes(file_store: FileStore, *, organisation: Organisation) -> bytes | None:
    """Return an opaque PNG that shows on any page or e-mail, or None without a logo."""
    png = await read_stored_logo(file_store, organisation=organisation)
    if png is None:
        return None
    return await asyncio.to_thread(flatten_logo, png, organisation.primary_color)
