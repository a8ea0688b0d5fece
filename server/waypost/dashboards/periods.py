"""The days that a period covers, and their division into chart intervals."""

from datetime import date, timedelta
from itertools import groupby
from typing import Literal, NamedTuple

Period = Literal["today", "last7Days", "last30Days", "thisMonth", "thisYear", "last365Days"]

# The days that share a formatted value form one interval. %G-%V is the ISO week, from Monday.
INTERVAL_FORMATS = {"day": "%Y-%m-%d", "week": "%G-%V", "month": "%Y-%m"}


class DayRange(NamedTuple):
    """Both days are included."""

    first_day: date
    last_day: date

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1


def resolve_period(period: Period, today: date) -> DayRange:
    first_days = {
        "today": today,
        "last7Days": today - timedelta(days=6),
        "last30Days": today - timedelta(days=29),
        "thisMonth": today.replace(day=1),
        "thisYear": today.replace(month=1, day=1),
        "last365Days": today - timedelta(days=364),
    }
    return DayRange(first_days[period], today)


def split_range(day_range: DayRange, interval: str) -> list[DayRange]:
    """The first and last interval are cut off at the ends of `day_range`."""
    days = [day_range.first_day + timedelta(days=offset) for offset in range(day_range.day_count)]
    groups = groupby(days, lambda day: day.strftime(INTERVAL_FORMATS[interval]))
    day_lists = [list(group) for _, group in groups]
    return [DayRange(day_list[0], day_list[-1]) for day_list in day_lists]
