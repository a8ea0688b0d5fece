"""Removes stored reports after an erasure, on request, and when they expire."""

import asyncio
from collections.abc import Callable, Sequence
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.file_store import FileStore
from waypost.core.locks import acquire_lock
from waypost.core.resources import Resources
from waypost.notifications.service import publish_refresh
from waypost.reports.models import ReportJob, ReportStatus
from waypost.submissions.models import Submission
from waypost.users.rights import Right

REPORT_LIFETIME = timedelta(days=90)
DELETION_BATCH_SIZE = 200


def build_erasure_lock_name(template_id: UUID) -> str:
    return f"report-erasure/{template_id}"


async def wait_for_erasures(session: AsyncSession, *, template_id: UUID) -> None:
    """Call after a claim has committed and before its submissions are read.

    An uncommitted erasure that did not see the claim cannot restart the job, and its values
    are still readable. It holds this lock in shared mode until it commits.
    """
    await acquire_lock(session, build_erasure_lock_name(template_id))


def may_hold_personal_values(job: ReportJob, submission: Submission) -> bool:
    day = submission.created_at.astimezone(ZoneInfo(job.time_zone)).date()
    if job.template_id != submission.template_id or not job.first_day <= day <= job.last_day:
        return False
    return (
        job.status != ReportStatus.READY
        or job.requested_by == submission.author_id
        or Right.VIEW_PERSONAL_DATA in job.required_rights
    )


async def remove_reports(
    session: AsyncSession,
    *,
    file_store: FileStore,
    template_ids: set[UUID],
    should_remove: Callable[[ReportJob], bool],
) -> None:
    """A ready report loses its file and can be retried. A running one restarts."""
    for template_id in sorted(template_ids):
        await acquire_lock(session, build_erasure_lock_name(template_id), is_shared=True)

    jobs = await session.scalars(
        select(ReportJob)
        .where(ReportJob.template_id.in_(template_ids))
        .order_by(ReportJob.id)
        .with_for_update()
    )
    for job in jobs.all():
        if not should_remove(job):
            continue
        # A job in any status has a file if its worker crashed between the write and the commit.
        await asyncio.to_thread(file_store.delete_file, job.file_key)
        if job.status == ReportStatus.READY:
            job.mark_finished("report_erased")
            await publish_refresh(session, user_ids=[job.requested_by])
        elif job.status == ReportStatus.RUNNING:
            job.attempt_count = 0
            job.mark_pending(get_now())


async def remove_reports_with_submissions(
    session: AsyncSession, *, file_store: FileStore, submissions: Sequence[Submission]
) -> None:
    """Runs in the transaction that erases the personal values of `submissions`."""
    await remove_reports(
        session,
        file_store=file_store,
        template_ids={submission.template_id for submission in submissions},
        should_remove=lambda job: any(may_hold_personal_values(job, row) for row in submissions),
    )


async def remove_unrestricted_reports(
    session: AsyncSession, *, file_store: FileStore, template_id: UUID
) -> None:
    """They may hold answers that have become personal, and an erasure would not find them."""
    await remove_reports(
        session,
        file_store=file_store,
        template_ids={template_id},
        should_remove=lambda job: Right.VIEW_PERSONAL_DATA not in job.required_rights,
    )


async def delete_job(session: AsyncSession, *, file_store: FileStore, job: ReportJob) -> None:
    """`job` must be locked. The file goes first, so a failure leaves no file without a row."""
    await asyncio.to_thread(file_store.delete_file, job.file_key)
    await session.delete(job)


async def delete_expired_reports(resources: Resources) -> None:
    statement = (
        select(ReportJob)
        .where(ReportJob.finished_at < get_now() - REPORT_LIFETIME)
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    async with resources.session_factory.begin() as session:
        for job in (await session.scalars(statement)).all():
            await delete_job(session, file_store=resources.file_store, job=job)
