"""Turns the bytes of a CSV or XLSX file into rows of cell values."""

import csv
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from io import BytesIO, StringIO
from zipfile import ZipFile

from openpyxl import load_workbook

from waypost.core.errors import ApiError

ZIP_SIGNATURE = b"PK\x03\x04"
MAX_UNCOMPRESSED_BYTES = 200 * 1024 * 1024
MAX_WORKSHEET_ROWS = 1_048_576
MAX_WORKSHEET_COLUMNS = 256

Table = Iterator[Sequence[object]]


class ImportFileError(ApiError):
    """A fault of the whole file, as opposed to one of its rows."""

    def __init__(self, code: str, message: str, field_errors: dict[str, str] | None = None) -> None:
        super().__init__(422, code, message, field_errors)


def decode_text(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        message = f"file is not UTF-8 at byte offset={error.start}; save it as CSV UTF-8 or XLSX"
        raise ImportFileError("import_not_utf8", message) from error


def read_csv_table(text: str, *, delimiter: str, is_strict: bool = True) -> Table:
    """Without `is_strict`, an unclosed quote merges all later rows into one cell."""
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    row_number = 1
    try:
        for values in reader:
            yield values
            row_number += 1
    except csv.Error as error:
        message = f"malformed CSV at row_number={row_number}: {error}"
        field_errors = {f"rows.{row_number}": "malformed"}
        raise ImportFileError("import_malformed_csv", message, field_errors) from error


@contextmanager
def convert_workbook_errors() -> Iterator[None]:
    # openpyxl has no base class for its errors: a damaged file raises any built-in exception.
    try:
        yield
    except Exception as error:
        message = f"file is not a readable XLSX workbook: {error}"
        raise ImportFileError("import_unreadable", message) from error


def guard_worksheet_rows(rows: Table) -> Table:
    with convert_workbook_errors():
        yield from rows


def read_workbook_tables(content: bytes) -> list[Table]:
    """Return a lazy table per visible worksheet. A formula is read as its saved result."""
    with convert_workbook_errors():
        byte_count = sum(member.file_size for member in ZipFile(BytesIO(content)).infolist())
        if byte_count > MAX_UNCOMPRESSED_BYTES:
            raise ValueError(f"uncompressed size exceeds max_bytes={MAX_UNCOMPRESSED_BYTES}")
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)

    # Explicit bounds replace the worksheet's declared dimensions, which some writers get wrong.
    return [
        guard_worksheet_rows(
            worksheet.iter_rows(
                max_row=MAX_WORKSHEET_ROWS, max_col=MAX_WORKSHEET_COLUMNS, values_only=True
            )
        )
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]
