"""Finds the header row of a table, below any title rows."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import islice

from waypost.core.text import sanitize_text
from waypost.imports.formats import ImportFileError, Table

MAX_HEADER_ROW_NUMBER = 50
# Remarks in brackets, punctuation and spaces: "E-mail (work) *" is read as "email".
HEADING_NOISE = re.compile(r"\([^()]*\)|\[[^\[\]]*\]|[\W_]")


@dataclass(frozen=True)
class SpreadsheetColumn:
    """Of the `headings` that a file has, the one listed first is read."""

    key: str
    headings: tuple[str, ...]
    is_required: bool = True


@dataclass(frozen=True)
class Header:
    row_number: int
    headings: list[str]
    indexes_by_key: dict[str, int]
    missing_keys: list[str]
    repeated_keys: list[str]


def format_cell(value: object) -> str:
    """Return a cell's value as one line of storable text."""
    if value is None:
        return ""
    return sanitize_text(unicodedata.normalize("NFC", " ".join(str(value).split())))


def normalize_heading(heading: str) -> str:
    return HEADING_NOISE.sub("", heading).casefold()


def parse_header(
    row_number: int, values: Sequence[object], columns: list[SpreadsheetColumn]
) -> Header:
    headings = [format_cell(value) for value in values]
    names = [normalize_heading(heading) for heading in headings]

    header = Header(row_number, headings, indexes_by_key={}, missing_keys=[], repeated_keys=[])
    for column in columns:
        matches = [name for name in map(normalize_heading, column.headings) if name in names]
        if matches:
            header.indexes_by_key[column.key] = names.index(matches[0])
            if names.count(matches[0]) > 1:
                header.repeated_keys.append(column.key)
        elif column.is_required:
            header.missing_keys.append(column.key)
    return header


def find_header(table: Table, columns: list[SpreadsheetColumn]) -> Header:
    """Consume `table` up to the first row with all required columns, else return the closest."""
    candidates = [parse_header(0, [], columns)]
    for row_number, values in enumerate(islice(table, MAX_HEADER_ROW_NUMBER), start=1):
        header = parse_header(row_number, values, columns)
        if not header.missing_keys:
            return header
        candidates.append(header)
    return min(candidates, key=count_missing_columns)


def count_missing_columns(header: Header) -> int:
    return len(header.missing_keys)


def require_valid_header(header: Header) -> None:
    if header.missing_keys:
        raise ImportFileError(
            "import_missing_columns",
            f"header row lacks columns={header.missing_keys}",
            {f"columns.{key}": "missing" for key in header.missing_keys},
        )
    if header.repeated_keys:
        raise ImportFileError(
            "import_repeated_columns",
            f"header row repeats columns={header.repeated_keys}",
            {f"columns.{key}": "repeated" for key in header.repeated_keys},
        )
