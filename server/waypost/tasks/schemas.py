from datetime import UTC, date, datetime, timedelta
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from waypost.core.schemas import ApiModel, LongText, Name
from waypost.organisations.schemas import TimeZoneName
from waypost.tasks.models import TaskStatus

MAX_ASSIGNEE_COUNT = 100
MAX_DURATION = timedelta(days=31)
MAX_PAGE_SIZE = 5000
SUPPORTED_YEARS = range(2000, 2200)


def normalize_timestamp(timestamp: datetime) -> datetime:
    if timestamp.year not in SUPPORTED_YEARS:
        raise ValueError(f"year={timestamp.year} is outside {SUPPORTED_YEARS}")
    return timestamp.astimezone(UTC)


def remove_duplicates(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


def validate_period(start: datetime, end: datetime) -> None:
    if not timedelta(0) < end - start <= MAX_DURATION:
        raise ValueError(f"end={end} must follow start={start} by at most {MAX_DURATION.days} days")


Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
AssigneeIds = Annotated[
    list[UUID],
    Field(min_length=1, max_length=MAX_ASSIGNEE_COUNT),
    AfterValidator(remove_duplicates),
]
Frequency = Literal["daily", "weekly", "monthly"]
SeriesScope = Literal["single", "following"]


class Recurrence(ApiModel):
    frequency: Frequency
    weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(
        default=[], max_length=7, description="For weekly: 1 is Monday and 7 is Sunday."
    )
    until: date = Field(description="The last day on which an occurrence may start.")
    time_zone: TimeZoneName | None = Field(
        default=None, description="Whose local time is kept. Defaults to the organisation's."
    )

    @model_validator(mode="after")
    def validate_rule(self) -> Self:
        if self.frequency == "weekly" and not self.weekdays:
            raise ValueError("frequency=weekly requires weekdays")
        return self


class TaskSchedule(ApiModel):
    assignee_ids: AssigneeIds
    start: Timestamp
    end: Timestamp
    recurrence: Recurrence | None = None

    @model_validator(mode="after")
    def validate_schedule(self) -> Self:
        validate_period(self.start, self.end)
        return self


class TaskCreate(TaskSchedule):
    id: UUID = Field(default_factory=uuid4, description="Prevents a duplicate on a retry.")
    title: Name
    notes: LongText = ""
    template_id: UUID | None = None
    place_id: UUID | None = None


class OverlapQuery(TaskSchedule):
    excluded_task_id: UUID | None = None


class TaskUpdate(ApiModel):
    """An omitted attribute is unchanged. Null removes templateId or placeId."""

    title: Name | None = None
    notes: LongText | None = None
    assignee_ids: AssigneeIds | None = None
    template_id: UUID | None = None
    place_id: UUID | None = None
    start: Timestamp | None = None
    end: Timestamp | None = None
    scope: SeriesScope = "single"
    updated_at: AwareDatetime = Field(description="When the editor made the change.")
    sent_at: AwareDatetime = Field(description="The client's clock when it sent the request.")
    base_updated_at: Timestamp | None = Field(
        default=None, description="The updatedAt of the copy that was edited."
    )

    @model_validator(mode="after")
    def validate_schedule(self) -> Self:
        if self.start and self.end:
            validate_period(self.start, self.end)
        elif self.start or self.end:
            raise ValueError("start and end must be given together")
        return self


class TaskListQuery(ApiModel):
    ends_after: Timestamp | None = None
    starts_before: Timestamp | None = None
    include_overdue: bool = Field(default=False, description="Exempts open tasks from endsAfter.")
    assignee_id: list[UUID] = Field(default=[], max_length=MAX_ASSIGNEE_COUNT)
    status: list[TaskStatus] = Field(default=[], max_length=len(TaskStatus))
    order: Literal["asc", "desc"] = Field(default="asc", description="By start.")
    limit: int = Field(default=500, ge=1, le=MAX_PAGE_SIZE)
    cursor: str | None = None


class RecurrenceRead(ApiModel):
    frequency: Frequency
    weekdays: list[int]
    until: date
    time_zone: str | None


class TaskRead(ApiModel):
    id: UUID
    org_id: UUID
    title: str
    notes: str
    assignee_ids: list[UUID]
    template_id: UUID | None
    place_id: UUID | None
    place_name: str | None
    place_address: str | None
    lat: float | None
    lng: float | None
    start: datetime
    end: datetime
    recurrence: RecurrenceRead | None
    status: TaskStatus
    completed_by: UUID | None
    submission_id: UUID | None
    created_by: UUID
    updated_at: datetime
