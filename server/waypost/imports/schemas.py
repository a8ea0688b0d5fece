"""The response of every import and of its preview."""

from bisect import insort
from enum import StrEnum
from typing import Self

from waypost.core.errors import ApiError
from waypost.core.schemas import ApiModel
from waypost.imports.spreadsheets import Spreadsheet, SpreadsheetRow

MAX_LISTED_ROWS = 100
MAX_LISTED_ERRORS = 200
MAX_LISTED_HEADINGS = 30
MAX_QUOTED_LENGTH = 80


class ImportAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    KEEP = "keep"


class ImportRow(ApiModel):
    row_number: int
    action: ImportAction
    title: str
    details: list[str]


class ImportRowError(ApiModel):
    """`column` is null for a fault of the whole row. A duplicate has `otherRowNumber`."""

    row_number: int
    column: str | None
    value: str
    code: str
    other_row_number: int | None


class ImportResult(ApiModel):
    """The counts cover the whole file. `errors`, and `rows` per action, hold only the first."""

    row_count: int
    action_counts: dict[ImportAction, int]
    error_count: int
    rows: list[ImportRow]
    errors: list[ImportRowError]
    ignored_headings: list[str]

    @classmethod
    def from_spreadsheet(cls, spreadsheet: Spreadsheet) -> Self:
        """Start a result. Call add_row or add_error for each of `spreadsheet.rows`."""
        headings = spreadsheet.ignored_headings[:MAX_LISTED_HEADINGS]
        result = cls(
            row_count=spreadsheet.count_rows(),
            action_counts=dict.fromkeys(ImportAction, 0),
            error_count=0,
            rows=[],
            errors=[],
            ignored_headings=[heading[:MAX_QUOTED_LENGTH] for heading in headings],
        )
        for row in spreadsheet.misaligned_rows:
            result.add_error(row, code="extra_cells")
        return result

    def add_row(
        self, row_number: int, action: ImportAction, *, title: str, details: list[str]
    ) -> None:
        self.action_counts[action] += 1
        if self.action_counts[action] <= MAX_LISTED_ROWS:
            details = [detail for detail in details if detail]
            self.rows.append(
                ImportRow(row_number=row_number, action=action, title=title, details=details)
            )

    def add_error(
        self,
        row: SpreadsheetRow,
        *,
        code: str,
        column: str | None = None,
        other_row_number: int | None = None,
    ) -> None:
        error = ImportRowError(
            row_number=row.number,
            column=column,
            value=row.cells[column][:MAX_QUOTED_LENGTH] if column else "",
            code=code,
            other_row_number=other_row_number,
        )
        self.error_count += 1
        insort(self.errors, error, key=lambda listed_error: listed_error.row_number)
        del self.errors[MAX_LISTED_ERRORS:]

    def require_no_errors(self) -> None:
        if self.error_count > 0:
            raise ApiError(
                422,
                "import_has_errors",
                f"nothing was imported, because the file has error_count={self.error_count}",
                {f"rows.{error.row_number}": error.code for error in self.errors},
            )
