"""Measures text and breaks it into lines. Lengths are in points."""

import unicodedata
from collections.abc import Iterator
from typing import NamedTuple

from waypost.reports.documents.branding import TEXT_COLOR
from waypost.reports.documents.direction import is_right_to_left
from waypost.reports.pdf.font_catalog import load_bundled_font
from waypost.reports.pdf.shaping import shape_text, split_clusters

LINE_SPACING = 1.4
CLOSING_PUNCTUATION_CATEGORIES = {"Pe", "Pf", "Po"}
MAX_FRAGMENT_LENGTH = 3


class TextStyle(NamedTuple):
    size: float
    color: str = TEXT_COLOR
    is_bold: bool = False
    is_right_aligned: bool = False
    background_color: str | None = None

    @property
    def line_height(self) -> float:
        return self.size * LINE_SPACING


class Line(NamedTuple):
    """`base_level` is 1 in a right-to-left paragraph, and otherwise 0."""

    text: str
    style: TextStyle
    base_level: int = 0


def measure_text(text: str, style: TextStyle) -> float:
    font = load_bundled_font(style.is_bold)
    if font.is_plain_text(text):
        return sum(map(font.plain_widths.__getitem__, text)) * style.size
    return shape_text(text, is_bold=style.is_bold).width * style.size


def split_word(word: str) -> list[str]:
    """Punctuation joins the preceding cluster, so that it starts no line of Chinese or Japanese."""
    fragments: list[str] = []
    for cluster in split_clusters(word):
        is_punctuation = unicodedata.category(cluster[0]) in CLOSING_PUNCTUATION_CATEGORIES
        if is_punctuation and fragments and len(fragments[-1]) < MAX_FRAGMENT_LENGTH:
            fragments[-1] += cluster
        else:
            fragments.append(cluster)
    return fragments


def iterate_segments(
    paragraph: str, style: TextStyle, max_width: float
) -> Iterator[tuple[str, float]]:
    """Yield words and spaces with their widths. A word wider than a line is split."""
    space_width = measure_text(" ", style)
    for word in paragraph.split(" "):
        width = measure_text(word, style)
        if width <= max_width:
            yield word, width
        else:
            yield from ((fragment, measure_text(fragment, style)) for fragment in split_word(word))
        yield " ", space_width


def wrap_paragraph(paragraph: str, style: TextStyle, max_width: float) -> list[str]:
    if measure_text(paragraph, style) <= max_width:
        return [paragraph]

    lines = [""]
    line_width = 0.0
    for segment, width in iterate_segments(paragraph, style, max_width):
        if line_width + width > max_width and segment.strip() and lines[-1]:
            lines.append("")
            line_width = 0
        lines[-1] += segment
        line_width += width
    return [line.rstrip() for line in lines]


def wrap_text(text: str, style: TextStyle, max_width: float) -> list[Line]:
    lines: list[Line] = []
    for paragraph in unicodedata.normalize("NFC", text).expandtabs(4).splitlines():
        base_level = int(is_right_to_left(paragraph))
        texts = wrap_paragraph(paragraph, style, max_width)
        needs_right_alignment = base_level == 1 and len(texts) > 1
        line_style = style._replace(is_right_aligned=True) if needs_right_alignment else style
        lines.extend(Line(line_text, line_style, base_level) for line_text in texts)
    return lines


def truncate_text(
    text: str, style: TextStyle, max_width: float, *, max_line_count: int = 1
) -> list[Line]:
    """The last line ends in an ellipsis if `text` needs more than `max_line_count` lines."""
    lines = wrap_text(text, style, max_width - measure_text("…", style))
    if len(lines) <= max_line_count:
        return lines

    *first_lines, last_line = lines[:max_line_count]
    return [*first_lines, last_line._replace(text=f"{last_line.text}…")]


def measure_height(lines: list[Line]) -> float:
    return sum(line.style.line_height for line in lines)
