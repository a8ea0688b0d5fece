"""The size limits and file types of each media kind."""

import hashlib
from io import BufferedRandom, BytesIO

import filetype  # type: ignore[import-untyped]

from waypost.core.errors import ApiError
from waypost.core.images import InvalidImageError, open_image
from waypost.media.models import Media

MEBIBYTE = 1024 * 1024
MAX_BYTES_BY_KIND = {
    "photo": 10 * MEBIBYTE,
    "signature": 10 * MEBIBYTE,
    "file": 25 * MEBIBYTE,
    "video": 100 * MEBIBYTE,
}
IMAGE_KINDS = frozenset({"photo", "signature"})
IMAGE_TYPES = frozenset({"image/jpeg", "image/png", "image/webp"})
BINARY_TYPE = "application/octet-stream"
HEADER_BYTES = 8192
# HEIF and AVIF images use the same container as MP4.
IMAGE_BRAND_PREFIXES = (b"hei", b"hev", b"mif", b"msf", b"avi")


def is_allowed_type(kind: str, content_type: str) -> bool:
    if kind in IMAGE_KINDS:
        return content_type in IMAGE_TYPES
    return kind == "file" or content_type.startswith("video/")


def detect_content_type(header: bytes) -> str:
    """Signatures identify only binary formats, so HTML, SVG and scripts become BINARY_TYPE."""
    # filetype knows only some of the brands that recorders write into an MP4's ftyp box.
    is_mp4 = header[4:8] == b"ftyp" and not header[8:].startswith(IMAGE_BRAND_PREFIXES)
    return str(filetype.guess_mime(header) or ("video/mp4" if is_mp4 else BINARY_TYPE))


def verify_content(media: Media, content: BytesIO | BufferedRandom) -> str:
    """Check the checksum and the real file type of `content`, and return that type."""
    content.seek(0)
    sha256 = hashlib.file_digest(content, "sha256").hexdigest()
    if sha256 != media.sha256:
        message = f"media_id={media.id} has {sha256=}, not the declared {media.sha256}"
        raise ApiError(422, "media_checksum_mismatch", message)

    content.seek(0)
    content_type = detect_content_type(content.read(HEADER_BYTES))
    if not is_allowed_type(media.kind, content_type):
        message = f"media_id={media.id} has {content_type=}, which kind={media.kind} does not allow"
        raise ApiError(422, "media_type_invalid", message)

    if media.kind in IMAGE_KINDS:
        try:
            open_image(content)
        except InvalidImageError as error:
            raise ApiError(422, "media_type_invalid", f"media_id={media.id}: {error}") from error
    return content_type
