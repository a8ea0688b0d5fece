"""Page breaks, and the header and footer of each page."""

from waypost.reports.documents.blocks import Document
from waypost.reports.documents.branding import (
    BAND_WIDTHS,
    CONTENT_WIDTH,
    LOGO_BOUNDS,
    MARGIN,
    MUTED_COLOR,
    PAGE_HEIGHT,
    PAGE_WIDTH,
    fit_image,
)
from waypost.reports.pdf.painter import Painter
from waypost.reports.pdf.wrapping import Line, TextStyle, measure_height, truncate_text

HEADER_TOP = 28
CONTENT_TOP = 78
CONTENT_BOTTOM = PAGE_HEIGHT - 56
FOOTER_TOP = PAGE_HEIGHT - 40
BAND_HEIGHT = 8
RUNNING_TITLE_WIDTH = 190
HEADER_GAP = 10
MASTER_FORM_NAME = "master"

ORGANISATION_STYLE = TextStyle(11, is_bold=True)
FOOTER_STYLE = TextStyle(8, MUTED_COLOR)
RIGHT_STYLE = FOOTER_STYLE._replace(is_right_aligned=True)


class PageFlow:
    """`top` is where the next block starts. `running_title` heads the pages after this one."""

    def __init__(self, painter: Painter, document: Document) -> None:
        self.painter = painter
        self.canvas = painter.canvas
        self.document = document
        self.top: float = CONTENT_TOP
        self.running_title = document.title

    @property
    def remaining_height(self) -> float:
        return CONTENT_BOTTOM - self.top

    def add_space(self, height: float) -> None:
        if self.top > CONTENT_TOP:
            self.top += height

    def reserve_height(self, height: float) -> None:
        if height > self.remaining_height and self.top > CONTENT_TOP:
            self.start_next_page()

    def start_next_page(self) -> None:
        self.finish_page()
        self.top = CONTENT_TOP
        title = truncate_text(self.running_title, RIGHT_STYLE, RUNNING_TITLE_WIDTH)
        self.painter.draw_lines(title, MARGIN, HEADER_TOP + 9, CONTENT_WIDTH)

    def finish_page(self) -> None:
        self.canvas.doForm(MASTER_FORM_NAME)
        self.canvas.doForm(f"page-number-{self.canvas.getPageNumber()}")
        self.canvas.showPage()

    def define_master(self) -> None:
        painter, branding = self.painter, self.document.branding
        self.canvas.beginForm(MASTER_FORM_NAME)
        primary_width, secondary_width = (PAGE_WIDTH * fraction for fraction in BAND_WIDTHS)
        painter.fill_box(0, 0, PAGE_WIDTH, BAND_HEIGHT, branding.fill_color)
        painter.fill_box(primary_width, 0, secondary_width, BAND_HEIGHT, branding.secondary_color)

        name_offset = 0.0
        if branding.logo_png:
            width, height = fit_image(branding.logo_png, LOGO_BOUNDS)
            logo_top = HEADER_TOP + (LOGO_BOUNDS[1] - height) / 2
            painter.draw_image(branding.logo_png, MARGIN, logo_top, width, height)
            name_offset = width + HEADER_GAP

        name_width = CONTENT_WIDTH - name_offset - HEADER_GAP - RUNNING_TITLE_WIDTH
        name = truncate_text(
            branding.organisation_name, ORGANISATION_STYLE, name_width, max_line_count=2
        )
        name_top = HEADER_TOP + (LOGO_BOUNDS[1] - measure_height(name)) / 2
        painter.draw_lines(name, MARGIN + name_offset, name_top, name_width)
        footer = Line(self.document.footer, FOOTER_STYLE)
        painter.draw_lines([footer], MARGIN, FOOTER_TOP, CONTENT_WIDTH)
        self.canvas.endForm()

    def save_document(self) -> None:
        """Pages refer to their numbers as forms, which are defined once the total is known."""
        page_count = self.canvas.getPageNumber()
        self.finish_page()
        self.define_master()
        for number in range(1, page_count + 1):
            self.canvas.beginForm(f"page-number-{number}")
            line = Line(f"Page {number} of {page_count}", RIGHT_STYLE)
            self.painter.draw_lines([line], MARGIN, FOOTER_TOP, CONTENT_WIDTH)
            self.canvas.endForm()

        self.canvas.setTitle(self.document.title)
        self.canvas.setSubject(self.document.subtitle)
        self.canvas.setAuthor(self.document.branding.organisation_name)
        self.canvas.setCreator("Waypost")
        self.canvas.save()
