from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from waypost.core.schemas import ApiModel, LongText, Name, ShortText
from waypost.forms.fields.base import ElementId
from waypost.reports.models import ReportFormat, ReportFrequency, ReportStatus
from waypost.submissions.filters import Day


class ReportOptions(ApiModel):
    template_id: UUID
    format: ReportFormat
    layout_id: UUID | None = None


class ReportCreate(ReportOptions):
    """`from` and `to` are inclusive days in the organisation's time zone."""

    first_day: Day = Field(alias="from")
    last_day: Day = Field(alias="to")

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.first_day > self.last_day:
            raise ValueError(f"from={self.first_day} is after to={self.last_day}")
        return self


class ReportRead(ApiModel):
    id: UUID
    org_id: UUID
    requested_by: UUID
    template_id: UUID
    template_name: str
    first_day: date = Field(alias="from")
    last_day: date = Field(alias="to")
    format: ReportFormat
    layout_name: str | None
    is_scheduled: bool
    status: ReportStatus
    error_code: str | None
    submission_count: int | None
    bytes: int | None
    file_url: str | None = Field(
        default=None,
        description="Null unless the report is ready and the caller has the rights to its content.",
    )
    created_at: datetime


class ReportListQuery(ApiModel):
    limit: int = Field(default=30, ge=1, le=200)
    cursor: str | None = None


class CsvQuery(ApiModel):
    first_day: Day | None = Field(default=None, alias="from")
    last_day: Day | None = Field(default=None, alias="to")
    author_id: UUID | None = None
    layout_id: UUID | None = None
    section_id: ElementId | None = Field(
        default=None, description="Export the rows of this repeating section."
    )


class ReportColumnRead(ApiModel):
    key: str
    label: str
    section_id: str | None = Field(description="The repeating section that holds the column.")
    section_label: str | None
    is_removed: bool = Field(description="True if only earlier versions have the field.")


class LayoutColumn(ApiModel):
    key: ShortText
    label: LongText = Field(default="", description="Empty for the column's own label.")


class ReportLayoutUpdate(ApiModel):
    name: Name
    columns: list[LayoutColumn] = Field(min_length=1, max_length=5000)


class ReportLayoutCreate(ReportLayoutUpdate):
    template_id: UUID


class ReportLayoutRead(ReportLayoutCreate):
    id: UUID


class ReportScheduleWrite(ReportOptions):
    frequency: ReportFrequency
    is_active: bool = True


class ReportScheduleRead(ReportScheduleWrite):
    id: UUID
    next_run_at: datetime
