"""Loads photos and signatures for a document. The functions block."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from io import BytesIO
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from waypost.core.file_store import FileStore
from waypost.core.images import InvalidImageError, decode_image, encode_jpeg
from waypost.media.models import Media
from waypost.media.thumbnails import THUMBNAIL_DIMENSION, read_file
from waypost.reports.documents.blocks import Picture
from waypost.reports.documents.branding import CELL_PADDING, PICTURE_CELL_WIDTH, fit_image
from waypost.reports.documents.formatting import describe_source, format_timestamp, join_details

# A document with more media uses thumbnails, which print at over 200 dpi in PICTURE_BOUNDS.
MAX_DETAILED_MEDIA_COUNT = 60
DETAILED_DIMENSION = 1200
PICTURE_WIDTH = PICTURE_CELL_WIDTH - 2 * CELL_PADDING
PICTURE_BOUNDS = {"photo": (PICTURE_WIDTH, 165), "signature": (PICTURE_WIDTH, 52)}


@dataclass(frozen=True)
class PictureLoader:
    file_store: FileStore
    org_id: UUID
    time_zone: ZoneInfo
    media_count: int

    def read_jpeg(self, media: Media) -> bytes:
        """Stores no thumbnail, which could outlive an erasure that runs at the same time."""
        dimension = DETAILED_DIMENSION
        if self.media_count > MAX_DETAILED_MEDIA_COUNT:
            dimension = THUMBNAIL_DIMENSION
            with suppress(FileNotFoundError):
                return read_file(self.file_store, media.thumbnail_key)

        content = read_file(self.file_store, media.content_key)
        return encode_jpeg(decode_image(BytesIO(content), max_dimension=dimension))

    def describe_capture(self, item: dict[str, Any]) -> str:
        details = []
        if "capturedAt" in item:
            # The conversion overflows for an instant in year 1 or 9999.
            with suppress(OverflowError):
                captured_at = datetime.fromisoformat(item["capturedAt"])
                details.append(format_timestamp(captured_at.astimezone(self.time_zone)))
        if "lat" in item and "lng" in item:
            details.append(f"{item['lat']:.4f}, {item['lng']:.4f}")
        return join_details(*details, describe_source(item))

    def load_picture(self, kind: str, item: dict[str, Any]) -> Picture | None:
        """Return None if the file is missing or cannot be decoded."""
        try:
            jpeg = self.read_jpeg(Media(id=UUID(item["mediaId"]), org_id=self.org_id))
        except (FileNotFoundError, InvalidImageError):
            return None

        width, height = fit_image(jpeg, PICTURE_BOUNDS[kind])
        caption = " ".join((item.get("caption") or item.get("signerName", "")).split())
        return Picture(jpeg, width, height, caption, self.describe_capture(item))
