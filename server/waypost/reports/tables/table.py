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

ATTRIBUTE_GETTERS: dict[str, Callable[[ReportSubmission], Any]] = {
    CREATED_AT.key: attrgetter("created_at"),
    AUTHOR.key: attrgetter("author_name"),
    TITLE.key: attrgetter("title"),
    SCORE.key: attrgetter("score"),
    UPDATED_AT.key: attrgetter("updated_at"),
    VERSION.key: attrgetter("template_version"),
    SUBMISSION_ID.key: lambda submission: str(submission.id),
}


class CellReader(NamedTuple):
    key: str
    convert_value: Callable[[Any], Any] | None = None

    def read_cells(self, submissions: list[ReportSubmission], rows: list[Values]) -> Iterable[Any]:
        """`submissions` has the submission of each of `rows`."""
        key, convert_value = self
        if key in ATTRIBUTE_GETTERS:
            return map(ATTRIBUTE_GETTERS[key], submissions)
        if convert_value is None:
            return [row.get(key) for row in rows]
        return [convert_value(row[key]) if key in row else None for row in rows]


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

    def split_into_rows(
        self, submissions: list[ReportSubmission]
    ) -> tuple[list[ReportSubmission], list[Values]]:
        """Return each row's submission and each row's values."""
        if self.section_id is None:
            return submissions, [submission.values for submission in submissions]

        row_submissions, rows = [], []
        for submission in submissions:
            for number, row in enumerate(submission.values.get(self.section_id, []), start=1):
                row_submissions.append(submission)
                rows.append(row["values"] | {ROW_NUMBER.key: number})
        return row_submissions, rows

    def read_cells(self, submissions: Iterable[ReportSubmission]) -> list[list[Any]]:
        """Return the cells of each column. An unanswered cell is None."""
        cell_columns: list[list[Any]] = [[] for _ in self.columns]
        for version, group in groupby(submissions, attrgetter("template_version")):
            row_submissions, rows = self.split_into_rows(list(group))
            for cells, reader in zip(cell_columns, self.readers_by_version[version], strict=True):
                cells.extend(reader.read_cells(row_submissions, rows))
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
