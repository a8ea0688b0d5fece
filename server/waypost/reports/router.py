from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Response

from waypost.auth.dependencies import CurrentPrincipal
from waypost.core.paging import Page
from waypost.core.resources import AppResources, DatabaseSession
from waypost.core.schemas import describe_binary_content
from waypost.reports import downloads, service
from waypost.reports.dependencies import ReportRunner
from waypost.reports.layout_router import router as layout_router
from waypost.reports.removal import delete_job
from waypost.reports.schedule_router import router as schedule_router
from waypost.reports.schemas import CsvQuery, ReportCreate, ReportListQuery, ReportRead

router = APIRouter(tags=["reports"])
router.include_router(layout_router)
router.include_router(schedule_router)


def describe_file_response(*extensions: str) -> dict[str, Any]:
    content_types = [downloads.CONTENT_TYPES[extension] for extension in extensions]
    return {"response_class": Response, "responses": {200: describe_binary_content(*content_types)}}


@router.post("/reports", status_code=201)
async def create_report(
    body: ReportCreate, session: DatabaseSession, principal: ReportRunner
) -> ReportRead:
    job = await service.create_job(session, principal=principal, body=body)
    return service.build_report_read(job, principal)


@router.get("/reports")
async def list_reports(
    query: Annotated[ReportListQuery, Query()], session: DatabaseSession, principal: ReportRunner
) -> Page[ReportRead]:
    """The caller's own reports, newest first."""
    return await service.list_jobs(session, principal=principal, query=query)


@router.get("/reports/{report_id}")
async def get_report(
    report_id: UUID, session: DatabaseSession, principal: ReportRunner
) -> ReportRead:
    job = await service.get_job(session, principal=principal, report_id=report_id)
    return service.build_report_read(job, principal)


@router.post("/reports/{report_id}/retry")
async def retry_report(
    report_id: UUID, session: DatabaseSession, principal: ReportRunner
) -> ReportRead:
    job = await service.retry_job(session, principal=principal, report_id=report_id)
    return service.build_report_read(job, principal)


@router.delete("/reports/{report_id}", status_code=204)
async def delete_report(
    report_id: UUID, session: DatabaseSession, principal: ReportRunner, resources: AppResources
) -> None:
    job = await service.get_job(session, principal=principal, report_id=report_id, for_update=True)
    await delete_job(session, file_store=resources.file_store, job=job)


@router.get("/reports/{report_id}/file", **describe_file_response("xlsx", "pdf", "docx"))
async def download_report(
    report_id: UUID, session: DatabaseSession, principal: ReportRunner, resources: AppResources
) -> Response:
    """Needs every right that the report's content needed when it was rendered."""
    job = await service.get_job(session, principal=principal, report_id=report_id)
    return await downloads.build_report_response(resources.file_store, principal=principal, job=job)


@router.get("/templates/{template_id}/submissions.csv", **describe_file_response("csv"))
async def export_submissions(
    template_id: UUID,
    query: Annotated[CsvQuery, Query()],
    session: DatabaseSession,
    principal: ReportRunner,
    resources: AppResources,
) -> Response:
    """Streams the visible submissions that are not deleted, oldest first."""
    return await downloads.build_csv_response(
        session, resources=resources, principal=principal, template_id=template_id, query=query
    )


@router.get("/submissions/{submission_id}/pdf", **describe_file_response("pdf"))
async def download_submission_pdf(
    submission_id: UUID,
    session: DatabaseSession,
    principal: CurrentPrincipal,
    resources: AppResources,
) -> Response:
    return await downloads.build_submission_pdf_response(
        session, file_store=resources.file_store, principal=principal, submission_id=submission_id
    )
