"""How each field type becomes one or more typed cells."""

from collections.abc import Callable
from datetime import date, datetime, time
from functools import cache
from operator import itemgetter
from typing import Any, Literal, NamedTuple

from waypost.forms.fields.numeric import NumericField
from waypost.forms.fields.registry import FieldDef
from waypost.forms.fields.text import BaseTextField

CellType = Literal["text", "number", "date", "time", "dateTime"]


class CellConverter(NamedTuple):
    """Without `convert_value`, the cell holds the stored value."""

    cell_type: CellType
    convert_value: Callable[[Any], Any] | None = None


MAIN_PART = ""
UNIT_PART = "unit"
# Joins a column's texts, to escape them in one pass. PostgreSQL cannot store it in a text.
TEXT_SEPARATOR = "\x00"

CONVERTERS_BY_FIELD_TYPE = {
    "date": {MAIN_PART: CellConverter("date", date.fromisoformat)},
    "time": {MAIN_PART: CellConverter("time", time.fromisoformat)},
    # A spreadsheet cell has no offset, so it holds the wall-clock time as entered.
    "dateTime": {
        MAIN_PART: CellConverter("dateTime", datetime.fromisoformat),
        "zone": CellConverter("text", lambda value: datetime.fromisoformat(value).tzname()),
    },
    "section": {MAIN_PART: CellConverter("number", len)},
}
LOCATION_CONVERTERS = {
    "latitude": CellConverter("number", itemgetter("lat")),
    "longitude": CellConverter("number", itemgetter("lng")),
}


def build_converters(field: FieldDef) -> dict[str, CellConverter]:
    """Return a converter for each part of the field's value. Each part is a column."""

    def format_location(value: Any) -> str:
        return value.get("placeName") or field.format_value(value)

    def format_photos(items: Any) -> str:
        captions = "; ".join(item["caption"] for item in items if item.get("caption"))
        return field.format_value(items) + (f": {captions}" if captions else "")

    if field.type in CONVERTERS_BY_FIELD_TYPE:
        return CONVERTERS_BY_FIELD_TYPE[field.type]
    if isinstance(field, BaseTextField):
        return {MAIN_PART: CellConverter("text")}
    if isinstance(field, NumericField):
        unit = field.unit
        return {
            MAIN_PART: CellConverter("number"),
            UNIT_PART: CellConverter("text", lambda _: unit),
        }
    if field.type == "location":
        return {MAIN_PART: CellConverter("text", format_location), **LOCATION_CONVERTERS}
    if field.type in {"singleChoice", "yesNo"}:
        return {MAIN_PART: CellConverter("text", cache(field.format_value))}
    if field.type == "photo":
        return {MAIN_PART: CellConverter("text", format_photos)}
    return {MAIN_PART: CellConverter("text", field.format_value)}
