"""Field types whose answer is a list of uploaded files. The type's name is the media kind."""

from typing import Any, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter

from waypost.core.geography import Latitude, Longitude, Meters
from waypost.core.schemas import ApiModel, ShortText
from waypost.forms.fields.base import AnswerError, BaseField
from waypost.forms.fields.structured import parse_structured_value


class MediaItem(ApiModel):
    media_id: UUID
    caption: ShortText | None = None
    captured_at: AwareDatetime | None = None
    capture_source: Literal["camera", "gallery", "files", "drawing"] | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_meters: Meters | None = None
    is_mocked: bool | None = None
    is_annotated: bool | None = None
    signer_name: ShortText | None = None
    file_name: ShortText | None = None
    content_type: ShortText | None = None
    bytes: int | None = Field(default=None, ge=0, le=2**40)
    duration_seconds: float | None = Field(default=None, ge=0)


MEDIA_FIELD_TYPES = frozenset({"photo", "video", "signature", "file"})
MEDIA_ITEM_LIST = TypeAdapter(list[MediaItem])
SEARCHABLE_KEYS = ("caption", "fileName", "signerName")
# A recorder that is stopped at 60 s writes a few more frames.
MAX_VIDEO_SECONDS = 61


class MediaField(BaseField):
    max_count: int = Field(default=1, ge=1, le=1)

    def parse_value(self, raw_value: object) -> Any:
        if isinstance(raw_value, list) and len(raw_value) > self.max_count:
            raise AnswerError("too_many_items")
        items = parse_structured_value(MEDIA_ITEM_LIST, raw_value)
        if any(item.get("durationSeconds", 0) > MAX_VIDEO_SECONDS for item in items):
            raise AnswerError("video_too_long")
        return items

    def list_search_texts(self, value: Any) -> list[str]:
        return [item[key] for item in value for key in SEARCHABLE_KEYS if item.get(key)]


class PhotoField(MediaField):
    type: Literal["photo"]
    max_count: int = Field(default=10, ge=1, le=10)
    is_camera_only: bool = False

    def format_value(self, value: Any) -> str:
        return "1 photo" if len(value) == 1 else f"{len(value)} photos"


class VideoField(MediaField):
    type: Literal["video"]
    is_camera_only: bool = False

    def format_value(self, value: Any) -> str:
        return "Video"


class SignatureField(MediaField):
    type: Literal["signature"]
    is_personal: bool = True

    def format_value(self, value: Any) -> str:
        signer_name = value[0].get("signerName")
        return f"Signed by {signer_name}" if signer_name else "Signed"


class FileField(MediaField):
    type: Literal["file"]
    max_count: int = Field(default=5, ge=1, le=10)

    def format_value(self, value: Any) -> str:
        return ", ".join(item.get("fileName") or "File" for item in value)
