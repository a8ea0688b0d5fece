"""Writes tables as an XLSX workbook in constant memory.

openpyxl writes the workbook with only its header rows. The other rows are collected in temporary
files and inserted while that workbook is copied to the output.
"""

import re
import shutil
from collections.abc import AsyncIterator, Sequence
from contextlib import ExitStack
from io import BytesIO
from tempfile import TemporaryFile
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter

from waypost.organisations.colors import get_text_color_on
from waypost.reports.source import ReportSubmission
from waypost.reports.tables.cells import CellType
from waypost.reports.tables.table import Table
from waypost.reports.tables.xlsx_rows import encode_rows

MAX_SHEET_ROWS = 1_048_576
# A larger sheet would need ZIP64, which not every spreadsheet program reads.
MAX_SHEET_BYTES = 2_000_000_000
# Excel allows 31 UTF-16 code units. The rest is reserved for a number that makes a name unique.
MAX_SHEET_NAME_LENGTH = 26
INVALID_SHEET_NAME_CHARACTERS = re.compile(r"[\[\]:*?/\\\s]+")
RESERVED_SHEET_NAME = "history"
DIMENSION_PATTERN = re.compile(rb'(?<=<dimension ref=")[^"]+')
ROWS_END_TAG = b"</sheetData>"
COMPRESSION_LEVEL = 3
WIDTH_SAMPLE_ROW_COUNT = 100
MIN_COLUMN_WIDTH = 12
MAX_COLUMN_WIDTH = 45
HEADER_HEIGHT = 32
NUMBER_FORMATS: dict[CellType, str] = {
    # The text format keeps a cell text when a user edits it.
    "text": "@",
    "number": "General",
    "date": "yyyy-mm-dd",
    "time": "hh:mm",
    "dateTime": "yyyy-mm-dd hh:mm",
}


def build_sheet_name(existing_names: Sequence[str], table_name: str) -> str:
    encoded_name = INVALID_SHEET_NAME_CHARACTERS.sub(" ", table_name).encode("utf-16-le")
    base_name = encoded_name[: MAX_SHEET_NAME_LENGTH * 2].decode("utf-16-le", errors="ignore")
    base_name = base_name.strip("' ") or "Sheet"
    used_names = {RESERVED_SHEET_NAME, *map(str.lower, existing_names)}

    name, number = base_name, 1
    while name.lower() in used_names:
        number += 1
        name = f"{base_name} {number}"
    return name


class SheetWriter:
    def __init__(self, workbook: Workbook, table: Table, rows_file: IO[bytes]) -> None:
        self.table = table
        self.sheet = workbook.create_sheet(build_sheet_name(workbook.sheetnames, table.name))
        self.rows_file = rows_file
        self.row_count = 1
        self.byte_count = 0
        self.sample_columns: list[list[Any]] = [[] for _ in table.columns]
        self.column_styles = [
            (column.cell_type, self.register_style(column.cell_type)) for column in table.columns
        ]

    def register_style(self, cell_type: CellType) -> int:
        cell = WriteOnlyCell(self.sheet)
        cell.number_format = NUMBER_FORMATS[cell_type]
        if cell_type != "number":
            cell.alignment = Alignment(horizontal="left")
        return cell.style_id

    def append_rows(self, cell_columns: list[list[Any]]) -> bool:
        """Return False, and write nothing, if the sheet already has rows and these do not fit."""
        xml = encode_rows(
            cell_columns, first_row_number=self.row_count + 1, column_styles=self.column_styles
        )
        row_count, byte_count = self.row_count + len(cell_columns[0]), self.byte_count + len(xml)
        if self.byte_count and (row_count > MAX_SHEET_ROWS or byte_count > MAX_SHEET_BYTES):
            return False

        self.rows_file.write(xml)
        self.row_count, self.byte_count = row_count, byte_count
        if not self.sample_columns[0]:
            self.sample_columns = [cells[:WIDTH_SAMPLE_ROW_COUNT] for cells in cell_columns]
        return True

    def write_header(self, color: str) -> None:
        for index, column in enumerate(self.table.columns):
            cell = self.sheet.cell(1, index + 1, column.label)
            # openpyxl infers a formula from a leading "=".
            cell.data_type = "s"
            cell.font = Font(name="Calibri", size=11, bold=True, color=get_text_color_on(color)[1:])
            cell.fill = PatternFill("solid", fgColor=color[1:])
            cell.alignment = Alignment(vertical="center", wrap_text=True)

            texts = [value for value in self.sample_columns[index] if isinstance(value, str)]
            length = max(map(len, [column.label, NUMBER_FORMATS[column.cell_type], *texts]))
            width = min(max(length + 3, MIN_COLUMN_WIDTH), MAX_COLUMN_WIDTH)
            self.sheet.column_dimensions[cell.column_letter].width = width

        last_column = get_column_letter(len(self.table.columns))
        self.sheet.auto_filter.ref = f"A1:{last_column}{self.row_count}"
        self.sheet.row_dimensions[1].height = HEADER_HEIGHT
        self.sheet.freeze_panes = "A2"
        self.sheet.print_title_rows = "1:1"
        self.sheet.page_setup.orientation = "landscape"

    def write_part(self, archive: ZipFile, name: str, header_xml: bytes) -> None:
        xml = DIMENSION_PATTERN.sub(self.sheet.auto_filter.ref.encode(), header_xml, count=1)
        rows_end = xml.index(ROWS_END_TAG)
        self.rows_file.seek(0)
        with archive.open(name, "w") as part:
            part.write(xml[:rows_end])
            shutil.copyfileobj(self.rows_file, part)
            part.write(xml[rows_end:])


def save_workbook(output: IO[bytes], workbook: Workbook, writers: Sequence[SheetWriter]) -> None:
    header_workbook = BytesIO()
    workbook.properties.creator = "Waypost"
    workbook.save(header_workbook)
    writers_by_name = {writer.sheet.path.lstrip("/"): writer for writer in writers}

    with (
        ZipFile(header_workbook) as source,
        ZipFile(output, "w", ZIP_DEFLATED, compresslevel=COMPRESSION_LEVEL) as archive,
    ):
        for name in source.namelist():
            if name in writers_by_name:
                writers_by_name[name].write_part(archive, name, source.read(name))
            else:
                archive.writestr(name, source.read(name))


async def write_xlsx(
    output: IO[bytes],
    *,
    tables: Sequence[Table],
    batches: AsyncIterator[list[ReportSubmission]],
    header_color: str,
) -> None:
    """A table that does not fit on one sheet continues on another."""
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])

    with ExitStack() as rows_files:

        def create_writer(table: Table) -> SheetWriter:
            return SheetWriter(workbook, table, rows_files.enter_context(TemporaryFile()))

        writers_by_table = {table: [create_writer(table)] for table in tables}
        async for batch in batches:
            for table, table_writers in writers_by_table.items():
                cell_columns = table.read_cells(batch)
                while not table_writers[-1].append_rows(cell_columns):
                    table_writers.append(create_writer(table))

        writers = [writer for group in writers_by_table.values() for writer in group]
        for writer in writers:
            writer.write_header(header_color)
        save_workbook(output, workbook, writers)
