"""The filters that lists, data views and reports share."""

from datetime import date, datetime, time, timedelta
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import Field
from sqlalchemy import ColumnElement

from waypost.core.schemas import ApiModel
from waypost.submissions.visibility import build_visibility_filter, submissions
from waypost.users.rights import Principal

Day = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2999, 12, 31))]


class SubmissionFilters(ApiModel):
    """`from` and `to` are inclusive days of createdAt in the organisation's time zone."""

    template_id: UUID | None = None
    author_id: UUID | None = None
    first_day: Day | None = Field(default=None, alias="from")
    last_day: Day | None = Field(default=None, alias="to")
    status: Literal["synced", "deleted"] | None = None


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone))


def build_conditions(principal: Principal, filters: SubmissionFilters) -> list[ColumnElement[bool]]:
    """Return the WHERE conditions for `filters`, including the principal's visibility."""
    columns = submissions.c
    conditions = [build_visibility_filter(principal)]
    if filters.template_id:
        conditions.append(columns.template_id == filters.template_id)
    if filters.author_id:
        conditions.append(columns.author_id == filters.author_id)
    if filters.first_day:
        range_start = get_day_start(filters.first_day, principal.time_zone)
        conditions.append(columns.created_at >= range_start)
    if filters.last_day:
        range_end = get_day_start(filters.last_day + timedelta(days=1), principal.time_zone)
        conditions.append(columns.created_at < range_end)
    if filters.status == "synced":
        conditions.append(columns.deleted_at.is_(None))
    if filters.status == "deleted":
        conditions.append(columns.deleted_at.is_not(None))
    return conditions
