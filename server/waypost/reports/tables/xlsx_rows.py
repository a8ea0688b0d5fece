"""Encodes rows as SpreadsheetML, a column at a time, several times faster than a cell API."""

import re
from collections.abc import Callable, Sequence
from datetime import date, datetime, time
from typing import Any
from xml.sax.saxutils import escape

from openpyxl.utils import get_column_letter

from waypost.reports.tables.cells import TEXT_SEPARATOR, CellType

EPOCH_ORDINAL = date(1899, 12, 30).toordinal()
# Excel has no dates before 1900, and it counts a 29 February 1900.
FIRST_VALID_ORDINAL = date(1900, 3, 1).toordinal()
SECONDS_PER_DAY = 86_400
# Excel decodes "_x0041_" as "A" unless its underscore is escaped.
CHARACTER_ESCAPE_START = re.compile("_(?=x[0-9A-Fa-f]{4}_)")


def get_day_number(value: date) -> float:
    return value.toordinal() - EPOCH_ORDINAL


def get_day_fraction(value: time | datetime) -> float:
    return (value.hour * 3600 + value.minute * 60 + value.second) / SECONDS_PER_DAY


SERIAL_CONVERTERS: dict[CellType, Callable[[Any], float]] = {
    "date": get_day_number,
    "time": get_day_fraction,
    "dateTime": lambda value: get_day_number(value) + get_day_fraction(value),
}


def encode_texts(values: Sequence[str | None]) -> list[str]:
    joined_text = escape(TEXT_SEPARATOR.join([value or "" for value in values]), {"\r": "&#13;"})
    texts = CHARACTER_ESCAPE_START.sub("_x005F_", joined_text).split(TEXT_SEPARATOR)
    return [
        text and f' t="inlineStr"><is><t xml:space="preserve">{text}</t></is>' for text in texts
    ]


def encode_values(cell_type: CellType, values: Sequence[Any]) -> list[str]:
    """Return what follows the common attributes of each cell, or "" for an empty cell."""
    if cell_type == "text":
        return encode_texts(values)
    if cell_type == "number":
        return ["" if value is None else f"><v>{value}</v>" for value in values]

    def encode_temporal(value: date | time) -> str:
        if isinstance(value, date) and value.toordinal() < FIRST_VALID_ORDINAL:
            return encode_texts([value.isoformat()])[0]
        return f"><v>{SERIAL_CONVERTERS[cell_type](value)}</v>"

    return ["" if value is None else encode_temporal(value) for value in values]


def encode_rows(
    cell_columns: Sequence[Sequence[Any]],
    *,
    first_row_number: int,
    column_styles: Sequence[tuple[CellType, int]],
) -> bytes:
    """`column_styles` has the cell type and the style id of each column."""
    row_numbers = [str(first_row_number + index) for index in range(len(cell_columns[0]))]
    columns = [[f'<row r="{number}">' for number in row_numbers]]
    for index, values in enumerate(cell_columns):
        cell_type, style_id = column_styles[index]
        start = f'<c s="{style_id}" r="{get_column_letter(index + 1)}'
        contents = zip(row_numbers, encode_values(cell_type, values), strict=True)
        columns.append(
            [content and f'{start}{number}"{content}</c>' for number, content in contents]
        )
    columns.append(["</row>"] * len(row_numbers))
    return "".join(map("".join, zip(*columns, strict=True))).encode()
