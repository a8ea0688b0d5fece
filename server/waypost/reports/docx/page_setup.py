"""The named styles, header and footer of a DOCX, which users can restyle in their editor."""

from functools import partial
from io import BytesIO
from typing import Any, NamedTuple

from docx.document import Document as WordDocument
from docx.enum.style import WD_STYLE_TYPE
from docx.enum.text import WD_TAB_ALIGNMENT
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.oxml import OxmlElement
from docx.oxml.ns import qn
from docx.shared import Pt, RGBColor
from docx.text.paragraph import Paragraph

from waypost.core.clock import get_now
from waypost.reports.documents.blocks import Document
from waypost.reports.documents.branding import (
    CONTENT_WIDTH,
    LOGO_BOUNDS,
    MARGIN,
    MUTED_COLOR,
    PAGE_HEIGHT,
    PAGE_WIDTH,
    TEXT_COLOR,
    Branding,
    fit_image,
)

# A DOCX is drawn with the reader's fonts, and every word processor has this one or its metrics.
FONT_NAME = "Arial"
BODY_SIZE = 9.5
WORD_2013_COMPATIBILITY_MODE = "15"


class StyleDefinition(NamedTuple):
    size: float
    color: str = TEXT_COLOR
    is_bold: bool = False
    space_before: float = 0
    space_after: float = 0
    keeps_with_next: bool = False


def build_style_definitions(branding: Branding) -> dict[str, StyleDefinition]:
    define_heading = partial(StyleDefinition, is_bold=True, keeps_with_next=True)
    return {
        "Title": StyleDefinition(24, is_bold=True, space_after=4),
        "Subtitle": StyleDefinition(12, MUTED_COLOR, space_after=16),
        "Heading 1": define_heading(14, space_before=20, space_after=8),
        "Heading 2": define_heading(12.5, branding.on_fill_color, space_before=18),
        "Heading 3": define_heading(10.5, branding.accent_color, space_before=12, space_after=4),
        "Header": StyleDefinition(11, is_bold=True, space_before=7),
        "Footer": StyleDefinition(8, MUTED_COLOR),
        "Label": StyleDefinition(BODY_SIZE, MUTED_COLOR),
        "Chart Label": StyleDefinition(BODY_SIZE, MUTED_COLOR, keeps_with_next=True),
        "Figure": StyleDefinition(22, branding.accent_color, is_bold=True, space_before=3),
        "Table Header": define_heading(BODY_SIZE),
        "Record Details": StyleDefinition(
            9, branding.on_fill_color, space_after=3, keeps_with_next=True
        ),
        "Picture Caption": StyleDefinition(8.5),
        "Picture Details": StyleDefinition(7.5, MUTED_COLOR),
    }


def apply_style_definition(style: Any, definition: StyleDefinition) -> None:
    """Word has a separate size and weight for complex scripts, such as Arabic and Thai."""
    style.font.color.rgb = RGBColor.from_string(definition.color[1:])
    style.font.bold = style.font.cs_bold = definition.is_bold
    style.font.size = Pt(definition.size)
    size_element = style.element.rPr.sz
    size_element.addnext(OxmlElement("w:szCs", dict(size_element.attrib)))
    style.paragraph_format.space_before = Pt(definition.space_before)
    style.paragraph_format.space_after = Pt(definition.space_after)
    style.paragraph_format.keep_with_next = definition.keeps_with_next


def define_styles(styles: Any, branding: Branding) -> None:
    normal_style = styles["Normal"]
    normal_style.font.name = FONT_NAME
    apply_style_definition(normal_style, StyleDefinition(BODY_SIZE))
    normal_style.paragraph_format.line_spacing = 1.1

    for name, definition in build_style_definitions(branding).items():
        # The default template's styles have theme fonts and borders, so they are replaced.
        is_builtin = name in styles
        if is_builtin:
            styles[name].delete()
        style = styles.add_style(name, WD_STYLE_TYPE.PARAGRAPH, builtin=is_builtin)
        style.style_id = name.replace(" ", "")
        style.base_style = normal_style
        apply_style_definition(style, definition)


def add_field(paragraph: Paragraph, instruction: str) -> None:
    run_element = paragraph.add_run("1").element
    field = OxmlElement("w:fldSimple", {qn("w:instr"): instruction})
    run_element.addprevious(field)
    field.append(run_element)


def set_up_pages(word_document: WordDocument, document: Document) -> None:
    branding = document.branding
    define_styles(word_document.styles, branding)
    # In older modes Word shifts tables into the margin and shows "Compatibility Mode".
    for setting in word_document.settings.element.xpath("//*[@w:name='compatibilityMode']"):
        setting.set(qn("w:val"), WORD_2013_COMPATIBILITY_MODE)

    section = word_document.sections[0]
    section.page_width, section.page_height = Pt(PAGE_WIDTH), Pt(PAGE_HEIGHT)
    section.left_margin = section.right_margin = Pt(MARGIN)
    section.top_margin, section.bottom_margin = Pt(88), Pt(56)
    section.header_distance = section.footer_distance = Pt(24)

    header = section.header.paragraphs[0]
    if branding.logo_png:
        width, height = fit_image(branding.logo_png, LOGO_BOUNDS)
        logo_run = header.add_run()
        logo_run.add_picture(BytesIO(branding.logo_png), Pt(width), Pt(height))
        # LibreOffice indents a picture that has no distL.
        logo_run.element.xpath(".//wp:inline")[0].set("distL", "0")
        header.add_run("\t")
    header.add_run(branding.organisation_name)

    footer = section.footer.paragraphs[0]
    footer.add_run(f"{document.footer}\tPage ")
    add_field(footer, "PAGE")
    footer.add_run(" of ")
    add_field(footer, "NUMPAGES")

    for paragraph in (header, footer):
        paragraph.paragraph_format.tab_stops.add_tab_stop(Pt(CONTENT_WIDTH), WD_TAB_ALIGNMENT.RIGHT)


def set_properties(word_document: WordDocument, document: Document) -> None:
    properties = word_document.core_properties
    properties.title = document.title
    properties.author = document.branding.organisation_name
    properties.comments = ""
    properties.created = properties.modified = get_now()

    # The default template has a thumbnail of an empty page, which file managers would show.
    relationships = word_document.part.package.rels
    for relationship in list(relationships.values()):
        if relationship.reltype == RELATIONSHIP_TYPE.THUMBNAIL:
            del relationships[relationship.rId]
