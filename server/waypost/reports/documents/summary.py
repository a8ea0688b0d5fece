"""The opening pages of a report: figures, statistics per field and the list of submissions."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from math import fsum
from statistics import fmean

from waypost.forms.fields.choice import ChoiceField
from waypost.forms.fields.numeric import NumericField
from waypost.forms.layout import Answer
from waypost.reports.documents.blocks import (
    Bar,
    BarChart,
    Block,
    Figure,
    FigureRow,
    Heading,
    Subheading,
    TextTable,
)
from waypost.reports.documents.formatting import format_score, format_timestamp
from waypost.reports.source import PublishedTemplate, ReportSubmission
from waypost.reports.tables.columns import Column

MAX_BAR_COUNT = 6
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


def iterate_statistic_rows(label: str, answers: Sequence[Answer]) -> Iterator[list[str]]:
    """Versions that differ in unit or rating scale get a row each."""
    answers_by_scale = defaultdict(list)
    for answer in answers:
        if isinstance(answer.field, NumericField):
            answers_by_scale[answer.field.unit, answer.field.format_value(1)].append(answer)

    for (unit, _), group in answers_by_scale.items():
        field = group[0].field
        numbers = [answer.value for answer in group]
        statistics = [min(numbers), round_statistic(fmean(numbers)), max(numbers)]
        total = field.format_value(round_statistic(fsum(numbers)))
        if field.type in SCALE_FIELD_TYPES or unit.startswith(NON_ADDITIVE_UNIT_PREFIXES):
            total = ""
        yield [label.removesuffix(f" ({unit})"), *map(field.format_value, statistics), total]


def build_bars(answers: Sequence[Answer]) -> list[Bar]:
    """Counts by option id, so a renamed option is one bar with its most recent label."""
    counts: Counter[object] = Counter()
    labels: dict[object, str] = {}
    for field, value, *_ in answers:
        if field.type == "yesNo":
            counts[value] += 1
            labels[value] = field.format_value(value)
        elif isinstance(field, ChoiceField):
            for option_id in value if isinstance(value, list) else [value]:
                counts[option_id] += 1
                labels[option_id] = field.options_by_id[option_id].label

    categories = [(labels[key], count) for key, count in counts.most_common()]
    if len(categories) > MAX_BAR_COUNT:
        main_keys = {key for key, _ in counts.most_common(MAX_BAR_COUNT - 1)}
        other_count = sum(
            not main_keys.issuperset(value if isinstance(value, list) else [value])
            for _, value, *_ in answers
        )
        categories[MAX_BAR_COUNT - 1 :] = [("All others", other_count)]
    return [
        Bar(label, count / len(answers), f"{count:,} ({count / len(answers):.0%})")
        for label, count in categories
    ]


def build_submission_list(submissions: Sequence[ReportSubmission]) -> TextTable:
    header = ["No.", "Record", "Filled in by", "Date", "Score"]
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
    if all(item.score is None for item in submissions):
        return TextTable([0.08, 0.45, 0.25, 0.22], [row[:-1] for row in rows], header[:-1])
    return TextTable([0.08, 0.36, 0.23, 0.22, 0.11], rows, header, right_aligned_indexes=[4])


def iterate_summary_blocks(
    template: PublishedTemplate, columns: Sequence[Column], submissions: Sequence[ReportSubmission]
) -> Iterator[Block]:
    answers_by_key = defaultdict(list)
    for submission in submissions:
        version = template.versions[submission.template_version]
        for answer in version.iterate_answers(submission.values):
            answers_by_key[answer.field.id].append(answer)
    # Personal answers may be withheld or erased in part, which would distort their statistics.
    questions = [
        (column.label, answers_by_key[column.key]) for column in columns if not column.is_personal
    ]

    yield build_figures(submissions)

    rows = [row for label, answers in questions for row in iterate_statistic_rows(label, answers)]
    charts = [(label, bars) for label, answers in questions if (bars := build_bars(answers))]
    if rows or charts:
        yield Heading("Summary")
    if rows:
        header = ["Question", "Lowest", "Average", "Highest", "Total"]
        yield TextTable([0.32, 0.16, 0.16, 0.16, 0.2], rows, header, range(1, 5))
    for label, bars in charts:
        yield Subheading(label)
        yield BarChart(bars)

    yield Heading("Records")
    yield build_submission_list(submissions)
