from datetime import date, datetime

from waypost.forms.fields.temporal import format_date
from waypost.forms.numbers import format_number


def format_timestamp(timestamp: datetime) -> str:
    return f"{format_date(timestamp)}, {timestamp:%H:%M}"


def format_day_range(first_day: date, last_day: date) -> str:
    if first_day == last_day:
        return format_date(first_day)
    return f"{format_date(first_day)} to {format_date(last_day)}"


def format_score(score: float | None) -> str:
    return "" if score is None else f"{format_number(round(score, 1))}%"
