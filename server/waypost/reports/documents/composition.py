"""Composes the document of a report or of a single submission."""

from collections.abc import Iterator, Mapping, Sequence
from typing import Any
from zoneinfo import ZoneInfo

from waypost.core.clock import get_now
from waypost.reports.documents.answers import iterate_answer_blocks
from waypost.reports.documents.blocks import Block, Note, SubmissionHeading
from waypost.reports.documents.formatting import format_score, format_timestamp, join_details
from waypost.reports.documents.pictures import PictureLoader
from waypost.reports.documents.sections import list_form_sections, list_layout_sections
from waypost.reports.documents.summary import iterate_summary_blocks
from waypost.reports.source import PublishedTemplate, ReportSubmission
from waypost.reports.tables.columns import AUTHOR, SCORE, TITLE, Column, select_columns
from waypost.submissions.schemas import SubmissionRead
from waypost.templates.version_cache import ParsedVersion


def build_footer(time_zone: ZoneInfo) -> str:
    created_at = format_timestamp(get_now().astimezone(time_zone))
    return f"Created {created_at} · Time zone: {time_zone.key.replace('_', ' ')}"


def omit_unselected_attributes(
    submissions: Sequence[ReportSubmission], columns: Sequence[Column], template_name: str
) -> list[ReportSubmission]:
    """A title repeats an answer, so it too must not appear unless the layout selects it."""
    keys = {column.key for column in columns}
    return [
        submission._replace(
            title=submission.title if TITLE.key in keys else template_name,
            author_name=submission.author_name if AUTHOR.key in keys else "",
            score=submission.score if SCORE.key in keys else None,
        )
        for submission in submissions
    ]


def iterate_report_blocks(
    template: PublishedTemplate,
    layout_columns: Sequence[Mapping[str, Any]],
    submissions: Sequence[ReportSubmission],
    loader: PictureLoader,
) -> Iterator[Block]:
    if not submissions:
        yield Note("There are no records for these dates.")
        return

    columns = select_columns(template, layout_columns)
    submissions = omit_unselected_attributes(submissions, columns, template.name)
    sections_by_version = {
        number: list_layout_sections(version, columns)
        if layout_columns
        else list_form_sections(version)
        for number, version in template.versions.items()
    }

    yield from iterate_summary_blocks(template, columns, submissions)
    for number, submission in enumerate(submissions, start=1):
        title = f"{number}. {submission.title}"
        yield SubmissionHeading(
            title=title,
            subtitle=join_details(format_timestamp(submission.created_at), submission.author_name),
            score=format_score(submission.score),
            running_title=title,
        )
        sections = sections_by_version[submission.template_version]
        yield from iterate_answer_blocks(sections, submission.values, loader)


def iterate_submission_blocks(
    submission: SubmissionRead, version: ParsedVersion, loader: PictureLoader
) -> Iterator[Block]:
    created_at = format_timestamp(submission.created_at.astimezone(loader.time_zone))
    yield SubmissionHeading(
        title=f"Filled in by {submission.author_name}",
        subtitle=created_at,
        score=format_score(submission.score),
        running_title=join_details(created_at, submission.title),
    )
    if submission.deleted_at:
        deleted_at = format_timestamp(submission.deleted_at.astimezone(loader.time_zone))
        yield Note(f"This record was deleted on {deleted_at}.")

    yield from iterate_answer_blocks(list_form_sections(version.layout), submission.values, loader)
    if submission.withheld_field_ids:
        yield Note("Personal details are left out of this copy.")
    if submission.erased_at:
        erased_at = format_timestamp(submission.erased_at.astimezone(loader.time_zone))
        yield Note(f"Personal details were erased on {erased_at}.")
