"""Draws a table that repeats its header on each page and splits rows taller than a page."""

from itertools import accumulate

from waypost.reports.documents.blocks import Cell, TextTable
from waypost.reports.documents.branding import (
    BORDER_COLOR,
    CELL_PADDING,
    CONTENT_WIDTH,
    MARGIN,
    MUTED_COLOR,
    get_tint,
)
from waypost.reports.pdf.pages import PageFlow
from waypost.reports.pdf.wrapping import Line, TextStyle, wrap_text

BODY_STYLE = TextStyle(9.5)
LABEL_STYLE = BODY_STYLE._replace(color=MUTED_COLOR)
HEADER_STYLE = BODY_STYLE._replace(is_bold=True)
ROW_PADDING = 4
RULE_THICKNESS = 0.5
# A row with more lines may continue on the next page.
MAX_UNSPLIT_LINE_COUNT = 6

WrappedCells = list[list[Line]]


def draw_rule(flow: PageFlow) -> None:
    flow.painter.fill_box(MARGIN, flow.top, CONTENT_WIDTH, RULE_THICKNESS, BORDER_COLOR)


def measure_row(cells: WrappedCells) -> float:
    return max(map(len, cells)) * BODY_STYLE.line_height + 2 * ROW_PADDING


class TablePainter:
    def __init__(self, flow: PageFlow, table: TextTable) -> None:
        self.flow = flow
        self.table = table
        outer_widths = [fraction * CONTENT_WIDTH for fraction in table.widths]
        self.widths = [width - 2 * CELL_PADDING for width in outer_widths]
        self.lefts = list(accumulate(outer_widths[:-1], initial=MARGIN + CELL_PADDING))
        self.header = [
            self.wrap_cell(index, Cell(text), HEADER_STYLE)
            for index, text in enumerate(table.header)
        ]

    def wrap_cell(self, index: int, cell: Cell, style: TextStyle) -> list[Line]:
        if color := cell.highlight_color:
            style = style._replace(color=color, is_bold=True, background_color=get_tint(color))
        if index in self.table.right_aligned_indexes:
            style = style._replace(is_right_aligned=True)
        return wrap_text(cell.text, style, self.widths[index])

    def draw_cells(self, cells: WrappedCells) -> None:
        for lines, left, width in zip(cells, self.lefts, self.widths, strict=True):
            self.flow.painter.draw_lines(lines, left, self.flow.top + ROW_PADDING, width)
        self.flow.top += measure_row(cells)

    def draw_header(self) -> None:
        if not self.header:
            return
        height = measure_row(self.header)
        self.flow.reserve_height(2 * height)
        color = self.flow.document.branding.tint_color
        self.flow.painter.fill_box(MARGIN, self.flow.top, CONTENT_WIDTH, height, color, radius=3)
        self.draw_cells(self.header)

    def draw_row(self, cells: WrappedCells) -> None:
        while any(cells):
            unsplit_height = measure_row([lines[:MAX_UNSPLIT_LINE_COUNT] for lines in cells])
            if unsplit_height > self.flow.remaining_height:
                self.flow.start_next_page()
                self.draw_header()
            text_height = self.flow.remaining_height - 2 * ROW_PADDING
            line_count = max(int(text_height / BODY_STYLE.line_height), MAX_UNSPLIT_LINE_COUNT)
            self.draw_cells([lines[:line_count] for lines in cells])
            cells = [lines[line_count:] for lines in cells]
        draw_rule(self.flow)

    def draw_table(self) -> None:
        first_style = BODY_STYLE if self.header else LABEL_STYLE
        self.draw_header()
        for row in self.table.rows:
            self.draw_row(
                [
                    self.wrap_cell(index, cell, BODY_STYLE if index else first_style)
                    for index, cell in enumerate(row)
                ]
            )
