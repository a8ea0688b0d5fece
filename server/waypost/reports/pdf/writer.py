"""Renders a document as PDF. The fonts are shared, so a process renders one at a time."""

from itertools import chain, pairwise
from typing import IO

from waypost.reports.documents.blocks import (
    Bar,
    BarChart,
    Block,
    Document,
    FigureRow,
    Heading,
    Note,
    PictureRow,
    Subheading,
    SubmissionHeading,
    TextTable,
)
from waypost.reports.documents.branding import (
    ANSWER_WIDTHS,
    BAR_WIDTHS,
    CELL_PADDING,
    CONTENT_WIDTH,
    MARGIN,
    MUTED_COLOR,
    PAGE_HEIGHT,
    PICTURE_CELL_WIDTH,
)
from waypost.reports.documents.pictures import PICTURE_WIDTH
from waypost.reports.pdf.pages import PageFlow
from waypost.reports.pdf.painter import Painter
from waypost.reports.pdf.text_tables import BODY_STYLE, LABEL_STYLE, TablePainter, draw_rule
from waypost.reports.pdf.wrapping import Line, TextStyle, measure_height, wrap_text

TITLE_STYLE = TextStyle(24, is_bold=True)
SUBTITLE_STYLE = TextStyle(12, MUTED_COLOR)
HEADING_STYLE = TextStyle(14, is_bold=True)
CAPTION_STYLE = TextStyle(8.5)
DETAIL_STYLE = TextStyle(7.5, MUTED_COLOR)

# A heading moves to the next page unless this much of what follows fits below it.
MIN_FOLLOWING_HEIGHT = 92
LINE_GAP = 3
BOX_PADDING = 11
BOX_RADIUS = 7
FIGURE_GAP = 10
SCORE_WIDTH = 70
BAR_HEIGHT = 7
TEXT_LEFT = MARGIN + CELL_PADDING
LABEL_WIDTH = CONTENT_WIDTH * ANSWER_WIDTHS[0] - 2 * CELL_PADDING
VALUE_LEFT = TEXT_LEFT + CONTENT_WIDTH * ANSWER_WIDTHS[0]


def wrap_captions(row: PictureRow) -> list[list[Line]]:
    return [
        wrap_text(picture.caption, CAPTION_STYLE, PICTURE_WIDTH)
        + wrap_text(picture.details, DETAIL_STYLE, PICTURE_WIDTH)
        for picture in row.pictures
    ]


def measure_picture_row(row: PictureRow) -> float:
    heights = [
        picture.height + LINE_GAP + measure_height(caption)
        for picture, caption in zip(row.pictures, wrap_captions(row), strict=True)
    ]
    label_height = measure_height(wrap_text(row.label, LABEL_STYLE, LABEL_WIDTH))
    return max(label_height, *heights) + 2 * CELL_PADDING


def measure_bar(bar: Bar) -> float:
    return measure_height(wrap_text(bar.label, LABEL_STYLE, LABEL_WIDTH)) + LINE_GAP


def measure_unsplit_height(block: Block | None) -> float:
    """Return the height of the part of `block` that stays on the page of its heading."""
    if isinstance(block, PictureRow):
        return measure_picture_row(block)
    if isinstance(block, BarChart):
        return sum(map(measure_bar, block.bars))
    return MIN_FOLLOWING_HEIGHT


class PdfWriter:
    def __init__(self, output: IO[bytes], document: Document) -> None:
        self.branding = document.branding
        self.painter = Painter(output)
        self.flow = PageFlow(self.painter, document)

    def draw_paragraph(self, text: str, style: TextStyle) -> None:
        for line in wrap_text(text, style, CONTENT_WIDTH):
            self.flow.reserve_height(style.line_height)
            self.painter.draw_lines([line], MARGIN, self.flow.top, CONTENT_WIDTH)
            self.flow.top += style.line_height

    def add_bookmark(self, title: str) -> None:
        canvas = self.painter.canvas
        key = f"{canvas.getPageNumber()}-{self.flow.top}"
        canvas.bookmarkHorizontalAbsolute(key, PAGE_HEIGHT - self.flow.top)
        canvas.addOutlineEntry(title, key)

    def draw_heading(self, text: str) -> None:
        self.flow.add_space(20)
        self.flow.reserve_height(HEADING_STYLE.line_height + 1.5 * MIN_FOLLOWING_HEIGHT)
        self.add_bookmark(text)
        self.draw_paragraph(text, HEADING_STYLE)
        self.flow.add_space(6)

    def draw_subheading(self, heading: Subheading, next_block: Block | None) -> None:
        style = TextStyle(10.5, self.branding.accent_color, is_bold=True)
        width = CONTENT_WIDTH - 2 * CELL_PADDING
        lines = wrap_text(heading.text, style, width - SCORE_WIDTH)
        details = wrap_text(heading.details, LABEL_STYLE._replace(is_right_aligned=True), width)
        height = measure_height(lines) + LINE_GAP

        self.flow.add_space(11)
        self.flow.reserve_height(height + measure_unsplit_height(next_block))
        self.painter.draw_lines(lines, TEXT_LEFT, self.flow.top, width - SCORE_WIDTH)
        self.painter.draw_lines(details, TEXT_LEFT, self.flow.top + 1, width)
        self.flow.top += height

    def draw_submission_heading(self, heading: SubmissionHeading) -> None:
        color = self.branding.on_fill_color
        width = CONTENT_WIDTH - 2 * BOX_PADDING
        lines = wrap_text(heading.title, TextStyle(12.5, color, is_bold=True), width - SCORE_WIDTH)
        lines += wrap_text(heading.subtitle, TextStyle(9, color), width - SCORE_WIDTH)
        height = measure_height(lines) + 2 * BOX_PADDING

        self.flow.running_title = heading.running_title
        self.flow.add_space(20)
        self.flow.reserve_height(height + 1.5 * MIN_FOLLOWING_HEIGHT)
        self.add_bookmark(heading.title)
        left, top = MARGIN + BOX_PADDING, self.flow.top
        fill = self.branding.fill_color
        self.painter.fill_box(MARGIN, top, CONTENT_WIDTH, height, fill, BOX_RADIUS)
        self.painter.draw_lines(lines, left, top + BOX_PADDING, width - SCORE_WIDTH)
        if heading.score:
            score_lines = [
                Line(heading.score, TextStyle(12.5, color, is_bold=True, is_right_aligned=True)),
                Line("Score", TextStyle(9, color, is_right_aligned=True)),
            ]
            self.painter.draw_lines(score_lines, left, top + BOX_PADDING, width)
        self.flow.top += height + LINE_GAP

    def draw_figures(self, row: FigureRow) -> None:
        width = (CONTENT_WIDTH + FIGURE_GAP) / len(row.figures) - FIGURE_GAP
        value_style = TextStyle(22, self.branding.accent_color, is_bold=True)
        height = value_style.line_height + LABEL_STYLE.line_height + 2 * BOX_PADDING

        self.flow.add_space(16)
        for index, figure in enumerate(row.figures):
            left, top = MARGIN + index * (width + FIGURE_GAP), self.flow.top
            lines = [Line(figure.label, LABEL_STYLE), Line(figure.value, value_style)]
            self.painter.fill_box(left, top, width, height, self.branding.tint_color, BOX_RADIUS)
            self.painter.draw_lines(lines, left + BOX_PADDING, top + BOX_PADDING, width)
        self.flow.top += height

    def draw_bar(self, bar: Bar) -> None:
        label = wrap_text(bar.label, LABEL_STYLE, LABEL_WIDTH)
        value = Line(bar.value, BODY_STYLE._replace(is_right_aligned=True))
        height = measure_bar(bar)
        self.flow.reserve_height(height)

        top = self.flow.top
        self.painter.draw_lines(label, TEXT_LEFT, top, LABEL_WIDTH)
        self.painter.draw_lines([value], MARGIN, top, CONTENT_WIDTH - CELL_PADDING)
        bar_color = bar.color or self.branding.accent_color
        for fraction, color in [(1.0, self.branding.tint_color), (bar.fraction, bar_color)]:
            width = max(CONTENT_WIDTH * BAR_WIDTHS[1] * fraction, BAR_HEIGHT)
            self.painter.fill_box(
                VALUE_LEFT, top + LINE_GAP, width, BAR_HEIGHT, color, BAR_HEIGHT / 2
            )
        self.flow.top += height

    def draw_pictures(self, row: PictureRow) -> None:
        height = measure_picture_row(row)
        self.flow.reserve_height(height)

        top = self.flow.top + CELL_PADDING
        label = wrap_text(row.label, LABEL_STYLE, LABEL_WIDTH)
        self.painter.draw_lines(label, TEXT_LEFT, top, LABEL_WIDTH)
        for index, caption in enumerate(wrap_captions(row)):
            picture = row.pictures[index]
            left = VALUE_LEFT + index * PICTURE_CELL_WIDTH
            self.painter.draw_image(picture.jpeg, left, top, picture.width, picture.height)
            self.painter.draw_lines(caption, left, top + picture.height + LINE_GAP, PICTURE_WIDTH)
        self.flow.top += height
        if row.is_last:
            draw_rule(self.flow)

    def draw_block(self, block: Block | None, next_block: Block | None) -> None:
        match block:
            case Heading(text):
                self.draw_heading(text)
            case Subheading():
                self.draw_subheading(block, next_block)
            case Note(text):
                self.flow.add_space(10)
                self.draw_paragraph(text, LABEL_STYLE)
            case SubmissionHeading():
                self.draw_submission_heading(block)
            case FigureRow():
                self.draw_figures(block)
            case TextTable():
                TablePainter(self.flow, block).draw_table()
            case BarChart(bars):
                for bar in bars:
                    self.draw_bar(bar)
            case PictureRow():
                self.draw_pictures(block)


def write_pdf(output: IO[bytes], document: Document) -> None:
    writer = PdfWriter(output, document)
    writer.draw_paragraph(document.title, TITLE_STYLE)
    writer.draw_paragraph(document.subtitle, SUBTITLE_STYLE)

    for block, next_block in pairwise(chain(document.blocks, [None])):
        writer.draw_block(block, next_block)
    writer.flow.save_document()
