"""Claims report jobs under a lease, renders them and stores the result."""

import asyncio
from contextlib import suppress
from dataclasses import replace
from datetime import timedelta
from io import SEEK_END
from tempfile import TemporaryFile
from typing import IO
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.errors import ApiError
from waypost.core.file_store import FileStore
from waypost.core.logs import log_error
from waypost.core.resources import Resources
from waypost.notifications.models import NotificationKind
from waypost.notifications.service import create_notifications, publish_refresh
from waypost.reports.documents.formatting import format_day_range
from waypost.reports.limits import build_job_filters, require_renderable_size
from waypost.reports.models import ReportFormat, ReportJob, ReportStatus
from waypost.reports.removal import wait_for_erasures
from waypost.reports.render_process import render_in_process
from waypost.reports.rendering import RenderRequest, RenderResult
from waypost.users.models import User
from waypost.users.principals import get_principal
from waypost.users.rights import Right

LEASE_DURATION = timedelta(seconds=60)
LEASE_RENEWAL_SECONDS = 10
RENDER_TIMEOUT_SECONDS = 30 * 60
RETRY_DELAY = timedelta(seconds=15)
MAX_ATTEMPTS = 3
RENDER_FAILED = "report_failed"


class LeaseLostError(Exception):
    """The job was deleted, restarted by an erasure, or claimed by another worker."""


async def finish_job(session: AsyncSession, job: ReportJob, error_code: str | None = None) -> None:
    """Mark `job` as ready, or as failed with `error_code`, and notify its requester."""
    job.mark_finished(error_code)

    requester = await session.get_one(User, job.requested_by)
    if not requester.is_service_account:
        await create_notifications(
            session,
            org_id=job.org_id,
            user_ids=[requester.id],
            kind=NotificationKind.REPORT_FAILED if error_code else NotificationKind.REPORT_READY,
            title=job.template_name,
            subject_id=job.id,
            details={"format": job.format},
        )


async def claim_job(session: AsyncSession) -> ReportJob | None:
    """Lease the oldest job that is pending or whose worker has stopped renewing its lease."""
    statement = (
        select(ReportJob)
        .where(ReportJob.claimable_at <= get_now())
        .order_by(ReportJob.is_scheduled, ReportJob.claimable_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while job := await session.scalar(statement):
        if job.attempt_count >= MAX_ATTEMPTS:
            await finish_job(session, job, RENDER_FAILED)
            continue
        job.status = ReportStatus.RUNNING
        job.attempt_count += 1
        job.lease_id = uuid4()
        job.claimable_at = get_now() + LEASE_DURATION
        return job
    return None


async def lock_leased_job(session: AsyncSession, claim: ReportJob) -> ReportJob:
    job = await session.get(ReportJob, claim.id, with_for_update=True)
    if job is None or job.lease_id != claim.lease_id:
        raise LeaseLostError(f"report_id={claim.id} no longer has lease_id={claim.lease_id}")
    return job


async def build_render_request(resources: Resources, claim: ReportJob) -> RenderRequest:
    """Uses the requester's current rights. Raises ApiError if the job can no longer run."""
    async with resources.session_factory.begin() as session:
        principal = await get_principal(session, user_id=claim.requested_by)
        principal = replace(principal, time_zone=claim.time_zone)
        principal.require_right(Right.RUN_REPORTS)
        await require_renderable_size(session, principal=principal, job=claim)
        await wait_for_erasures(session, template_id=claim.template_id)

    return RenderRequest(
        principal=principal,
        template_id=claim.template_id,
        filters=build_job_filters(claim),
        format=ReportFormat(claim.format),
        layout_columns=claim.layout_columns,
        subtitle=format_day_range(claim.first_day, claim.last_day),
    )


async def render_under_lease(
    resources: Resources, claim: ReportJob, request: RenderRequest, output: IO[bytes]
) -> RenderResult:
    rendering = asyncio.create_task(render_in_process(resources.settings, request, output))
    try:
        async with asyncio.timeout(RENDER_TIMEOUT_SECONDS):
            while not rendering.done():
                async with resources.session_factory.begin() as session:
                    job = await lock_leased_job(session, claim)
                    job.claimable_at = get_now() + LEASE_DURATION
                await asyncio.wait([rendering], timeout=LEASE_RENEWAL_SECONDS)
        return rendering.result()
    finally:
        rendering.cancel()
        await asyncio.wait([rendering])


def store_file(file_store: FileStore, key: str, source: IO[bytes]) -> int:
    byte_count = source.seek(0, SEEK_END)
    source.seek(0)
    file_store.write_file(key, source)
    return byte_count


async def complete_job(
    resources: Resources, claim: ReportJob, result: RenderResult, output: IO[bytes]
) -> None:
    """Stores the file under the row lock, so an erasure either prevents or deletes it."""
    async with resources.session_factory.begin() as session:
        job = await lock_leased_job(session, claim)
        job.bytes = await asyncio.to_thread(store_file, resources.file_store, job.file_key, output)
        job.submission_count = result.submission_count
        job.required_rights = sorted(result.required_rights)
        await finish_job(session, job)


async def record_failure(resources: Resources, claim: ReportJob, error: Exception) -> None:
    async with resources.session_factory.begin() as session:
        job = await lock_leased_job(session, claim)
        if isinstance(error, ApiError):
            await finish_job(session, job, error.body.code)
        elif job.attempt_count >= MAX_ATTEMPTS:
            await finish_job(session, job, RENDER_FAILED)
        else:
            job.mark_pending(get_now() + RETRY_DELAY * job.attempt_count)
            await publish_refresh(session, user_ids=[job.requested_by])


async def run_job(resources: Resources, claim: ReportJob) -> None:
    try:
        request = await build_render_request(resources, claim)
        with TemporaryFile() as output:
            result = await render_under_lease(resources, claim, request, output)
            await complete_job(resources, claim, result, output)
    except LeaseLostError:
        return
    except Exception as error:
        log_error("report_attempt_failed", error, report_id=str(claim.id))
        with suppress(LeaseLostError):
            await record_failure(resources, claim, error)


async def run_next_report(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        claim = await claim_job(session)
    if claim:
        await run_job(resources, claim)
