"""Refuses a PDF or DOCX that would be too large to render and to open on a phone."""

from typing import NamedTuple

from sqlalchemy import Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.reports.models import ReportFormat, ReportJob
from waypost.reports.source import build_report_conditions
from waypost.submissions.filters import SubmissionFilters
from waypost.submissions.visibility import submissions
from waypost.users.rights import Principal

# The app's texts for the error codes quote these limits.
MAX_DOCUMENT_SUBMISSIONS = 2000
MAX_DOCUMENT_MEDIA = 3000
MAX_DOCUMENT_ANSWER_BYTES = 10_000_000


class DocumentSize(NamedTuple):
    submission_count: int
    media_count: int
    answer_bytes: int


def build_job_filters(job: ReportJob) -> SubmissionFilters:
    return SubmissionFilters(
        template_id=job.template_id, first_day=job.first_day, last_day=job.last_day
    )


async def measure_document(
    session: AsyncSession, *, principal: Principal, filters: SubmissionFilters
) -> DocumentSize:
    """Counts no further than the first submission above the limit."""
    rows = (
        select(
            func.cardinality(submissions.c.media_ids).label("media_count"),
            func.octet_length(cast(submissions.c.answers, Text)).label("answer_bytes"),
        )
        .where(*build_report_conditions(principal, filters))
        .limit(MAX_DOCUMENT_SUBMISSIONS + 1)
        .subquery()
    )
    statement = select(func.count(), *(func.coalesce(func.sum(column), 0) for column in rows.c))
    return DocumentSize(*(await session.execute(statement)).one())


async def require_renderable_size(
    session: AsyncSession, *, principal: Principal, job: ReportJob
) -> None:
    if job.format == ReportFormat.XLSX:
        return

    size = await measure_document(session, principal=principal, filters=build_job_filters(job))
    advice = "request a shorter range or format=xlsx"
    if size.submission_count > MAX_DOCUMENT_SUBMISSIONS:
        message = f"format={job.format} holds at most {MAX_DOCUMENT_SUBMISSIONS} submissions"
        raise ApiError(422, "report_too_many_submissions", f"{message}; {advice}")
    if size.media_count > MAX_DOCUMENT_MEDIA:
        message = f"format={job.format} holds at most {MAX_DOCUMENT_MEDIA} media files"
        raise ApiError(422, "report_too_many_media", f"{message}; {advice}")
    if size.answer_bytes > MAX_DOCUMENT_ANSWER_BYTES:
        message = f"format={job.format} holds at most {MAX_DOCUMENT_ANSWER_BYTES} bytes of answers"
        raise ApiError(422, "report_too_much_text", f"{message}; {advice}")
