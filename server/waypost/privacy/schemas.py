from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from waypost.core.schemas import ApiModel, ShortText

PrivacyAction = Literal["export", "erasure", "retention"]


class PersonQuery(ApiModel):
    contact: ShortText = Field(description="An exact e-mail address or phone number.")


class PersonMatchRead(ApiModel):
    id: UUID
    template_name: str
    field_labels: list[str] = Field(description="The personal fields that have an answer.")
    created_at: datetime
    deleted_at: datetime | None


class PrivacyLogEntryRead(ApiModel):
    id: UUID
    action: PrivacyAction
    actor_name: str | None = None
    subject: str
    submission_count: int
    created_at: datetime
