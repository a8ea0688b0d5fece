from io import BytesIO

import pytest
from openpyxl import Workbook

from waypost.imports.formats import ImportFileError
from waypost.imports.spreadsheets import MAX_ROWS, SpreadsheetColumn, read_spreadsheet

COLUMNS = [
    SpreadsheetColumn("name", ("name", "full name")),
    SpreadsheetColumn("email", ("email",)),
    SpreadsheetColumn("phone", ("phone",), is_required=False),
]
EXPECTED_CELLS = [{"name": "Zoë Silva", "email": "zoe@example.com", "phone": ""}]
WORKSHEET_ROWS = [["Name", "Email"], ["Zoë Silva", "zoe@example.com"]]


def build_workbook(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def read_cells(content):
    return [row.cells for row in read_spreadsheet(content, COLUMNS).rows]


def get_error_body(content):
    with pytest.raises(ImportFileError) as error_info:
        read_spreadsheet(content, COLUMNS)
    return error_info.value.body


EQUIVALENT_TEXTS = {
    "plain": "name,email\nZoë Silva,zoe@example.com",
    "byte_order_mark_and_crlf": "\ufeffname,email\r\nZoë Silva,zoe@example.com\r\n",
    "semicolons": "sep=;\nname;email\nZoë Silva;zoe@example.com",
    "tabs": "name\temail\nZoë Silva\tzoe@example.com",
    "title_rows": "Staff, January\n\nname;email\nZoë Silva;zoe@example.com",
    "decorated_headings": "E-MAIL (work) *, Full_Name \nzoe@example.com,Zoë Silva",
    "empty_rows": "name,email\n,\n\nZoë Silva,zoe@example.com,,\n , \n",
    "repeated_header": "name,email\nZoë Silva,zoe@example.com\nname,email",
    "quotes_and_line_break": '"name","email"\n"Zoë\nSilva", "zoe@example.com"',
    "decomposed_accent": "name,email\nZoe\u0308\u00a0Silva,zoe@example.com",
}


@pytest.mark.parametrize("text", EQUIVALENT_TEXTS.values(), ids=EQUIVALENT_TEXTS)
def test_csv_variants_read_the_same(text):
    assert read_cells(text.encode()) == EXPECTED_CELLS


def test_workbook_is_read_from_the_sheet_that_has_the_columns():
    content = build_workbook([["Instructions"]], WORKSHEET_ROWS)

    assert read_cells(content) == EXPECTED_CELLS


def test_row_numbers_count_title_rows_and_empty_rows():
    content = build_workbook([["Staff"], [], WORKSHEET_ROWS[0], [], WORKSHEET_ROWS[1]])

    assert [row.number for row in read_spreadsheet(content, COLUMNS).rows] == [5]


def test_unknown_headings_are_reported():
    spreadsheet = read_spreadsheet(b"name,Region,email\nAna,West,ana@example.com", COLUMNS)

    assert spreadsheet.ignored_headings == ["Region"]


def test_missing_column_is_named():
    assert get_error_body(b"name;phone\nAna;123").field_errors == {"columns.email": "missing"}


def test_unclosed_quote_is_reported_at_its_row():
    body = get_error_body(b'name,email\n"Ana,ana@example.com\nTom,tom@example.com')

    assert body.field_errors == {"rows.2": "malformed"}


UNREADABLE_FILES = {
    "windows_1252": (EQUIVALENT_TEXTS["plain"].encode("cp1252"), "import_not_utf8"),
    "utf_16": (EQUIVALENT_TEXTS["plain"].encode("utf-16"), "import_not_utf8"),
    "no_bytes": (b"", "import_empty"),
    "only_header": (b"name,email\n", "import_empty"),
    "repeated_column": (b"name,email,Email\nAna,a,b", "import_repeated_columns"),
    "too_many_rows": (b"name,email\n" + b"Ana,a\n" * (MAX_ROWS + 1), "import_too_many_rows"),
    "truncated_workbook": (build_workbook(WORKSHEET_ROWS)[:-100], "import_unreadable"),
    "two_sheets": (build_workbook(WORKSHEET_ROWS, WORKSHEET_ROWS), "import_multiple_sheets"),
}


@pytest.mark.parametrize(
    ("content", "expected_code"), UNREADABLE_FILES.values(), ids=UNREADABLE_FILES
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_code):
    assert get_error_body(content).code == expected_code
