from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile
from zoneinfo import ZoneInfo

import docx
import pytest
from dateutil.relativedelta import relativedelta
from PIL import Image
from pypdf import PdfReader

from tests.builders import build_field, create_submission
from tests.media_uploads import build_jpeg, declare_media, put_part, upload_media
from tests.reports.builders import (
    TEXT_READERS,
    create_layout,
    create_photo_submission,
    download_report,
    generate_file,
    generate_text,
    get_report,
    read_pdf_text,
    request_report,
)
from waypost.core.clock import get_now
from waypost.reports.documents.branding import ERROR_COLOR, SUCCESS_COLOR, WARNING_COLOR, Branding
from waypost.reports.pdf.font_catalog import load_bundled_font
from waypost.reports.queue import run_next_report

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"

for_each_format = pytest.mark.parametrize("file_format", TEXT_READERS)


def list_image_sizes(file_format, content):
    if file_format == "pdf":
        return [
            item.image.size for page in PdfReader(BytesIO(content)).pages for item in page.images
        ]
    archive = ZipFile(BytesIO(content))
    return [Image.open(archive.open(name)).size for name in archive.namelist() if "media/" in name]


async def read_submission_pdf(client, write):
    return (await client.get(f"/submissions/{write['id']}/pdf")).raise_for_status().content


async def create_rows_submission(tenant, fields, rows):
    """Return a template whose repeating section has `fields`, with one submission."""
    section = build_field("visitors", "section", isRepeating=True)
    template = await tenant.publish_template([section, *fields])
    items = [{"rowId": f"row{index}", "values": values} for index, values in enumerate(rows)]
    await create_submission(tenant.field_user, template, {"visitors": items})
    return template


def build_scored_field(field_id):
    scores = {"Pass": 2, "Partly": 1, "Fail": 0, "Skipped": None}
    options = [{"id": label, "label": label, "score": score} for label, score in scores.items()]
    return build_field(field_id, "singleChoice", options=options)


async def test_acceptance_7_pdf_for_the_current_month_lists_five_submissions(
    tenant, template, resources
):
    stores = [f"Store {letter}" for letter in "ABCDE"]
    for store in stores:
        await create_submission(tenant.field_user, template, {"store": store})
    today = get_now().astimezone(ZoneInfo("Europe/London")).date()
    month = {"from": str(today.replace(day=1)), "to": str(today + relativedelta(day=31))}

    report = await request_report(tenant.manager, template, "pdf", **month)
    await run_next_report(resources)

    assert report["status"] == "pending"
    assert (await get_report(tenant.manager, report))["status"] == "ready"
    text = read_pdf_text((await download_report(tenant.manager, report)).content)
    assert all(f"{number}. {store}" in text for number, store in enumerate(stores, start=1))


@for_each_format
async def test_keeps_markup_and_removes_unstorable_characters(tenant, template, file_format):
    await create_submission(tenant.field_user, template, {"store": "<b>A\x00 &amp;\x0b B</b>"})

    content = await generate_file(tenant, template, file_format)

    assert "<b>A &amp; B</b>" in TEXT_READERS[file_format](content)


@for_each_format
async def test_shows_a_photo_with_exif_orientation_6_upright_with_its_caption(tenant, file_format):
    template, _ = await create_photo_submission(tenant, build_jpeg((64, 48), orientation=6))

    content = await generate_file(tenant, template, file_format)

    assert list_image_sizes(file_format, content) == [(48, 64)]
    assert "Empty top shelf" in TEXT_READERS[file_format](content)


async def test_layout_removes_an_unselected_answer_from_titles_too(tenant, template):
    await create_submission(tenant.field_user, template, {"store": "Quayside", "share": 40})
    layout = await create_layout(tenant.manager, template, {"share": "Facing"})

    text = read_pdf_text(await generate_file(tenant, template, "pdf", layoutId=layout["id"]))

    assert "Facing" in text
    assert "Quayside" not in text


async def test_states_that_a_range_has_no_submissions(tenant, template):
    assert "no records for these dates" in read_pdf_text(
        await generate_file(tenant, template, "pdf")
    )


async def test_draws_latin_greek_and_cyrillic_with_the_bundled_font(tenant, template):
    store = "Łódź Привет Việt Nam Ελλάδα"
    write = await create_submission(tenant.field_user, template, {"store": store})

    text = read_pdf_text(await read_submission_pdf(tenant.field_user, write))

    assert store in text
    assert load_bundled_font(False).is_plain_text(store)


async def test_continues_a_long_answer_on_numbered_pages(tenant):
    template = await tenant.publish_template([build_field("note", "longText")])
    lines = [f"Finding {number}." for number in range(120)]
    write = await create_submission(tenant.field_user, template, {"note": "\n".join(lines)})

    text = read_pdf_text(await read_submission_pdf(tenant.field_user, write))

    assert all(line in text for line in [*lines, "Page 3 of 3"])


async def test_submission_pdf_omits_personal_media_without_the_right(tenant):
    _, write = await create_photo_submission(tenant, build_jpeg(), isPersonal=True)

    content = await read_submission_pdf(await tenant.add_user(rights=["viewAll"]), write)

    assert list_image_sizes("pdf", content) == []
    assert "Personal details are left out" in read_pdf_text(content)


async def test_submission_pdf_needs_sight_of_the_submission(tenant, other_tenant, template):
    write = await create_submission(tenant.manager, template)

    for client in [tenant.field_user, other_tenant.admin]:
        assert (await client.get(f"/submissions/{write['id']}/pdf")).status_code == 404


async def test_names_the_submission_on_the_page_onto_which_it_continues(tenant):
    fields = [build_field("store", "text"), build_field("note", "longText")]
    template = await tenant.publish_template(fields)
    await create_submission(tenant.field_user, template, {"store": "Quayside", "note": "A\n" * 90})

    content = await generate_file(tenant, template, "pdf")

    assert "1. Quayside" in PdfReader(BytesIO(content)).pages[-1].extract_text()


@for_each_format
async def test_layout_with_a_row_count_shows_no_answer_of_the_rows(tenant, file_format):
    rows = [{"email": "dana@example.com"}] * 2
    template = await create_rows_submission(tenant, [build_field("email", "email")], rows)
    layout = await create_layout(tenant.manager, template, {"visitors": "Visitor count"})

    text = await generate_text(tenant, template, file_format, layoutId=layout["id"])

    assert "Visitor count 2" in text
    assert "dana@example.com" not in text


@for_each_format
async def test_lists_all_200_rows_of_a_repeating_section(tenant, file_format):
    rows = [{"company": f"Company {number}."} for number in range(200)]
    template = await create_rows_submission(tenant, [build_field("company", "text")], rows)

    text = await generate_text(tenant, template, file_format)

    assert all(values["company"] in text for values in rows)


@for_each_format
async def test_shows_the_score_of_each_section(tenant, file_format):
    template = await tenant.publish_template(
        [
            build_field("doors", "section"),
            build_scored_field("lock"),
            build_field("brakes", "section"),
            build_scored_field("lining"),
        ]
    )
    await create_submission(tenant.field_user, template, {"lock": "Partly", "lining": "Fail"})

    text = await generate_text(tenant, template, file_format)

    assert "Doors Score 50% Lock Partly Brakes Score 0% Lining Fail" in text


async def test_colours_a_scored_answer_by_its_points(tenant):
    rows = [{"check": label} for label in ["Pass", "Partly", "Fail", "Skipped"]]
    template = await create_rows_submission(tenant, [build_scored_field("check")], rows)

    document = docx.Document(BytesIO(await generate_file(tenant, template, "docx")))

    runs = document.element.xpath("//w:r[w:rPr/w:shd]")
    assert {run.text: f"#{run.rPr.color.val}" for run in runs} == {
        "Pass": SUCCESS_COLOR,
        "Partly": WARNING_COLOR,
        "Fail": ERROR_COLOR,
    }


async def test_refuses_a_heic_photo_at_upload(tenant):
    declaration = await declare_media(tenant.field_user, HEIC_HEADER)

    response = await put_part(tenant.field_user, declaration, HEIC_HEADER)

    assert (response.status_code, response.json()["code"]) == (422, "media_type_invalid")


async def test_lists_a_heic_attachment_by_name(tenant):
    template = await tenant.publish_template([build_field("scan", "file")])
    submission_id = str(uuid4())
    media = await upload_media(
        tenant.field_user, HEIC_HEADER, kind="file", submissionId=submission_id
    )
    values = {"scan": [{"mediaId": media["id"], "fileName": "IMG_0001.HEIC"}]}
    await create_submission(tenant.field_user, template, values, id=submission_id)

    assert "Scan IMG_0001.HEIC" in await generate_text(tenant, template, "pdf")


@pytest.mark.parametrize(
    ("primary_color", "expected_color"), [("#FFFFFF", "#E0E3EB"), ("#FFFF00", "#FFFF00")]
)
def test_fills_headings_with_a_colour_that_shows_on_paper(primary_color, expected_color):
    assert Branding("Harbour Retail", None, primary_color, "#000000").fill_color == expected_color
