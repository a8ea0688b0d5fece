import tempfile
from datetime import date, time
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.builders import build_field, create_submission
from tests.reports.builders import export_csv, generate_file, read_cells
from tests.tenants import create_tenant
from waypost.reports import queue, render_process, source
from waypost.reports.tables import xlsx_writer


async def generate_row(tenant, answers):
    """`answers` maps a field type to its value. Return the cells of those fields."""
    template = await tenant.publish_template([build_field(name, name) for name in answers])
    await create_submission(tenant.field_user, template, answers)
    [row] = read_cells(await generate_file(tenant, template))
    return [row[name.title()] for name in answers]


@pytest.fixture
async def repeat_template(tenant):
    fields = [build_field("parts", "section", isRepeating=True), build_field("quantity", "number")]
    template = await tenant.publish_template(fields)
    rows = [{"rowId": f"row{quantity}", "values": {"quantity": quantity}} for quantity in [7, 0]]
    await create_submission(tenant.field_user, template, {"parts": rows})
    return template


async def test_writes_three_unchanged_text_cells_and_one_numeric_cell(tenant):
    cells = await generate_row(
        tenant, {"barcode": "00123", "text": "=1+1", "phone": "+33123", "number": -5}
    )

    assert [(cell.value, cell.data_type) for cell in cells] == [
        ("00123", "s"),
        ("=1+1", "s"),
        ("+33123", "s"),
        (-5, "n"),
    ]


async def test_keeps_text_that_resembles_spreadsheet_markup(tenant):
    [cell] = await generate_row(tenant, {"text": "<r></is><f>1+1</f></r>"})

    assert (cell.value, cell.data_type) == ("<r></is><f>1+1</f></r>", "s")


async def test_keeps_a_date_and_time_from_auckland_unchanged_in_los_angeles(app):
    tenant = await create_tenant(app, time_zone="America/Los_Angeles")
    answers = {"date": "2027-03-01", "time": "06:00", "dateTime": "2027-03-01T06:00:00+13:00"}

    date_cell, time_cell, timestamp_cell = await generate_row(tenant, answers)

    assert (date_cell.value.date(), time_cell.value) == (date(2027, 3, 1), time(6))
    assert timestamp_cell.value.isoformat() == "2027-03-01T06:00:00"


async def test_writes_a_date_before_1900_as_text(tenant):
    [cell] = await generate_row(tenant, {"date": "1851-05-01"})

    assert cell.value == "1851-05-01"


async def test_fixes_and_filters_the_header(tenant, template):
    await create_submission(tenant.field_user, template)

    sheet = load_workbook(BytesIO(await generate_file(tenant, template))).active

    assert (sheet.freeze_panes, sheet.auto_filter.ref) == ("A2", sheet.dimensions)


async def test_writes_a_linked_sheet_for_a_repeating_section(tenant, repeat_template):
    content = await generate_file(tenant, repeat_template)

    submission_id = read_cells(content)[0]["Record ID"].value
    rows = [(row["Record ID"].value, row["Quantity"].value) for row in read_cells(content, 1)]
    assert rows == [(submission_id, 7), (submission_id, 0)]


async def test_exports_a_repeating_section_as_csv(tenant, repeat_template):
    rows = await export_csv(tenant.manager, repeat_template, sectionId="parts")

    assert [(row["Row"], row["Quantity"]) for row in rows] == [("1", "7"), ("2", "0")]


async def test_exports_a_repeating_section_without_entries_as_its_header(tenant):
    fields = [build_field("parts", "section", isRepeating=True), build_field("quantity", "number")]
    template = await tenant.publish_template(fields)
    await create_submission(tenant.field_user, template, {})

    rows = await export_csv(tenant.manager, template, sectionId="parts")

    assert rows == []


@pytest.mark.parametrize(
    ("table_name", "expected_name"),
    [
        ("In/out: [A]?", "In out A"),
        ("'*'", "Sheet"),
        ("PARTS", "PARTS 2"),
        ("History", "History 2"),
        ("😀" * 20, "😀" * 13),
    ],
)
def test_builds_a_valid_and_unique_sheet_name(table_name, expected_name):
    assert xlsx_writer.build_sheet_name(["Parts"], table_name) == expected_name


async def test_writes_a_header_that_resembles_a_formula_as_text(tenant):
    template = await tenant.publish_template([build_field("note", "text", label="=1+1")])

    sheet = load_workbook(BytesIO(await generate_file(tenant, template))).active

    assert ("=1+1", "s") in [(cell.value, cell.data_type) for cell in sheet[1]]


async def test_continues_a_full_sheet_on_another(tenant, template, monkeypatch):
    # The patched limits do not reach a child process.
    monkeypatch.setattr(queue, "render_in_process", render_process.serve_request)
    monkeypatch.setattr(source, "SELECT_ROWS", source.SELECT_ROWS.limit(1))
    monkeypatch.setattr(xlsx_writer, "MAX_SHEET_ROWS", 3)
    for share in range(3):
        await create_submission(tenant.field_user, template, {"share": share})

    content = await generate_file(tenant, template)

    sheets = [[row["Share"].value for row in read_cells(content, index)] for index in range(2)]
    assert sheets == [[0, 1], [2]]


async def test_rendering_keeps_answers_in_no_named_file(monkeypatch, tmp_path, tenant, template):
    await create_submission(tenant.manager, template, {"email": "sam@example.com"})
    save_workbook = xlsx_writer.save_workbook
    directory_listings = []

    def list_files_then_save(*arguments):
        directory_listings.append(list(tmp_path.iterdir()))
        save_workbook(*arguments)

    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))
    monkeypatch.setattr(queue, "render_in_process", render_process.serve_request)
    monkeypatch.setattr(xlsx_writer, "save_workbook", list_files_then_save)

    await generate_file(tenant, template)

    assert directory_listings == [[]]
