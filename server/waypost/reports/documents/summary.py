"""The opening pages of a report: figures, statistics per field and the list of submissions."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from math import fsum
from operator import attrgetter
from statistics import fmean

from waypost.forms.fields.numeric import NumericField
from waypost.forms.layout import Answer
from waypost.reports.documents.answers import get_score_color
from waypost.reports.documents.blocks import (
    Bar,
    BarChart,
    Block,
    Cell,
    Figure,
    FigureRow,
    Heading,
    Subheading,
    TextTable,
)
from waypost.reports.documents.formatting import format_quantity, format_score, format_timestamp
from waypost.reports.source import PublishedTemplate, ReportSubmission
from waypost.reports.tables.columns import AUTHOR, CREATED_AT, TITLE, Column

MAX_BAR_COUNT = 6
LIST_COLUMN_WEIGHTS = (8, 36, 23, 22, 11)
SCALE_FIELD_TYPES = {"rating", "slider"}
NON_ADDITIVE_UNIT_PREFIXES = ("%", "°")


def round_statistic(number: float) -> float:
    return round(number, 2) if abs(number) >= 1 else float(f"{round(number, 10):.3g}")


def build_figures(submissions: Sequence[ReportSubmission]) -> FigureRow:
    figures = [
        Figure("Records", f"{len(submissions):,}"),
        Figure("People", f"{len({item.author_id for item in submissions}):,}"),
        Figure("Days with records", f"{len({item.created_at.date() for item in submissions}):,}"),
    ]
    if scores := [item.score for item in submissions if item.score is not None]:
        figures.append(Figure("Average score", format_score(fmean(scores))))
    return FigureRow(figures)


def iterate_statistic_rows(label: str, answers: Sequence[Answer]) -> Iterator[list[Cell]]:
    """Versions that differ in unit or rating scale get a row each."""
    fields_by_scale = {}
    numbers_by_scale = defaultdict(list)
    for answer in answers:
        field, value = answer.field, answer.value
        if isinstance(field, NumericField):
            scale = field.format_value(1)
            fields_by_scale[scale] = field
            numbers_by_scale[scale].append(value)

    for scale, numbers in numbers_by_scale.items():
        field = fields_by_scale[scale]
        statistics = [min(numbers), round_statistic(fmean(numbers)), max(numbers)]
        total = format_quantity(field, round_statistic(fsum(numbers)))
        if field.type in SCALE_FIELD_TYPES or field.unit.startswith(NON_ADDITIVE_UNIT_PREFIXES):
            total = ""
        texts = [format_quantity(field, number) for number in statistics]
        yield [Cell(text) for text in [label.removesuffix(f" ({field.unit})"), *texts, total]]


def build_bar(label: str, color: str | None, count: int, answer_count: int) -> Bar:
    fraction = count / answer_count
    return Bar(label, fraction, f"{count:,} ({fraction:.0%})", color)


def build_bars(answers: Sequence[Answer]) -> list[Bar]:
    """Counts by option id, so a renamed option is one bar with its most recent label."""
    selections = []
    labels, colors = {}, {}
    for answer in answers:
        field, value = answer.field, answer.value
        if field.type == "multiChoice":
            selections.append(value)
            labels.update({key: field.options_by_id[key].label for key in value})
        elif field.type in {"singleChoice", "yesNo"}:
            selections.append([value])
            labels[value] = field.format_value(value)
            colors[value] = get_score_color(field, value)

    counts = Counter(key for selection in selections for key in selection)
    has_others = len(counts) > MAX_BAR_COUNT
    main_counts = dict(counts.most_common(MAX_BAR_COUNT - 1 if has_others else None))
    bars = [
        build_bar(labels[key], colors.get(key), count, len(answers))
        for key, count in main_counts.items()
    ]
    if has_others:
        other_count = sum(not main_counts.keys() >= set(selection) for selection in selections)
        bars.append(build_bar("All others", None, other_count, len(answers)))
    return bars


def build_submission_list(
    columns: Sequence[Column], submissions: Sequence[ReportSubmission]
) -> TextTable:
    """Omits a column that is empty in every row."""
    labels = {column.key: column.label for column in [TITLE, AUTHOR, CREATED_AT, *columns]}
    header = ["No.", labels[TITLE.key], labels[AUTHOR.key], labels[CREATED_AT.key], "Score"]
    rows = [
        [
            str(number),
            item.title,
            item.author_name,
            format_timestamp(item.created_at),
            format_score(item.score),
        ]
        for number, item in enumerate(submissions, start=1)
    ]

    indexes = [index for index in range(len(header)) if any(row[index] for row in rows)]
    total_weight = sum(LIST_COLUMN_WEIGHTS[index] for index in indexes)
    has_scores = any(item.score is not None for item in submissions)
    return TextTable(
        widths=[LIST_COLUMN_WEIGHTS[index] / total_weight for index in indexes],
        header=[header[index] for index in indexes],
        rows=[[Cell(row[index]) for index in indexes] for row in rows],
        right_aligned_indexes=[len(indexes) - 1] if has_scores else [],
    )


def format_question(column: Column) -> str:
    return f"{column.section_label}: {column.label}" if column.section_label else column.label


def format_answer_count(count: int) -> str:
    return "1 answer" if count == 1 else f"{count:,} answers"


def iterate_summary_blocks(
    template: PublishedTemplate, columns: Sequence[Column], submissions: Sequence[ReportSubmission]
) -> Iterator[Block]:
    answers_by_key = defaultdict(list)
    # A phone that has not synced fills in an old version, so the dates do not give this order.
    for submission in sorted(submissions, key=attrgetter("template_version")):
        version = template.versions[submission.template_version]
        for answer in version.iterate_answers(submission.values):
            answers_by_key[answer.field.id].append(answer)
    # Personal answers may be withheld or erased in part, which would distort their statistics.
    questions = [
        (format_question(column), answers_by_key[column.key])
        for column in columns
        if not column.is_personal
    ]

    yield build_figures(submissions)

    rows = [row for label, answers in questions for row in iterate_statistic_rows(label, answers)]
    chart_blocks: list[Block] = []
    for label, answers in questions:
        if bars := build_bars(answers):
            chart_blocks += [Subheading(label, format_answer_count(len(answers))), BarChart(bars)]
    if rows or chart_blocks:
        yield Heading("Summary")
    if rows:
        header = ["Question", "Lowest", "Average", "Highest", "Total"]
        yield TextTable([0.29, 0.17, 0.17, 0.17, 0.2], rows, header, range(1, 5))
    yield from chart_blocks

    yield Heading("Records")
    yield build_submission_list(columns, submissions)
