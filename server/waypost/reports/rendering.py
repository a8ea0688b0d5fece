"""Renders one report to a file object. It is CPU-bound, so it runs in render_process."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import IO, Any
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from waypost.core.file_store import FileStore
from waypost.reports.documents.blocks import Document
from waypost.reports.documents.branding import load_branding
from waypost.reports.documents.composition import build_footer, iterate_report_blocks
from waypost.reports.documents.pictures import PictureLoader
from waypost.reports.docx.writer import write_docx
from waypost.reports.limits import measure_document
from waypost.reports.models import ReportFormat
from waypost.reports.pdf.writer import write_pdf
from waypost.reports.source import ReportSubmission, iterate_batches, load_published_template
from waypost.reports.tables.columns import select_columns
from waypost.reports.tables.table import build_tables
from waypost.reports.tables.xlsx_writer import write_xlsx
from waypost.submissions.filters import SubmissionFilters
from waypost.users.rights import Principal, Right

DOCUMENT_WRITERS = {ReportFormat.PDF: write_pdf, ReportFormat.DOCX: write_docx}


@dataclass(frozen=True)
class RenderRequest:
    principal: Principal
    template_id: UUID
    filters: SubmissionFilters
    format: ReportFormat
    layout_columns: list[dict[str, Any]]
    subtitle: str


class RenderResult(BaseModel):
    submission_count: int = 0
    required_rights: set[Right] = {Right.RUN_REPORTS}


async def render_report(
    request: RenderRequest,
    output: IO[bytes],
    *,
    session_factory: async_sessionmaker[AsyncSession],
    file_store: FileStore,
) -> RenderResult:
    principal, filters = request.principal, request.filters
    async with session_factory() as session:
        branding = await load_branding(session, file_store=file_store, org_id=principal.org_id)
        template = await load_published_template(
            session, org_id=principal.org_id, template_id=request.template_id
        )

    columns = select_columns(template, request.layout_columns)
    other_author_rights = {Right.VIEW_ALL}
    if any(column.is_personal for column in columns):
        other_author_rights |= principal.rights & {Right.VIEW_PERSONAL_DATA}
    result = RenderResult()

    async def read_batches() -> AsyncIterator[list[ReportSubmission]]:
        async for batch in iterate_batches(
            session_factory, principal=principal, filters=filters, template=template
        ):
            result.submission_count += len(batch)
            if any(submission.author_id != principal.user_id for submission in batch):
                result.required_rights |= other_author_rights
            yield batch

    if request.format == ReportFormat.XLSX:
        await write_xlsx(
            output,
            tables=build_tables(template, columns),
            batches=read_batches(),
            header_color=branding.primary_color,
        )
        return result

    async with session_factory() as session:
        size = await measure_document(session, principal=principal, filters=filters)
    submissions = [submission async for batch in read_batches() for submission in batch]
    time_zone = ZoneInfo(principal.time_zone)
    loader = PictureLoader(file_store, principal.org_id, time_zone, size.media_count)
    blocks = iterate_report_blocks(template, request.layout_columns, submissions, loader)
    document = Document(branding, template.name, request.subtitle, build_footer(time_zone), blocks)
    DOCUMENT_WRITERS[request.format](output, document)
    return result
