"""Turns the answers of one submission into blocks."""

from collections.abc import Iterator, Sequence
from itertools import groupby
from typing import Any
from zoneinfo import ZoneInfo

from waypost.forms.fields.numeric import NumericField
from waypost.forms.fields.registry import FieldDef
from waypost.forms.layout import Values
from waypost.reports.documents.blocks import Block, Cell, Note, PictureRow, Subheading, TextTable
from waypost.reports.documents.branding import (
    ANSWER_WIDTHS,
    CHECKLIST_WIDTHS,
    ERROR_COLOR,
    PICTURES_PER_ROW,
    SUCCESS_COLOR,
    WARNING_COLOR,
)
from waypost.reports.documents.formatting import format_answer
from waypost.reports.documents.pictures import PICTURE_BOUNDS, PictureLoader
from waypost.reports.documents.sections import DocumentSection

MAX_REPEAT_TABLE_COLUMNS = 5
# About one line of the narrow column.
MAX_SHORT_TEXT_LENGTH = 28


def get_score_color(field: FieldDef, value: Any) -> str | None:
    """Return None for an answer that does not count towards the score."""
    if field.type != "singleChoice" or field.is_personal:
        return None
    score = field.options_by_id[value].score
    if score is None:
        return None

    scores = {option.score for option in field.options if option.score is not None}
    if len(scores) == 1:
        return None
    return {max(scores): SUCCESS_COLOR, min(scores): ERROR_COLOR}.get(score, WARNING_COLOR)


def build_cell(field: FieldDef, values: Values, time_zone: ZoneInfo) -> Cell:
    if field.id not in values:
        return Cell("")
    value = values[field.id]
    # A layout can select the number of rows of a repeating section.
    if field.type == "section":
        return Cell(str(len(value)))
    return Cell(format_answer(field, value, time_zone), get_score_color(field, value))


def iterate_picture_blocks(
    field: FieldDef, items: list[dict[str, Any]], loader: PictureLoader
) -> Iterator[Block]:
    pictures = [picture for item in items if (picture := loader.load_picture(field.type, item))]
    for index in range(0, len(pictures), PICTURES_PER_ROW):
        end_index = index + PICTURES_PER_ROW
        yield PictureRow(
            label="" if index else field.label,
            pictures=pictures[index:end_index],
            is_last=end_index >= len(pictures),
        )
    if missing_count := len(items) - len(pictures):
        yield Note(f"{field.label}: {missing_count} of {len(items)} could not be shown.")


def build_answer_table(
    fields: Sequence[FieldDef], values: Values, time_zone: ZoneInfo
) -> TextTable:
    """A checklist has long questions and short answers, so its labels get the wide column."""
    rows = [(Cell(field.label), build_cell(field, values, time_zone)) for field in fields]
    long_label_count = sum(len(field.label) > MAX_SHORT_TEXT_LENGTH for field in fields)
    has_long_answer = any(len(answer.text) > MAX_SHORT_TEXT_LENGTH for _, answer in rows)
    is_checklist = long_label_count > 1 and not has_long_answer
    return TextTable(CHECKLIST_WIDTHS if is_checklist else ANSWER_WIDTHS, rows)


def iterate_field_blocks(
    fields: Sequence[FieldDef], values: Values, loader: PictureLoader
) -> Iterator[Block]:
    answered_fields = [field for field in fields if field.id in values]
    for has_pictures, group in groupby(answered_fields, lambda field: field.type in PICTURE_BOUNDS):
        if has_pictures:
            for field in group:
                yield from iterate_picture_blocks(field, values[field.id], loader)
        else:
            yield build_answer_table(list(group), values, loader.time_zone)


def build_repeat_table(
    fields: Sequence[FieldDef], rows: Sequence[Values], time_zone: ZoneInfo
) -> TextTable:
    numeric_indexes = [
        index for index, field in enumerate(fields) if isinstance(field, NumericField)
    ]
    weights = [2 if index in numeric_indexes else 3 for index in range(len(fields))]
    return TextTable(
        widths=[weight / sum(weights) for weight in weights],
        header=[field.label for field in fields],
        rows=[[build_cell(field, values, time_zone) for field in fields] for values in rows],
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
        yield Subheading(section.heading, section.describe_score(rows))
        yield build_repeat_table(fields, rows, loader.time_zone)
        return

    for number, values in enumerate(rows, start=1):
        score = section.describe_score([values])
        yield Subheading(f"{section.heading}, {number} of {len(rows)}", score)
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
                yield Subheading(section.heading, section.describe_score([values]))
            yield from iterate_field_blocks(section.fields, values, loader)
