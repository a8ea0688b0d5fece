"""Reads named columns from a CSV or XLSX file, as spreadsheet programs save them."""

from dataclasses import dataclass

from waypost.imports.formats import (
    ZIP_SIGNATURE,
    ImportFileError,
    Table,
    decode_text,
    read_csv_table,
    read_workbook_tables,
)
from waypost.imports.headers import (
    Header,
    SpreadsheetColumn,
    count_missing_columns,
    find_header,
    format_cell,
    require_valid_header,
)

__all__ = ["Spreadsheet", "SpreadsheetColumn", "SpreadsheetRow", "read_spreadsheet"]

MAX_ROWS = 50_000
DELIMITERS = ",;\t|"


@dataclass(frozen=True)
class SpreadsheetRow:
    """`number` is the one that a spreadsheet program shows. `cells` has every column's key."""

    number: int
    cells: dict[str, str]


@dataclass(frozen=True)
class Spreadsheet:
    """`misaligned_rows` have more cells than the header, and are not among `rows`."""

    rows: list[SpreadsheetRow]
    misaligned_rows: list[SpreadsheetRow]
    ignored_headings: list[str]

    def count_rows(self) -> int:
        return len(self.rows) + len(self.misaligned_rows)


def open_csv(content: bytes, columns: list[SpreadsheetColumn]) -> tuple[Header, Table]:
    """The delimiter is the one that splits the header row into the most known columns."""
    text = decode_text(content)
    if not text.strip():
        raise ImportFileError("import_empty", "file is empty")

    def count_known_columns(delimiter: str) -> int:
        table = read_csv_table(text, delimiter=delimiter, is_strict=False)
        return len(find_header(table, columns).indexes_by_key)

    table = read_csv_table(text, delimiter=max(DELIMITERS, key=count_known_columns))
    return find_header(table, columns), table


def open_workbook(content: bytes, columns: list[SpreadsheetColumn]) -> tuple[Header, Table]:
    sheets = [(find_header(table, columns), table) for table in read_workbook_tables(content)]
    if not sheets:
        raise ImportFileError("import_empty", "workbook has no visible worksheet")
    if sum(not header.missing_keys for header, _ in sheets) > 1:
        message = "more than one worksheet has the required columns"
        raise ImportFileError("import_multiple_sheets", message)
    return min(sheets, key=lambda sheet: count_missing_columns(sheet[0]))


def read_rows(header: Header, table: Table, columns: list[SpreadsheetColumn]) -> Spreadsheet:
    indexes = header.indexes_by_key
    column_count = len(header.headings)
    empty_cells = {column.key: "" for column in columns}
    header_cells = empty_cells | {key: header.headings[index] for key, index in indexes.items()}
    ignored_headings = [
        heading
        for index, heading in enumerate(header.headings)
        if heading and index not in indexes.values()
    ]

    spreadsheet = Spreadsheet(rows=[], misaligned_rows=[], ignored_headings=ignored_headings)
    for row_number, values in enumerate(table, start=header.row_number + 1):
        cells = empty_cells | {
            key: format_cell(values[index]) for key, index in indexes.items() if index < len(values)
        }
        if cells in (empty_cells, header_cells):
            continue

        if any(map(format_cell, values[column_count:])):
            spreadsheet.misaligned_rows.append(SpreadsheetRow(row_number, cells))
        else:
            spreadsheet.rows.append(SpreadsheetRow(row_number, cells))
        if spreadsheet.count_rows() > MAX_ROWS:
            raise ImportFileError("import_too_many_rows", f"file exceeds max_rows={MAX_ROWS}")
    return spreadsheet


def read_spreadsheet(content: bytes, columns: list[SpreadsheetColumn]) -> Spreadsheet:
    """Raise ImportFileError unless the file has the required `columns` and at least one row."""
    open_file = open_workbook if content.startswith(ZIP_SIGNATURE) else open_csv
    header, table = open_file(content, columns)
    require_valid_header(header)

    spreadsheet = read_rows(header, table, columns)
    if spreadsheet.count_rows() == 0:
        raise ImportFileError("import_empty", "file has no rows below its header row")
    return spreadsheet
