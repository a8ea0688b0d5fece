from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AwareDatetime, ConfigDict, Field

from waypost.core.errors import ErrorBody
from waypost.core.schemas import ApiModel
from waypost.templates.schemas import MAX_VERSION

MAX_BATCH_SIZE = 50


class WriteIdentity(ApiModel):
    id: UUID
    revision_id: UUID


class SubmissionWrite(WriteIdentity):
    template_id: UUID
    template_version: int = Field(ge=1, le=MAX_VERSION)
    values: dict[str, Any]
    created_at: AwareDatetime
    updated_at: AwareDatetime
    sent_at: AwareDatetime = Field(description="The client's clock when it sent the request.")
    base_revision_id: UUID | None = None
    task_id: UUID | None = None
    consented_at: AwareDatetime | None = None


class MalformedWrite(WriteIdentity):
    """A batch item that is not a SubmissionWrite. It is rejected without failing the batch."""

    model_config = ConfigDict(extra="allow")


BatchItem = Annotated[SubmissionWrite | MalformedWrite, Field(union_mode="left_to_right")]


class SubmissionBatch(ApiModel):
    items: list[BatchItem] = Field(max_length=MAX_BATCH_SIZE)


class WriteAcknowledgement(WriteIdentity):
    status: Literal["synced"] = "synced"
    current_revision_id: UUID = Field(description="Differs from revisionId after a conflict.")


class WriteRejection(WriteIdentity):
    status: Literal["failed"] = "failed"
    status_code: int
    error: ErrorBody


class SubmissionBatchResult(ApiModel):
    items: list[WriteAcknowledgement | WriteRejection]


class DeletionAcknowledgement(ApiModel):
    id: UUID
    deleted_at: datetime


class SubmissionRead(ApiModel):
    id: UUID
    org_id: UUID
    revision_id: UUID
    template_id: UUID
    template_version: int
    template_name: str
    task_id: UUID | None
    author_id: UUID
    author_name: str
    title: str
    values: dict[str, Any]
    withheld_field_ids: list[str] = Field(
        description="Personal fields whose answers the caller may not read."
    )
    score: float | None
    media_ids: list[UUID]
    lat: float | None
    lng: float | None
    place_name: str | None
    status: Literal["synced"] = "synced"
    consented_at: datetime | None
    created_at: datetime
    updated_at: datetime
    received_at: datetime
    deleted_at: datetime | None
    erased_at: datetime | None = Field(description="When personal values were last erased.")


class RevisionRead(ApiModel):
    id: UUID
    values: dict[str, Any]
    updated_at: datetime
    received_at: datetime
    is_current: bool
    is_conflict: bool
