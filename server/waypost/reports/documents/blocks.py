"""The content of a document, independent of its file format. PDF and DOCX both render it."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from waypost.reports.documents.branding import Branding


@dataclass(frozen=True)
class Heading:
    text: str


@dataclass(frozen=True)
class Subheading:
    """`details` is a short text at the right margin."""

    text: str
    details: str = ""


@dataclass(frozen=True)
class Note:
    text: str


@dataclass(frozen=True)
class SubmissionHeading:
    """`running_title` identifies the submission on the pages onto which it continues."""

    title: str
    subtitle: str
    score: str
    running_title: str


class Figure(NamedTuple):
    label: str
    value: str


@dataclass(frozen=True)
class FigureRow:
    figures: Sequence[Figure]


class Cell(NamedTuple):
    """With `highlight_color`, the text has that colour on a tint of it."""

    text: str
    highlight_color: str | None = None


@dataclass(frozen=True)
class TextTable:
    """`widths` are fractions of the page. Without `header`, the first column holds labels."""

    widths: Sequence[float]
    rows: Sequence[Sequence[Cell]]
    header: Sequence[str] = ()
    right_aligned_indexes: Sequence[int] = ()


class Bar(NamedTuple):
    label: str
    fraction: float
    value: str
    color: str | None


@dataclass(frozen=True)
class BarChart:
    bars: Sequence[Bar]


class Picture(NamedTuple):
    """`width` and `height` are in points."""

    jpeg: bytes
    width: float
    height: float
    caption: str
    details: str


@dataclass(frozen=True)
class PictureRow:
    """`label` is empty in the rows after a field's first."""

    label: str
    pictures: Sequence[Picture]
    is_last: bool


Block = (
    Heading | Subheading | Note | SubmissionHeading | FigureRow | TextTable | BarChart | PictureRow
)


@dataclass(frozen=True)
class Document:
    branding: Branding
    title: str
    subtitle: str
    footer: str
    blocks: Iterable[Block]
