from io import BytesIO
from zipfile import ZipFile
from zoneinfo import ZoneInfo

import pytest
from dateutil.relativedelta import relativedelta
from hypothesis import given, settings, strategies
from PIL import Image
from pypdf import PdfReader

from tests.builders import build_field, create_submission
from tests.media_uploads import build_jpeg
from tests.reports.builders import (
    TEXT_READERS,
    build_options,
    create_layout,
    create_photo_submission,
    download_report,
    generate_file,
    get_report,
    read_pdf_text,
    request_report,
)
from waypost.core.clock import get_now
from waypost.core.text import sanitize_text
from waypost.reports.pdf.font_catalog import load_bundled_font
from waypost.reports.pdf.painter import Painter
from waypost.reports.pdf.shaping import assign_fonts, shape_text
from waypost.reports.pdf.wrapping import TextStyle, measure_text, wrap_text
from waypost.reports.queue import run_next_report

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


async def test_summary_counts_a_renamed_option_once(tenant):
    field = build_field("stock", "singleChoice", options=build_options(low="Low"))
    template = await tenant.publish_template([field])
    await create_submission(tenant.field_user, template, {"stock": "low"})
    template = await tenant.publish_next_version(
        template, fields=[field | {"options": build_options(low="Short")}]
    )
    await create_submission(tenant.field_user, template, {"stock": "low"})

    text = read_pdf_text(await generate_file(tenant, template, "pdf"))

    assert "Short 2 (100%)" in " ".join(text.split())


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


def test_joins_arabic_letters():
    isolated_ids = {glyph.glyph_id for glyph in shape_text("ع", is_bold=False).glyphs}

    joined_ids = {glyph.glyph_id for glyph in shape_text("ععع", is_bold=False).glyphs}

    assert len(joined_ids - isolated_ids) == 3


def test_orders_hebrew_right_to_left_and_its_digits_left_to_right():
    expected_ids = [
        shape_text(item, is_bold=False).glyphs[0].glyph_id for item in ["1", "2", " ", "ב", "א"]
    ]

    glyphs = shape_text("אב 12", is_bold=False, base_level=1).glyphs

    assert [glyph.glyph_id for glyph in glyphs] == expected_ids


def test_shows_a_marker_for_a_character_that_no_font_has():
    assert "".join(text for _, text in assign_fonts("a\u0378b", False)) == "a[U+0378]b"


def test_breaks_a_word_that_is_wider_than_the_line():
    style = TextStyle(10)

    lines = [line.text for line in wrap_text("W" * 200, style, 100)]

    assert "".join(lines) == "W" * 200
    assert max(measure_text(line, style) for line in lines) <= 100


@settings(deadline=None)
@given(strategies.text() | strategies.text("aא١ع1 (\u200d\u202e\u2067\u0301\n😀\ufe0f"))
def test_draws_any_text_without_losing_a_line(text):
    output = BytesIO()
    painter = Painter(output)
    lines = wrap_text(f"{sanitize_text(text)}\nEnd", TextStyle(10), 60)

    painter.draw_lines(lines, 0, 0, 60)
    painter.canvas.save()

    assert read_pdf_text(output.getvalue()).rstrip().endswith("End")
