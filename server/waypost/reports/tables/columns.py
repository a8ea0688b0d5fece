"""The columns of a template across all its versions. CSV, XLSX and layouts share them."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from typing import Any

from waypost.forms.fields.numeric import NumericField
from waypost.forms.layout import FormLayout
from waypost.reports.source import PublishedTemplate
from waypost.reports.tables.cells import MAIN_PART, UNIT_PART, CellType, build_converters


@dataclass(frozen=True)
class Column:
    """`key` is a field id, `fieldId.part`, or `$name` for an attribute of the submission."""

    key: str
    label: str
    cell_type: CellType
    field_id: str | None = None
    part: str = MAIN_PART
    section_id: str | None = None
    section_label: str | None = None
    is_removed: bool = False
    is_personal: bool = False


CREATED_AT = Column("$createdAt", "Filled in", "dateTime")
AUTHOR = Column("$author", "Filled in by", "text")
TITLE = Column("$title", "Record", "text")
SCORE = Column("$score", "Score (%)", "number")
UPDATED_AT = Column("$updatedAt", "Last changed", "dateTime")
VERSION = Column("$version", "Form version", "number")
SUBMISSION_ID = Column("$id", "Record ID", "text")
ROW_NUMBER = Column("$rowNumber", "Row", "number")


def iterate_field_columns(
    field_id: str, versions: Sequence[FormLayout], *, is_removed: bool
) -> Iterator[Column]:
    """`versions` are those that have the field, newest first."""
    fields = [version.fields_by_id[field_id] for version in versions]
    if fields[0].type == "section" and not any(
        field.type == "section" and field.is_repeating for field in fields
    ):
        return

    units = {field.unit for field in fields if isinstance(field, NumericField)}
    has_unit_column = len(units) > 1
    main_suffix = "rows" if fields[0].type == "section" else ""
    if len(units) == 1:
        main_suffix = units.pop()
    section_id = versions[0].get_repeat_id(field_id)

    for part, converter in build_converters(fields[0]).items():
        if part == UNIT_PART and not has_unit_column:
            continue
        suffix = part or main_suffix
        yield Column(
            key=f"{field_id}.{part}" if part else field_id,
            label=f"{fields[0].label} ({suffix})" if suffix else fields[0].label,
            cell_type=converter.cell_type,
            field_id=field_id,
            part=part,
            section_id=section_id,
            section_label=section_id and versions[0].fields_by_id[section_id].label,
            is_removed=is_removed,
            is_personal=any(field.is_personal for field in fields),
        )


def has_scores(template: PublishedTemplate) -> bool:
    return any(
        field.type == "singleChoice" and field.has_scores
        for version in template.versions.values()
        for field in version.fields
    )


def number_duplicate_labels(columns: Sequence[Column]) -> list[Column]:
    """Readers that address columns by header would otherwise lose one of two equal headers."""
    columns_by_header: dict[tuple[str | None, str], Column] = {}
    for column in columns:
        label, number = column.label, 1
        while (column.section_id, label.casefold()) in columns_by_header:
            number += 1
            label = f"{column.label} ({number})"
        columns_by_header[column.section_id, label.casefold()] = replace(column, label=label)
    return list(columns_by_header.values())


def list_columns(template: PublishedTemplate) -> list[Column]:
    """The latest version's fields come first, then those that only earlier versions have."""
    versions_by_field_id: dict[str, list[FormLayout]] = {}
    for version in template.versions.values():
        for field in version.fields:
            versions_by_field_id.setdefault(field.id, []).append(version)

    latest_version = template.versions[max(template.versions)]
    columns = [CREATED_AT, AUTHOR, TITLE, *([SCORE] if has_scores(template) else [])]
    for field_id, versions in versions_by_field_id.items():
        is_removed = versions[0] is not latest_version
        columns.extend(iterate_field_columns(field_id, versions, is_removed=is_removed))
    return number_duplicate_labels([*columns, UPDATED_AT, VERSION, SUBMISSION_ID])


def select_columns(
    template: PublishedTemplate, layout_columns: Sequence[Mapping[str, Any]]
) -> list[Column]:
    """Apply a layout's selection, order and labels. Empty `layout_columns` selects all."""
    columns = {column.key: column for column in list_columns(template)}
    if not layout_columns:
        return list(columns.values())
    return [
        replace(columns[item["key"]], label=item["label"] or columns[item["key"]].label)
        for item in layout_columns
    ]
