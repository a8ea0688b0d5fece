"""Requests and reads report jobs. A job is visible only to its requester."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.errors import ApiError, NotFoundError
from waypost.core.paging import Page, fetch_page_by_creation
from waypost.reports.layouts import get_optional_layout
from waypost.reports.limits import require_renderable_size
from waypost.reports.models import ReportJob, ReportStatus
from waypost.reports.schemas import ReportCreate, ReportListQuery, ReportRead
from waypost.reports.source import load_published_template
from waypost.users.rights import Principal

MAX_UNFINISHED_JOBS = 10


def build_report_read(job: ReportJob, principal: Principal) -> ReportRead:
    report = ReportRead.model_validate(job)
    if job.status == ReportStatus.READY and principal.rights.issuperset(job.required_rights):
        report.file_url = f"/reports/{job.id}/file"
    return report


async def build_job(
    session: AsyncSession, *, principal: Principal, body: ReportCreate
) -> ReportJob:
    template = await load_published_template(
        session, org_id=principal.org_id, template_id=body.template_id
    )
    layout = await get_optional_layout(
        session, template_id=body.template_id, layout_id=body.layout_id
    )
    return ReportJob(
        org_id=principal.org_id,
        requested_by=principal.user_id,
        template_id=body.template_id,
        template_name=template.name,
        first_day=body.first_day,
        last_day=body.last_day,
        time_zone=principal.time_zone,
        format=body.format,
        layout_name=layout.name if layout else None,
        layout_columns=layout.columns if layout else [],
    )


async def require_queue_capacity(session: AsyncSession, *, principal: Principal) -> None:
    result = await session.execute(
        select(func.count()).where(
            ReportJob.requested_by == principal.user_id,
            ReportJob.claimable_at.is_not(None),
            ~ReportJob.is_scheduled,
        )
    )
    if result.scalar_one() >= MAX_UNFINISHED_JOBS:
        message = f"user_id={principal.user_id} has max_unfinished_jobs={MAX_UNFINISHED_JOBS}"
        raise ApiError(429, "too_many_reports", message)


async def create_job(
    session: AsyncSession, *, principal: Principal, body: ReportCreate
) -> ReportJob:
    job = await build_job(session, principal=principal, body=body)
    await require_renderable_size(session, principal=principal, job=job)
    await require_queue_capacity(session, principal=principal)
    session.add(job)
    await session.flush()
    return job


async def get_job(
    session: AsyncSession, *, principal: Principal, report_id: UUID, for_update: bool = False
) -> ReportJob:
    job = await session.get(ReportJob, report_id, with_for_update=for_update)
    if job is None or job.requested_by != principal.user_id:
        raise NotFoundError("report", report_id)
    return job


async def retry_job(session: AsyncSession, *, principal: Principal, report_id: UUID) -> ReportJob:
    """Leaves a job that has not failed unchanged, so the operation is idempotent."""
    job = await get_job(session, principal=principal, report_id=report_id, for_update=True)
    if job.status == ReportStatus.FAILED:
        await require_renderable_size(session, principal=principal, job=job)
        await require_queue_capacity(session, principal=principal)
        job.attempt_count = 0
        job.mark_pending(get_now())
    return job


async def list_jobs(
    session: AsyncSession, *, principal: Principal, query: ReportListQuery
) -> Page[ReportRead]:
    statement = select(ReportJob, ReportJob.created_at, ReportJob.id).where(
        ReportJob.requested_by == principal.user_id
    )
    rows, next_cursor = await fetch_page_by_creation(
        session, statement, limit=query.limit, cursor=query.cursor
    )
    items = [build_report_read(row.ReportJob, principal) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
