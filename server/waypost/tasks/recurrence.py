"""Expands and shifts series in local time, so that a clock change moves no occurrence."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, timedelta
from itertools import count, islice, takewhile
from typing import NamedTuple
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from waypost.core.errors import ApiError
from waypost.tasks.schemas import Recurrence, TaskSchedule

MAX_OCCURRENCE_COUNT = 366


class Period(NamedTuple):
    start: datetime
    end: datetime


def get_local_day(timestamp: datetime, zone: ZoneInfo) -> date:
    return timestamp.astimezone(zone).date()


def move_to_day(period: Period, *, day: date, zone: ZoneInfo) -> Period:
    """Return the period that starts on `day` with the same local start and end times."""
    offset = day - get_local_day(period.start, zone)
    if not offset:
        return period

    start, end = ((time.astimezone(zone) + offset).astimezone(UTC) for time in period)
    # A start in the hour that a clock change skips moves forward, and can pass the end.
    return Period(start, end if end > start else start + (period.end - period.start))


def iterate_days(first_day: date, recurrence: Recurrence) -> Iterator[date]:
    if recurrence.frequency == "monthly":
        # Unlike rrule, relativedelta maps the 31st to a shorter month's last day.
        return (first_day + relativedelta(months=index) for index in count())

    days = (first_day + timedelta(days=index) for index in count())
    if recurrence.frequency == "daily":
        return days
    return (day for day in days if day.isoweekday() in recurrence.weekdays)


def list_periods(schedule: TaskSchedule, *, default_time_zone: str) -> list[Period]:
    period = Period(schedule.start, schedule.end)
    recurrence = schedule.recurrence
    if recurrence is None:
        return [period]

    zone = ZoneInfo(recurrence.time_zone or default_time_zone)
    candidate_days = iterate_days(get_local_day(period.start, zone), recurrence)
    days = list(
        takewhile(
            lambda day: day <= recurrence.until, islice(candidate_days, MAX_OCCURRENCE_COUNT + 1)
        )
    )
    if not 0 < len(days) <= MAX_OCCURRENCE_COUNT:
        code = "too_many_occurrences" if days else "no_occurrences"
        message = f"until={recurrence.until} must give 1 to {MAX_OCCURRENCE_COUNT} occurrences"
        raise ApiError(422, code, message, {"recurrence.until": code})
    return [move_to_day(period, day=day, zone=zone) for day in days]


def shift_recurrence(recurrence: Recurrence, offset: timedelta) -> Recurrence:
    weekdays = sorted((weekday - 1 + offset.days) % 7 + 1 for weekday in recurrence.weekdays)
    return recurrence.model_copy(update={"weekdays": weekdays, "until": recurrence.until + offset})
