"""Splits columns into a table of submissions and a table per repeating section."""

from collections.abc import Callable, Iterable, Sequence
from itertools import groupby
from operator import attrgetter
from typing import Any, NamedTuple

from waypost.forms.layout import FormLayout, Values
from waypost.reports.source import PublishedTemplate, ReportSubmission
from waypost.reports.tables.cells import build_converters
from waypost.reports.tables.columns import (
    AUTHOR,
    CREATED_AT,
    ROW_NUMBER,
    SCORE,
    SUBMISSION_ID,
    TITLE,
    UPDATED_AT,
    VERSION,
    Column,
)


class CellReader(NamedTuple):
    key: str
    convert_value: Callable[[Any], Any] | None = None

    def read_cells(self, rows: Sequence[Values]) -> list[Any]:
        key, convert_value = self
        if convert_value is None:
            return [row.get(key) for row in rows]
        return [convert_value(row[key]) if key in row else None for row in rows]


def get_attribute_values(submission: ReportSubmission) -> Values:
    return {
        CREATED_AT.key: submission.created_at,
        AUTHOR.key: submission.author_name,
        TITLE.key: submission.title,
        SCORE.key: submission.score,
        UPDATED_AT.key: submission.updated_at,
        VERSION.key: submission.template_version,
        SUBMISSION_ID.key: str(submission.id),
    }


def build_cell_reader(column: Column, version: FormLayout) -> CellReader:
    """Read the column as `version` defines its field."""
    field = version.fields_by_id.get(column.field_id or "")
    if field is None:
        return CellReader(column.key)
    return CellReader(field.id, build_converters(field)[column.part].convert_value)


class Table:
    """`section_id` is None for the table that has a row per submission."""

    def __init__(
        self, template: PublishedTemplate, name: str, section_id: str | None, columns: list[Column]
    ) -> None:
        self.name = name
        self.section_id = section_id
        self.columns = columns
        self.readers_by_version = {
            number: [build_cell_reader(column, version) for column in columns]
            for number, version in template.versions.items()
        }

    def list_row_values(self, submission: ReportSubmission) -> list[Values]:
        attributes = get_attribute_values(submission)
        if self.section_id is None:
            return [submission.values | attributes]
        return [
            row["values"] | attributes | {ROW_NUMBER.key: number}
            for number, row in enumerate(submission.values.get(self.section_id, []), start=1)
        ]

    def read_cells(self, submissions: Iterable[ReportSubmission]) -> list[list[Any]]:
        """Return the cells of each column. An unanswered cell is None."""
        cell_columns: list[list[Any]] = [[] for _ in self.columns]
        for version, group in groupby(submissions, attrgetter("template_version")):
            rows = [values for submission in group for values in self.list_row_values(submission)]
            for cells, reader in zip(cell_columns, self.readers_by_version[version], strict=True):
                cells.extend(reader.read_cells(rows))
        return cell_columns


def build_tables(template: PublishedTemplate, columns: Sequence[Column]) -> list[Table]:
    """The table of submissions comes first. A table with none of `columns` is omitted."""
    columns_by_section_id: dict[str | None, list[Column]] = {}
    for column in columns:
        columns_by_section_id.setdefault(column.section_id, []).append(column)

    tables = []
    if main_columns := columns_by_section_id.pop(None, None):
        tables.append(Table(template, template.name, None, main_columns))
    for section_id, own_columns in columns_by_section_id.items():
        linked_columns = [CREATED_AT, TITLE, ROW_NUMBER, *own_columns, SUBMISSION_ID]
        tables.append(
            Table(template, own_columns[0].section_label or "", section_id, linked_columns)
        )
    return tables
