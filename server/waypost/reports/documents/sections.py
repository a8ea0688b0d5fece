"""Selects the fields that a document shows for each submission, and groups them."""

from collections.abc import Sequence
from typing import NamedTuple

from waypost.forms.fields.registry import FieldDef
from waypost.forms.layout import FormLayout, Values
from waypost.forms.scoring import calculate_score
from waypost.reports.documents.formatting import format_score
from waypost.reports.tables.columns import Column


class DocumentSection(NamedTuple):
    """`scored_fields` is empty under a layout, because part of a section has no score."""

    heading: str
    repeat_id: str | None
    fields: list[FieldDef]
    scored_fields: FormLayout = FormLayout([])

    def describe_score(self, rows: Sequence[Values]) -> str:
        score = calculate_score(
            answer for values in rows for answer in self.scored_fields.iterate_answers(values)
        )
        return "" if score is None else f"Score {format_score(score)}"


def list_form_sections(version: FormLayout) -> list[DocumentSection]:
    return [
        DocumentSection(
            heading=section.header.label if section.header else "",
            repeat_id=section.repeat_id,
            fields=section.fields,
            scored_fields=FormLayout(
                [field for field in section.fields if field.type == "singleChoice"]
            ),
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
