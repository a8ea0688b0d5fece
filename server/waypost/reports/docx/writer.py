"""Renders a document as DOCX.

The body comes from an XML template, because python-docx scans the whole document for each table
and picture that it adds, which takes quadratic time.
"""

from itertools import count
from pathlib import Path
from typing import IO

import docx
from docx.opc.constants import CONTENT_TYPE, RELATIONSHIP_TYPE
from docx.opc.packuri import PackURI
from docx.opc.part import Part
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls
from docx.shared import Pt
from jinja2 import Environment, StrictUndefined

from waypost.core.clock import get_now
from waypost.reports.documents import branding
from waypost.reports.documents.blocks import Document, Picture
from waypost.reports.documents.direction import is_right_to_left, split_by_direction
from waypost.reports.docx.page_setup import set_up_pages

TEMPLATE_PATH = Path(__file__).parent / "blocks.xml.jinja"
NAMESPACES = nsdecls("w", "wp", "a", "pic", "r")
# Above the relationship and drawing ids that python-docx assigns.
FIRST_PICTURE_NUMBER = 1000
TWIPS_PER_POINT = 20

environment = Environment(
    autoescape=True, trim_blocks=True, lstrip_blocks=True, undefined=StrictUndefined
)
environment.filters.update(
    twips=lambda points: round(points * TWIPS_PER_POINT),
    emus=lambda points: int(Pt(points)),
    base_level=lambda text: int(is_right_to_left(text)),
)
environment.globals.update(
    ANSWER_WIDTHS=branding.ANSWER_WIDTHS,
    BAR_WIDTHS=branding.BAR_WIDTHS,
    BORDER_COLOR=branding.BORDER_COLOR,
    CELL_PADDING=branding.CELL_PADDING,
    CONTENT_WIDTH=branding.CONTENT_WIDTH,
    split_by_direction=split_by_direction,
)


def write_docx(output: IO[bytes], document: Document) -> None:
    word_document = docx.Document()
    set_up_pages(word_document, document)
    word_document.add_paragraph(document.title, "Title")
    word_document.add_paragraph(document.subtitle, "Subtitle")
    picture_numbers = count(FIRST_PICTURE_NUMBER)

    def add_picture(picture: Picture) -> int:
        number = next(picture_numbers)
        part = Part(PackURI(f"/word/media/picture{number}.jpg"), CONTENT_TYPE.JPEG, picture.jpeg)
        word_document.part.load_rel(RELATIONSHIP_TYPE.IMAGE, part, f"rId{number}")
        return number

    template = environment.from_string(TEMPLATE_PATH.read_text())
    macros = template.make_module({"branding": document.branding, "add_picture": add_picture})
    section_properties = word_document.element.body.sectPr
    for block in document.blocks:
        xml = getattr(macros, type(block).__name__)(block)
        for element in list(parse_xml(f"<w:body {NAMESPACES}>{xml}</w:body>")):
            section_properties.addprevious(element)

    properties = word_document.core_properties
    properties.title = document.title
    properties.author = document.branding.organisation_name
    properties.comments = ""
    properties.created = properties.modified = get_now()
    word_document.save(output)
