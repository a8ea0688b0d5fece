from io import BytesIO

import pytest
from hypothesis import given, settings, strategies

from tests.reports.builders import read_pdf_text
from waypost.core.text import sanitize_text
from waypost.reports.pdf.painter import Painter
from waypost.reports.pdf.shaping import assign_fonts, shape_text
from waypost.reports.pdf.wrapping import TextStyle, measure_text, truncate_text, wrap_text

MISSING_GLYPH_ID = 0


@pytest.mark.parametrize("text", ["ตรวจสอบลิฟต์", "क्षति नहीं", "电梯已检查", "점검", "👍🏽 🇬🇧"])
def test_never_draws_the_missing_glyph(text):
    glyph_ids = [glyph.glyph_id for glyph in shape_text(text, is_bold=False).glyphs]

    assert glyph_ids
    assert MISSING_GLYPH_ID not in glyph_ids


def test_ends_truncated_text_in_an_ellipsis():
    lines = truncate_text("One\nTwo\nThree", TextStyle(10), 100, max_line_count=2)

    assert [line.text for line in lines] == ["One", "Two…"]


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


def test_starts_no_line_with_punctuation_in_text_without_spaces():
    lines = wrap_text("WW," * 40, TextStyle(10), 20)

    assert {line.text[0] for line in lines} == {"W"}


@pytest.mark.parametrize("word", ["W" * 5000, "." * 5000], ids=["letters", "punctuation"])
def test_breaks_a_word_that_is_wider_than_the_line(word):
    style = TextStyle(10)

    lines = [line.text for line in wrap_text(word, style, 100)]

    assert "".join(lines) == word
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
