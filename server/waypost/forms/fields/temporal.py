"""Date and time field types. Values are stored as entered and never converted."""

import re
from calendar import month_abbr
from collections.abc import Callable
from datetime import date, datetime, time
from typing import Any, Literal

from waypost.forms.fields.base import AnswerError, BaseField

DATE_PATTERN = r"[1-9][0-9]{3}-[0-9]{2}-[0-9]{2}"
TIME_PATTERN = r"([01][0-9]|2[0-3]):[0-5][0-9]"
OFFSET_PATTERN = r"(Z|[+-](0[0-9]|1[0-4]):[0-5][0-9])"
DATE_TIME_PATTERN = rf"{DATE_PATTERN}T{TIME_PATTERN}(:[0-5][0-9](\.[0-9]{{1,9}})?)?{OFFSET_PATTERN}"
MONTH_ABBREVIATIONS = tuple(month_abbr)


def validate_iso_text(
    raw_value: object, *, pattern: str, parse_text: Callable[[str], object], error_code: str
) -> str:
    if not isinstance(raw_value, str) or not re.fullmatch(pattern, raw_value):
        raise AnswerError(error_code)
    try:
        parse_text(raw_value)
    except ValueError as error:
        raise AnswerError(error_code) from error
    return raw_value


def format_date(value: date) -> str:
    return f"{value.day} {MONTH_ABBREVIATIONS[value.month]} {value.year}"


class DateField(BaseField):
    type: Literal["date"]

    def parse_value(self, raw_value: object) -> str:
        return validate_iso_text(
            raw_value,
            pattern=DATE_PATTERN,
            parse_text=date.fromisoformat,
            error_code="invalid_date",
        )

    def format_value(self, value: Any) -> str:
        return format_date(date.fromisoformat(value))


class TimeField(BaseField):
    type: Literal["time"]

    def parse_value(self, raw_value: object) -> str:
        return validate_iso_text(
            raw_value,
            pattern=TIME_PATTERN,
            parse_text=time.fromisoformat,
            error_code="invalid_time",
        )


class DateTimeField(BaseField):
    type: Literal["dateTime"]

    def parse_value(self, raw_value: object) -> str:
        return validate_iso_text(
            raw_value,
            pattern=DATE_TIME_PATTERN,
            parse_text=datetime.fromisoformat,
            error_code="invalid_date",
        )

    def format_value(self, value: Any) -> str:
        timestamp = datetime.fromisoformat(value)
        return f"{format_date(timestamp)}, {timestamp:%H:%M} ({timestamp.tzname()})"
