"""Streams a table as CSV. Text is always quoted, and numbers never are."""

import asyncio
import csv
from codecs import BOM_UTF8
from collections.abc import AsyncIterator, Callable, Iterable, Sequence
from io import StringIO
from operator import methodcaller
from typing import Any

from waypost.reports.source import ReportSubmission
from waypost.reports.tables.cells import CellType
from waypost.reports.tables.table import Table

# The apostrophe itself is included, so that removing one leading apostrophe restores any text.
ESCAPED_PREFIXES = frozenset("=+-@\t\r\n＝＋－＠'")


def escape_text(text: str) -> str:
    """A spreadsheet evaluates even a quoted cell that starts like a formula."""
    return f"'{text}" if text[:1] in ESCAPED_PREFIXES else text


FORMATTERS: dict[CellType, Callable[[Any], str]] = {
    "text": escape_text,
    "time": methodcaller("isoformat", "minutes"),
    "dateTime": methodcaller("isoformat", "T", "seconds"),
}


def encode_rows(rows: Iterable[Sequence[Any]]) -> bytes:
    output = StringIO()
    csv.writer(output, quoting=csv.QUOTE_NONNUMERIC).writerows(rows)
    return output.getvalue().encode()


def encode_batch(table: Table, batch: list[ReportSubmission]) -> bytes:
    rows = list(table.iterate_rows(batch))
    for index, column in enumerate(table.columns):
        if format_cell := FORMATTERS.get(column.cell_type):
            for row in rows:
                if row[index] is not None:
                    row[index] = format_cell(row[index])
    return encode_rows(rows)


async def stream_csv(
    table: Table, batches: AsyncIterator[list[ReportSubmission]]
) -> AsyncIterator[bytes]:
    # Excel reads a file without a byte order mark in the system's legacy encoding.
    yield BOM_UTF8 + encode_rows([[escape_text(column.label) for column in table.columns]])
    async for batch in batches:
        yield await asyncio.to_thread(encode_batch, table, batch)
