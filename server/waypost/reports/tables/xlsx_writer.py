"""Writes tables as an XLSX workbook, one row at a time and in constant memory."""

import re
from collections.abc import AsyncIterator, Callable, Sequence
from datetime import date
from pathlib import Path
from typing import Any

from xlsxwriter import Workbook

from waypost.organisations.colors import get_text_color_on
from waypost.reports.source import ReportSubmission
from waypost.reports.tables.cells import CellType
from waypost.reports.tables.table import Table

MAX_SHEET_ROWS = 1_048_576
# Excel allows 31 UTF-16 code units. The rest is reserved for a number that makes a name unique.
MAX_SHEET_NAME_LENGTH = 26
INVALID_SHEET_NAME_CHARACTERS = re.compile(r"[\[\]:*?/\\\s]+")
RESERVED_SHEET_NAME = "history"
MIN_EXCEL_YEAR = 1901
MIN_COLUMN_WIDTH = 12
MAX_COLUMN_WIDTH = 45
HEADER_HEIGHT = 32
NUMBER_FORMATS = {"date": "yyyy-mm-dd", "time": "hh:mm", "dateTime": "yyyy-mm-dd hh:mm"}
# The text format keeps a cell text when a user edits it.
TEXT_FORMAT = "@"


def build_sheet_name(workbook: Workbook, table_name: str) -> str:
    encoded_name = INVALID_SHEET_NAME_CHARACTERS.sub(" ", table_name).encode("utf-16-le")
    base_name = encoded_name[: MAX_SHEET_NAME_LENGTH * 2].decode("utf-16-le", errors="ignore")
    base_name = base_name.strip("' ") or "Sheet"
    used_names = {RESERVED_SHEET_NAME, *(sheet.name.lower() for sheet in workbook.worksheets())}

    name, number = base_name, 1
    while name.lower() in used_names:
        number += 1
        name = f"{base_name} {number}"
    return name


class TableWriter:
    """A table that exceeds MAX_SHEET_ROWS continues on another sheet."""

    def __init__(self, workbook: Workbook, table: Table, header_color: str) -> None:
        self.workbook = workbook
        self.table = table
        self.header_format = workbook.add_format(
            {
                "bold": True,
                "bg_color": header_color,
                "font_color": get_text_color_on(header_color),
                "text_wrap": True,
                "valign": "vcenter",
            }
        )
        self.cell_writers = [self.build_cell_writer(column.cell_type) for column in table.columns]
        self.sample_rows: list[list[Any]] = []
        self.start_sheet()

    def build_cell_writer(self, cell_type: CellType) -> tuple[Callable[..., None], Any]:
        if cell_type == "number":
            return self.write_number, None
        if cell_type == "text":
            return self.write_text, self.workbook.add_format({"num_format": TEXT_FORMAT})
        properties = {"num_format": NUMBER_FORMATS[cell_type], "align": "left"}
        return self.write_temporal, self.workbook.add_format(properties)

    def start_sheet(self) -> None:
        self.sheet = self.workbook.add_worksheet(build_sheet_name(self.workbook, self.table.name))
        self.row_index = 0
        self.sheet.freeze_panes(1, 0)
        self.sheet.repeat_rows(0)
        self.sheet.set_landscape()
        self.sheet.set_row(0, HEADER_HEIGHT)
        for index, column in enumerate(self.table.columns):
            self.write_text(index, column.label, self.header_format)

    def finish_sheet(self) -> None:
        self.sheet.autofilter(0, 0, self.row_index, len(self.table.columns) - 1)
        for index, column in enumerate(self.table.columns):
            texts = [row[index] for row in self.sample_rows if isinstance(row[index], str)]
            length = max(map(len, [column.label, NUMBER_FORMATS.get(column.cell_type, ""), *texts]))
            width = min(max(length + 3, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH)
            self.sheet.set_column(index, index, width)

    def write_number(self, index: int, number: float, cell_format: Any) -> None:
        self.sheet.write_number(self.row_index, index, number, cell_format)

    def write_text(self, index: int, text: str, cell_format: Any) -> None:
        if text.startswith("<r>") and text.endswith("</r>"):
            # write_string would emit this text unescaped, as rich-text XML.
            fragments = [text[0], text[1], text[2:]]
            self.sheet.write_rich_string(self.row_index, index, *fragments, cell_format)
        else:
            self.sheet.write_string(self.row_index, index, text, cell_format)

    def write_temporal(self, index: int, value: Any, cell_format: Any) -> None:
        if isinstance(value, date) and value.year < MIN_EXCEL_YEAR:
            self.sheet.write_string(self.row_index, index, value.isoformat())
        else:
            self.sheet.write_datetime(self.row_index, index, value, cell_format)

    def write_batch(self, batch: list[ReportSubmission]) -> None:
        self.sample_rows = self.sample_rows or list(self.table.iterate_rows(batch[:100]))
        for row in self.table.iterate_rows(batch):
            if self.row_index + 1 == MAX_SHEET_ROWS:
                self.finish_sheet()
                self.start_sheet()
            self.row_index += 1
            for index, value in enumerate(row):
                if value is not None:
                    write_cell, cell_format = self.cell_writers[index]
                    write_cell(index, value, cell_format)


async def write_xlsx(
    path: Path,
    *,
    tables: Sequence[Table],
    batches: AsyncIterator[list[ReportSubmission]],
    header_color: str,
) -> None:
    options = {"constant_memory": True, "remove_timezone": True, "tmpdir": path.parent}
    with Workbook(path, options | {"use_zip64": True}) as workbook:
        writers = [TableWriter(workbook, table, header_color) for table in tables]
        async for batch in batches:
            for writer in writers:
                writer.write_batch(batch)
        for writer in writers:
            writer.finish_sheet()
