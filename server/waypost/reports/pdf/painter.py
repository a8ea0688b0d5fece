"""Draws on a PDF canvas. `top` is measured in points from the top of the page."""

from codecs import BOM_UTF16_BE
from functools import lru_cache
from io import BytesIO
from pathlib import Path
from typing import IO, Final

import uharfbuzz
from PIL import Image
from reportlab import rl_config
from reportlab.lib.colors import Color, HexColor
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

from waypost.reports.documents.branding import PAGE_HEIGHT, PAGE_WIDTH
from waypost.reports.pdf.font_catalog import load_bundled_font, load_font
from waypost.reports.pdf.shaping import Glyph, shape_text
from waypost.reports.pdf.wrapping import Line, measure_text

# ASCII85 makes every stream a quarter larger, and ReportLab encodes it in pure Python.
rl_config.useA85 = 0

BASELINE_OFFSET_EM = 1.06
HIGHLIGHT_PADDING = 4
GLYPH_BOUND_EM = 12
INVISIBLE_RENDER_MODE: Final = 3
FILL_NON_ZERO: Final = 1

OUTLINE_FUNCTIONS = uharfbuzz.DrawFuncs()
OUTLINE_FUNCTIONS.set_move_to_func(lambda x, y, path: path.moveTo(x, y))
OUTLINE_FUNCTIONS.set_line_to_func(lambda x, y, path: path.lineTo(x, y))
OUTLINE_FUNCTIONS.set_cubic_to_func(lambda *arguments: arguments[-1].curveTo(*arguments[:-1]))
OUTLINE_FUNCTIONS.set_close_path_func(lambda path: path.close())


@lru_cache
def parse_color(color: str) -> Color:
    return HexColor(color)


class Painter:
    def __init__(self, output: IO[bytes]) -> None:
        self.canvas = Canvas(
            output,
            pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
            initialFontName=load_bundled_font(False).name,
        )
        self.glyph_form_names: dict[tuple[Path, int], str] = {}

    def fill_box(
        self, x: float, top: float, width: float, height: float, color: str, radius: float = 0
    ) -> None:
        self.canvas.setFillColor(parse_color(color))
        y = PAGE_HEIGHT - top - height
        if radius:
            self.canvas.roundRect(x, y, width, height, radius, stroke=0, fill=1)
        else:
            self.canvas.rect(x, y, width, height, stroke=0, fill=1)

    def draw_image(self, content: bytes, x: float, top: float, width: float, height: float) -> None:
        image = ImageReader(BytesIO(content))
        self.canvas.drawImage(image, x, PAGE_HEIGHT - top - height, width, height)

    def draw_highlight(self, line: Line, x: float, top: float, color: str) -> None:
        width = measure_text(line.text, line.style) + 2 * HIGHLIGHT_PADDING
        height = line.style.line_height
        self.fill_box(x - HIGHLIGHT_PADDING, top, width, height, color, HIGHLIGHT_PADDING)

    def draw_lines(self, lines: list[Line], x: float, top: float, width: float) -> None:
        for line in lines:
            style = line.style
            left = x + width - measure_text(line.text, style) if style.is_right_aligned else x
            baseline = PAGE_HEIGHT - top - style.size * BASELINE_OFFSET_EM
            font = load_bundled_font(style.is_bold)

            if style.background_color:
                self.draw_highlight(line, left, top, style.background_color)
            self.canvas.setFillColor(parse_color(style.color))
            if font.is_plain_text(line.text):
                text_object = self.canvas.beginText(left, baseline)
                text_object.setFont(font.name, style.size)
                text_object.textLine(line.text)
                self.canvas.drawText(text_object)
            else:
                self.draw_shaped_line(line, left, baseline)
            top += style.line_height

    def draw_shaped_line(self, line: Line, x: float, baseline: float) -> None:
        """Draws outlines, because ReportLab embeds neither CFF fonts nor colour emoji."""
        shaped = shape_text(line.text, is_bold=line.style.is_bold, base_level=line.base_level)
        self.canvas.saveState()
        self.canvas.transform(line.style.size, 0, 0, line.style.size, x, baseline)
        self.draw_searchable_text(line.text, shaped.width)
        # Each translation is relative to the previous glyph, which avoids a saveState per glyph.
        pen_x = pen_y = 0.0
        for glyph in shaped.glyphs:
            form_name = self.define_glyph(glyph)
            self.canvas.addLiteral(
                f"1 0 0 1 {pen_x + glyph.x_offset:.4f} {pen_y + glyph.y_offset:.4f} cm"
            )
            self.canvas.doForm(form_name)
            pen_x, pen_y = glyph.advance - glyph.x_offset, -glyph.y_offset
        self.canvas.restoreState()

    def draw_searchable_text(self, text: str, width: float) -> None:
        """Cover the outlines with invisible text, whose ActualText readers search and copy."""
        font = load_bundled_font(False)
        substitute = "".join(item if item in font.plain_widths else "?" for item in text)
        substitute_width = self.canvas.stringWidth(substitute, font.name, 1)
        text_object = self.canvas.beginText(0, 0)
        text_object.setFont(font.name, 1)
        text_object.setTextRenderMode(INVISIBLE_RENDER_MODE)
        text_object.setHorizScale(100 * width / substitute_width)
        text_object.textLine(substitute)

        encoded_text = (BOM_UTF16_BE + text.encode("utf-16-be")).hex()
        self.canvas.addLiteral(f"/Span <</ActualText <{encoded_text}>>> BDC")
        self.canvas.drawText(text_object)
        self.canvas.addLiteral("EMC")

    def define_glyph(self, glyph: Glyph) -> str:
        """Store the glyph once per document, at a size of 1, and return its form's name."""
        key = (glyph.font_path, glyph.glyph_id)
        if key in self.glyph_form_names:
            return self.glyph_form_names[key]
        form_name = self.glyph_form_names[key] = f"g{len(self.glyph_form_names)}"

        font = load_font(glyph.font_path)
        extents = font.get_glyph_extents(glyph.glyph_id)
        bound = GLYPH_BOUND_EM
        self.canvas.beginForm(form_name, -bound, -bound, bound, bound)
        self.canvas.scale(1 / font.face.upem, 1 / font.face.upem)
        if png := font.get_glyph_color_png(glyph.glyph_id).data:
            box = (
                extents.x_bearing,
                extents.y_bearing + extents.height,
                extents.width,
                -extents.height,
            )
            image = Image.open(BytesIO(png)).convert("RGBA")
            self.canvas.drawImage(ImageReader(image), *box, mask="auto")
        elif extents and extents.width:
            path = self.canvas.beginPath()
            font.draw_glyph(glyph.glyph_id, OUTLINE_FUNCTIONS, path)
            self.canvas.drawPath(path, stroke=0, fill=1, fillMode=FILL_NON_ZERO)
        self.canvas.endForm()
        return form_name
