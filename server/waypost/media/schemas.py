from typing import Literal
from uuid import UUID

from pydantic import Field

from waypost.core.schemas import ApiModel, ShortText


class MediaDeclaration(ApiModel):
    id: UUID
    submission_id: UUID
    kind: Literal["photo", "video", "signature", "file"]
    content_type: ShortText
    bytes: int = Field(ge=1)
    sha256: str = Field(pattern="^[0-9a-f]{64}$")


class MediaDeclarationBatch(ApiModel):
    items: list[MediaDeclaration] = Field(min_length=1, max_length=50)


class UploadProgress(ApiModel):
    """The upload is complete and verified when receivedBytes equals the declared bytes."""

    id: UUID
    received_bytes: int


class UploadProgressBatch(ApiModel):
    items: list[UploadProgress]
