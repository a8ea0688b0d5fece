"""Streams a table as CSV. Text is always quoted, and numbers never are."""

import re
from codecs import BOM_UTF8
from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from datetime import date, time
from typing import Any

import orjson

from waypost.reports.source import ReportSubmission
from waypost.reports.tables.cells import TEXT_SEPARATOR, CellType
from waypost.reports.tables.table import Table

# The apostrophe itself is included, so that removing one leading apostrophe restores any text.
FORMULA_START = re.compile(f"{TEXT_SEPARATOR}(?=[-=+@\t\r\n＝＋－＠'])")


def format_texts(values: Sequence[str | None]) -> list[str]:
    """A spreadsheet evaluates even a quoted cell that starts like a formula."""
    joined_text = TEXT_SEPARATOR.join([""] + [value or "" for value in values])
    escaped_text = FORMULA_START.sub(f"{TEXT_SEPARATOR}'", joined_text.replace('"', '""'))
    return [text and f'"{text}"' for text in escaped_text.split(TEXT_SEPARATOR)[1:]]


def format_as_json(values: Sequence[float | date | None]) -> list[str]:
    """JSON has the same notation for numbers and dates, and one call formats the whole column."""
    items = orjson.dumps(values, option=orjson.OPT_OMIT_MICROSECONDS).decode()[1:-1]
    return items.replace('"', "").replace("null", "").split(",") if values else []


def format_times(values: Sequence[time | None]) -> list[str]:
    return ["" if value is None else value.isoformat("minutes") for value in values]


# The csv module cannot quote only text before Python 3.12: it also quotes empty cells.
COLUMN_FORMATTERS: dict[CellType, Callable[[Sequence[Any]], list[str]]] = {
    "text": format_texts,
    "number": format_as_json,
    "date": format_as_json,
    "dateTime": format_as_json,
    "time": format_times,
}


def encode_rows(rows: Iterable[Sequence[str]]) -> bytes:
    # Readers skip a blank line, so a row of one empty cell is written as empty text.
    return b"".join([(",".join(row).encode() or b'""') + b"\r\n" for row in rows])


def encode_batch(table: Table, batch: list[ReportSubmission]) -> bytes:
    formatted_columns = [
        COLUMN_FORMATTERS[column.cell_type](cells)
        for column, cells in zip(table.columns, table.read_cells(batch), strict=True)
    ]
    return encode_rows(zip(*formatted_columns, strict=True))


async def stream_csv(
    table: Table, batches: AsyncIterator[list[ReportSubmission]]
) -> AsyncIterator[bytes]:
    # Excel reads a file without a byte order mark in the system's legacy encoding.
    yield BOM_UTF8 + encode_rows([format_texts([column.label for column in table.columns])])

    async for batch in batches:
        yield encode_batch(table, batch)
