"""The responses that carry a stored report, a CSV export or the PDF of one submission."""

import asyncio
import re
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from urllib.parse import quote
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi.responses import Response, StreamingResponse
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError, NotFoundError
from waypost.core.file_store import FileStore
from waypost.core.resources import Resources
from waypost.media.responses import iterate_chunks
from waypost.reports.documents.blocks import Document
from waypost.reports.documents.branding import load_branding
from waypost.reports.documents.composition import build_footer, iterate_submission_blocks
from waypost.reports.documents.pictures import PictureLoader
from waypost.reports.layouts import get_optional_layout
from waypost.reports.models import ReportJob, ReportStatus
from waypost.reports.pdf.writer import write_pdf
from waypost.reports.schemas import CsvQuery
from waypost.reports.source import iterate_batches, load_published_template
from waypost.reports.tables.columns import select_columns
from waypost.reports.tables.csv_writer import stream_csv
from waypost.reports.tables.table import build_tables
from waypost.submissions.filters import SubmissionFilters
from waypost.submissions.reading import get_submission
from waypost.templates.version_cache import load_versions
from waypost.users.rights import Principal

CONTENT_TYPES = {
    "csv": "text/csv",
    "pdf": "application/pdf",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "docx": "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
}
UNSAFE_FILE_NAME_CHARACTERS = re.compile(r'[\\/:*?"<>|\s]+')

# One thread, because ReportLab's font objects are not thread-safe.
pdf_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")


def build_download_headers(name: str, extension: str) -> dict[str, str]:
    file_name = f"{UNSAFE_FILE_NAME_CHARACTERS.sub(' ', name).strip()}.{extension}"
    return {"Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name)}"}


async def build_report_response(
    file_store: FileStore, *, principal: Principal, job: ReportJob
) -> Response:
    if job.status != ReportStatus.READY or job.bytes is None:
        raise ApiError(409, "report_not_ready", f"report_id={job.id} has status={job.status}")
    principal.require_rights(job.required_rights)

    try:
        stream = await asyncio.to_thread(file_store.open_file, job.file_key)
    except FileNotFoundError as error:
        raise NotFoundError("report", job.id) from error

    name = f"{job.template_name} {job.first_day} to {job.last_day}"
    return StreamingResponse(
        iterate_chunks(stream, job.bytes),
        media_type=CONTENT_TYPES[job.format],
        headers=build_download_headers(name, job.format) | {"Content-Length": str(job.bytes)},
    )


async def build_csv_response(
    session: AsyncSession,
    *,
    resources: Resources,
    principal: Principal,
    template_id: UUID,
    query: CsvQuery,
) -> Response:
    template = await load_published_template(
        session, org_id=principal.org_id, template_id=template_id
    )
    layout = await get_optional_layout(session, template_id=template_id, layout_id=query.layout_id)
    tables = build_tables(template, select_columns(template, layout.columns if layout else []))
    if query.section_id:
        tables = [table for table in tables if table.section_id == query.section_id]
    if not tables:
        raise NotFoundError("repeating section", query.section_id)

    filters = SubmissionFilters(
        template_id=template_id,
        author_id=query.author_id,
        first_day=query.first_day,
        last_day=query.last_day,
    )
    batches = iterate_batches(
        resources.session_factory, principal=principal, filters=filters, template=template
    )
    return StreamingResponse(
        stream_csv(tables[0], batches),
        media_type=CONTENT_TYPES["csv"],
        headers=build_download_headers(tables[0].name, "csv"),
    )


async def build_submission_pdf_response(
    session: AsyncSession, *, file_store: FileStore, principal: Principal, submission_id: UUID
) -> Response:
    submission = await get_submission(session, principal=principal, submission_id=submission_id)
    key = (submission.template_id, submission.template_version)
    version = (await load_versions(session, keys=[key]))[key]
    branding = await load_branding(session, file_store=file_store, org_id=principal.org_id)
    # Releases the connection before the wait for pdf_executor.
    await session.commit()

    time_zone = ZoneInfo(principal.time_zone)
    loader = PictureLoader(file_store, principal.org_id, time_zone, len(submission.media_ids))
    document = Document(
        branding=branding,
        title=submission.title,
        subtitle=f"{version.name}, version {submission.template_version}",
        footer=build_footer(time_zone),
        blocks=iterate_submission_blocks(submission, version, loader),
    )
    output = BytesIO()
    await asyncio.get_running_loop().run_in_executor(pdf_executor, write_pdf, output, document)
    return Response(
        output.getvalue(),
        media_type=CONTENT_TYPES["pdf"],
        headers=build_download_headers(submission.title, "pdf"),
    )
