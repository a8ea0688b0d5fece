"""Streams a table as CSV. Text is always quoted, and numbers never are."""

import asyncio
from codecs import BOM_UTF8
from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from operator import methodcaller
from typing import Any

from waypost.reports.source import ReportSubmission
from waypost.reports.tables.cells import CellType
from waypost.reports.tables.table import Table

# The apostrophe itself is included, so that removing one leading apostrophe restores any text.
ESCAPED_PREFIXES = frozenset("=+-@\t\r\n＝＋－＠'")


def quote_text(text: str) -> str:
    """A spreadsheet evaluates even a quoted cell that starts like a formula."""
    text = text.replace('"', '""')
    return f'"\'{text}"' if text[:1] in ESCAPED_PREFIXES else f'"{text}"'


# The csv module cannot quote only text before Python 3.12: it also quotes empty cells.
FORMATTERS: dict[CellType, Callable[[Any], str]] = {
    "text": quote_text,
    "number": str,
    "date": str,
    "time": methodcaller("isoformat", "minutes"),
    "dateTime": methodcaller("isoformat", "T", "seconds"),
}


def encode_rows(rows: Iterable[Sequence[str]]) -> bytes:
    # Readers skip a blank line, so a row of one empty cell is written as empty text.
    return "".join([(",".join(row) or '""') + "\r\n" for row in rows]).encode()


def encode_batch(table: Table, batch: list[ReportSubmission]) -> bytes:
    formatters = [FORMATTERS[column.cell_type] for column in table.columns]
    columns = zip(formatters, table.read_cells(batch), strict=True)
    formatted_columns = [
        ["" if value is None else format_cell(value) for value in values]
        for format_cell, values in columns
    ]
    return encode_rows(zip(*formatted_columns, strict=True))


async def stream_csv(
    table: Table, batches: AsyncIterator[list[ReportSubmission]]
) -> AsyncIterator[bytes]:
    # Excel reads a file without a byte order mark in the system's legacy encoding.
    yield BOM_UTF8 + encode_rows([[quote_text(column.label) for column in table.columns]])

    # PostgreSQL reads the next batch while the current one is encoded.
    batch = await anext(batches, None)
    while batch:
        encoding = asyncio.create_task(asyncio.to_thread(encode_batch, table, batch))
        batch = await anext(batches, None)
        yield await encoding
