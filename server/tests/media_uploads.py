"""Media files and their upload, for tests and demo data."""

from hashlib import sha256
from io import BytesIO
from uuid import uuid4

from PIL import ExifTags, Image

CONTENT_TYPES = {
    "photo": "image/jpeg",
    "signature": "image/png",
    "video": "video/mp4",
    "file": "application/pdf",
}
MP4_HEADER = b"\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom"


def build_jpeg(size=(64, 48), *, orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    Image.new("RGB", size, "teal").save(output, "JPEG", exif=exif)
    return output.getvalue()


def build_declaration(content, *, kind="photo", **attributes):
    return {
        "id": str(uuid4()),
        "submissionId": str(uuid4()),
        "kind": kind,
        "contentType": CONTENT_TYPES[kind],
        "bytes": len(content),
        "sha256": sha256(content).hexdigest(),
    } | attributes


async def post_declarations(client, *declarations):
    return await client.post("/media", json={"items": declarations})


async def declare_media(client, content, **attributes):
    """Declare `content` and return its declaration."""
    declaration = build_declaration(content, **attributes)
    (await post_declarations(client, declaration)).raise_for_status()
    return declaration


async def put_part(client, declaration, part, *, offset=0):
    return await client.put(
        f"/media/{declaration['id']}/content",
        params={"offset": offset},
        content=part,
        headers={"Content-Type": "application/octet-stream"},
    )


async def upload_media(client, content, **attributes):
    """Declare and upload `content`, and return its declaration."""
    declaration = await declare_media(client, content, **attributes)
    (await put_part(client, declaration, content)).raise_for_status()
    return declaration
