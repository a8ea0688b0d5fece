"""Renders a document as DOCX.

python-docx builds the styles, header and footer. The body comes from an XML template and is
streamed into the archive, because python-docx holds the whole tree in memory, and scans it for
each table and picture that it adds.
"""

import re
import shutil
from collections.abc import Callable
from html import escape
from io import BytesIO
from itertools import count
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO, Any
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

import docx
from docx.document import Document as WordDocument
from docx.opc.constants import CONTENT_TYPE, RELATIONSHIP_TYPE
from docx.opc.packuri import PackURI
from docx.opc.part import Part
from docx.oxml import parse_xml
from docx.oxml.ns import nsdecls
from docx.shared import Pt
from jinja2 import Environment, StrictUndefined

from waypost.reports.documents import branding
from waypost.reports.documents.blocks import Document, Picture
from waypost.reports.documents.direction import is_right_to_left, split_by_direction
from waypost.reports.docx.page_setup import set_properties, set_up_pages

TEMPLATE_PATH = Path(__file__).parent / "blocks.xml.jinja"
BODY_MEMBER_NAME = "word/document.xml"
# Above the relationship and drawing ids that python-docx assigns.
FIRST_PICTURE_NUMBER = 1000
TWIPS_PER_POINT = 20
RIGHT_TO_LEFT_PROPERTIES = "<w:rPr><w:rtl/></w:rPr>"


def render_line(line: str, base_level: int) -> str:
    return "".join(
        f"<w:r>{RIGHT_TO_LEFT_PROPERTIES if run.is_right_to_left else ''}"
        f'<w:t xml:space="preserve">{escape(run.text)}</w:t></w:r>'
        for run in split_by_direction(line, base_level=base_level)
    )


def render_runs(text: str, base_level: int = 0) -> str:
    lines = [render_line(line, base_level) for line in text.expandtabs(4).splitlines()]
    return "<w:r><w:br/></w:r>".join(lines)


environment = Environment(autoescape=True, undefined=StrictUndefined)
environment.filters.update(
    twips=lambda points: round(points * TWIPS_PER_POINT),
    emus=lambda points: int(Pt(points)),
    base_level=lambda text: int(is_right_to_left(text)),
    runs=render_runs,
    tint=branding.get_tint,
)
environment.globals.update(
    ANSWER_WIDTHS=branding.ANSWER_WIDTHS,
    BAND_WIDTHS=branding.BAND_WIDTHS,
    BAR_WIDTHS=branding.BAR_WIDTHS,
    BORDER_COLOR=branding.BORDER_COLOR,
    CELL_PADDING=branding.CELL_PADDING,
    CONTENT_WIDTH=branding.CONTENT_WIDTH,
    MUTED_COLOR=branding.MUTED_COLOR,
    DRAWING_NAMESPACES=nsdecls("wp", "a", "pic", "r"),
)


def load_macros(document: Document, add_picture: Callable[[Picture], int]) -> Any:
    # The template's indentation would otherwise be repeated for each cell.
    source = re.sub(r"(?<=[>}])\n\s*", "", TEMPLATE_PATH.read_text())
    variables = {"branding": document.branding, "add_picture": add_picture}
    return environment.from_string(source).make_module(variables)


def write_package(archive: ZipFile, word_document: WordDocument, body: IO[bytes]) -> None:
    """Copy the parts that `archive` lacks, and insert `body` before the section properties."""
    package_file = BytesIO()
    word_document.save(package_file)
    with ZipFile(package_file) as package:
        for name in sorted({*package.namelist()} - {*archive.namelist(), BODY_MEMBER_NAME}):
            archive.writestr(name, package.read(name))
        prefix, separator, suffix = package.read(BODY_MEMBER_NAME).rpartition(b"<w:sectPr")

    with archive.open(BODY_MEMBER_NAME, "w") as member:
        member.write(prefix)
        body.seek(0)
        shutil.copyfileobj(body, member)
        member.write(separator + suffix)


def write_docx(output: IO[bytes], document: Document) -> None:
    word_document = docx.Document()
    set_up_pages(word_document, document)
    set_properties(word_document, document)
    picture_numbers = count(FIRST_PICTURE_NUMBER)

    with ZipFile(output, "w", ZIP_DEFLATED) as archive, TemporaryFile() as body:

        def add_picture(picture: Picture) -> int:
            number = next(picture_numbers)
            part = Part(PackURI(f"/word/media/picture{number}.jpg"), CONTENT_TYPE.JPEG)
            word_document.part.load_rel(RELATIONSHIP_TYPE.IMAGE, part, f"rId{number}")
            archive.writestr(part.partname.membername, picture.jpeg, ZIP_STORED)
            return number

        macros = load_macros(document, add_picture)
        [band] = parse_xml(f"<w:hdr {nsdecls('w')}>{macros.band()}</w:hdr>")
        word_document.sections[0].header.part.element.insert(0, band)
        body.write(macros.paragraph(document.title, "Title").encode())
        body.write(macros.paragraph(document.subtitle, "Subtitle").encode())
        for block in document.blocks:
            body.write(getattr(macros, type(block).__name__)(block).encode())
        write_package(archive, word_document, body)
