"""Formats answers, numbers and dates for a printed page."""

from datetime import date, datetime
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from waypost.forms.fields.numeric import NumericField
from waypost.forms.fields.registry import FieldDef
from waypost.forms.fields.temporal import format_date
from waypost.forms.numbers import format_number

# The currencies that are written with two decimal places.
CURRENCY_UNITS = frozenset({
    "$", "£", "€", "₹", "AED", "AUD", "BRL", "CAD", "CHF", "CNY", "CZK", "DKK", "EUR", "GBP",
    "HKD", "INR", "KES", "MXN", "NGN", "NOK", "NZD", "PLN", "SAR", "SEK", "SGD", "USD", "ZAR",
})  # fmt: skip


def join_details(*details: str) -> str:
    return " · ".join(filter(None, details))


def format_timestamp(timestamp: datetime) -> str:
    return f"{format_date(timestamp)}, {timestamp:%H:%M}"


def format_day_range(first_day: date, last_day: date) -> str:
    if first_day == last_day:
        return format_date(first_day)
    return f"{format_date(first_day)} to {format_date(last_day)}"


def format_score(score: float | None) -> str:
    return "" if score is None else f"{format_number(round(score, 1))}%"


def format_quantity(field: NumericField, number: float) -> str:
    """Groups thousands and pads an amount of money. It never rounds."""
    digits = format_number(number)
    is_padded = field.unit in CURRENCY_UNITS and round(number, 2) == number
    grouped_digits = format(Decimal(digits), ",.2f" if is_padded else ",f")
    return field.format_value(digits).replace(digits, grouped_digits, 1)


def describe_source(capture: dict[str, Any]) -> str:
    """Name what makes a location or a picture weaker evidence than it appears."""
    source = capture.get("captureSource")
    return join_details(
        "Simulated location" if capture.get("isMocked") else "",
        "Chosen without GPS" if source == "place" else "",
        "From the gallery" if source == "gallery" else "",
    )


def format_answer(field: FieldDef, value: Any, time_zone: ZoneInfo) -> str:
    """A dateTime shows its UTC offset only if that differs from the offset of `time_zone`."""
    if isinstance(field, NumericField):
        return format_quantity(field, value)
    if field.type == "location":
        return join_details(field.format_value(value), describe_source(value))
    if field.type == "dateTime":
        timestamp = datetime.fromisoformat(value)
        if timestamp.utcoffset() == timestamp.replace(tzinfo=time_zone).utcoffset():
            return format_timestamp(timestamp)
    return field.format_value(value)
