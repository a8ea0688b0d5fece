"""Turns the answers of one submission into blocks."""

from collections.abc import Iterator, Sequence
from itertools import groupby
from typing import Any, NamedTuple

from waypost.forms.fields.numeric import NumericField
from waypost.forms.fields.registry import FieldDef
from waypost.forms.layout import FormLayout, Values
from waypost.reports.documents.blocks import Block, Note, PictureRow, Subheading, TextTable
from waypost.reports.documents.branding import ANSWER_WIDTHS, PICTURES_PER_ROW
from waypost.reports.documents.pictures import PICTURE_BOUNDS, PictureLoader
from waypost.reports.tables.columns import Column

MAX_REPEAT_TABLE_COLUMNS = 5


class DocumentSection(NamedTuple):
    heading: str
    repeat_id: str | None
    fields: list[FieldDef]


def list_form_sections(version: FormLayout) -> list[DocumentSection]:
    return [
        DocumentSection(
            section.header.label if section.header else "", section.repeat_id, section.fields
        )
        for section in version.sections
    ]


def list_layout_sections(version: FormLayout, columns: Sequence[Column]) -> list[DocumentSection]:
    """Return the fields that `columns` select, in their order and under their labels."""
    labels_by_key = {column.key: column.label for column in columns}
    sections: dict[str | None, DocumentSection] = {None: DocumentSection("", None, [])}
    for field_id, column in {column.field_id: column for column in columns}.items():
        if field := version.fields_by_id.get(field_id or ""):
            new_section = DocumentSection(column.section_label or "", column.section_id, [])
            section = sections.setdefault(column.section_id, new_section)
            label = labels_by_key.get(field.id, field.label)
            section.fields.append(field.model_copy(update={"label": label}))
    return list(sections.values())


def format_answer(field: FieldDef, values: Values) -> str:
    if field.id not in values:
        return ""
    text = field.format_value(values[field.id])
    is_mocked = field.type == "location" and values[field.id].get("isMocked")
    return f"{text} · Simulated location" if is_mocked else text


def iterate_picture_blocks(
    field: FieldDef, items: list[dict[str, Any]], loader: PictureLoader
) -> Iterator[Block]:
    pictures = [picture for item in items if (picture := loader.load_picture(field.type, item))]
    for index in range(0, len(pictures), PICTURES_PER_ROW):
        yield PictureRow("" if index else field.label, pictures[index : index + PICTURES_PER_ROW])
    if missing_count := len(items) - len(pictures):
        yield Note(f"{field.label}: {missing_count} of {len(items)} could not be shown.")


def iterate_field_blocks(
    fields: Sequence[FieldDef], values: Values, loader: PictureLoader
) -> Iterator[Block]:
    answered_fields = [field for field in fields if field.id in values]
    for has_pictures, group in groupby(answered_fields, lambda field: field.type in PICTURE_BOUNDS):
        if has_pictures:
            for field in group:
                yield from iterate_picture_blocks(field, values[field.id], loader)
        else:
            rows = [(field.label, format_answer(field, values)) for field in group]
            yield TextTable(ANSWER_WIDTHS, rows)


def build_repeat_table(fields: Sequence[FieldDef], rows: Sequence[Values]) -> TextTable:
    numeric_indexes = [
        index for index, field in enumerate(fields) if isinstance(field, NumericField)
    ]
    weights = [1 if index in numeric_indexes else 2 for index in range(len(fields))]
    return TextTable(
        widths=[weight / sum(weights) for weight in weights],
        header=[field.label for field in fields],
        rows=[[format_answer(field, values) for field in fields] for values in rows],
        right_aligned_indexes=numeric_indexes,
    )


def iterate_repeat_blocks(
    section: DocumentSection, rows: Sequence[Values], loader: PictureLoader
) -> Iterator[Block]:
    fields = [field for field in section.fields if any(field.id in values for values in rows)]
    if not fields:
        return

    has_pictures = any(field.type in PICTURE_BOUNDS for field in fields)
    if len(fields) <= MAX_REPEAT_TABLE_COLUMNS and not has_pictures:
        yield Subheading(section.heading)
        yield build_repeat_table(fields, rows)
        return

    for number, values in enumerate(rows, start=1):
        yield Subheading(f"{section.heading}, {number} of {len(rows)}")
        yield from iterate_field_blocks(fields, values, loader)


def iterate_answer_blocks(
    sections: Sequence[DocumentSection], values: Values, loader: PictureLoader
) -> Iterator[Block]:
    for section in sections:
        if section.repeat_id:
            rows = [row["values"] for row in values.get(section.repeat_id, [])]
            yield from iterate_repeat_blocks(section, rows, loader)
        elif any(field.id in values for field in section.fields):
            if section.heading:
                yield Subheading(section.heading)
            yield from iterate_field_blocks(section.fields, values, loader)
