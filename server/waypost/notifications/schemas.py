from datetime import datetime
from uuid import UUID

from pydantic import Field

from waypost.core.paging import Instant, Page
from waypost.core.schemas import ApiModel
from waypost.notifications.models import NotificationKind


class NotificationDetails(ApiModel):
    start: datetime | None = Field(default=None, description="The task's start.")
    occurrence_count: int = Field(default=1, description="Above 1 for a series of tasks.")
    format: str | None = Field(default=None, description="The report's file format.")


class NotificationRead(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str = Field(description="The task's title, or the name of the report's template.")
    subject_id: UUID = Field(description="The id of the task or report.")
    details: NotificationDetails
    created_at: datetime
    read_at: datetime | None


class NotificationListQuery(ApiModel):
    limit: int = Field(default=100, ge=1, le=500)
    cursor: str | None = None


class UnreadCount(ApiModel):
    unread_count: int


class NotificationPage(Page[NotificationRead], UnreadCount):
    pass


class ReadReceipt(ApiModel):
    ids: list[UUID] = Field(default=[], max_length=10_000)
    created_until: Instant | None = Field(
        default=None, description="Also marks every notification created up to this instant."
    )
