"""Automatic reports. Each run covers the day, week or month that has just ended."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.errors import ApiError, NotFoundError
from waypost.core.resources import Resources
from waypost.organisations.models import Organisation
from waypost.reports.layouts import get_optional_layout
from waypost.reports.models import ReportFormat, ReportFrequency, ReportSchedule
from waypost.reports.schemas import ReportCreate, ReportScheduleWrite
from waypost.reports.service import build_job
from waypost.reports.source import load_published_template
from waypost.users.principals import get_principal
from waypost.users.rights import Principal, Right

# Phones that were offline in the evening have until then to sync.
RUN_TIME = time(6)
MAX_SCHEDULES_PER_USER = 50
PERIOD_LENGTHS: dict[str, relativedelta] = {
    ReportFrequency.DAILY: relativedelta(days=1),
    ReportFrequency.WEEKLY: relativedelta(weeks=1),
    ReportFrequency.MONTHLY: relativedelta(months=1),
}


def get_period_start(frequency: str, day: date) -> date:
    if frequency == ReportFrequency.WEEKLY:
        return day - timedelta(days=day.weekday())
    return day.replace(day=1) if frequency == ReportFrequency.MONTHLY else day


def set_next_period(schedule: ReportSchedule, first_day: date, time_zone: str) -> None:
    run_day = first_day + PERIOD_LENGTHS[schedule.frequency]
    schedule.next_first_day = first_day
    schedule.next_run_at = datetime.combine(run_day, RUN_TIME, ZoneInfo(time_zone))


async def list_schedules(
    session: AsyncSession, *, principal: Principal
) -> Sequence[ReportSchedule]:
    statement = select(ReportSchedule).where(ReportSchedule.created_by == principal.user_id)
    return (await session.scalars(statement.order_by(ReportSchedule.created_at))).all()


async def lock_schedule(
    session: AsyncSession, *, principal: Principal, schedule_id: UUID
) -> ReportSchedule:
    schedule = await session.get(ReportSchedule, schedule_id, with_for_update=True)
    if schedule is None or schedule.created_by != principal.user_id:
        raise NotFoundError("report schedule", schedule_id)
    return schedule


async def update_schedule(
    session: AsyncSession,
    *,
    principal: Principal,
    schedule: ReportSchedule,
    body: ReportScheduleWrite,
) -> None:
    """A new frequency or a resumption starts with the current period."""
    await load_published_template(session, org_id=principal.org_id, template_id=body.template_id)
    await get_optional_layout(session, template_id=body.template_id, layout_id=body.layout_id)

    keeps_period = schedule.is_active and schedule.frequency == body.frequency
    for name, value in body:
        setattr(schedule, name, value)
    if not keeps_period:
        today = get_now().astimezone(ZoneInfo(principal.time_zone)).date()
        set_next_period(schedule, get_period_start(body.frequency, today), principal.time_zone)


async def create_schedule(
    session: AsyncSession, *, principal: Principal, body: ReportScheduleWrite
) -> ReportSchedule:
    if len(await list_schedules(session, principal=principal)) >= MAX_SCHEDULES_PER_USER:
        message = f"user_id={principal.user_id} has max_schedules={MAX_SCHEDULES_PER_USER}"
        raise ApiError(422, "too_many_report_schedules", message)

    schedule = ReportSchedule(org_id=principal.org_id, created_by=principal.user_id)
    await update_schedule(session, principal=principal, schedule=schedule, body=body)
    session.add(schedule)
    await session.flush()
    return schedule


async def enqueue_period(session: AsyncSession, schedule: ReportSchedule) -> None:
    """The job and the advanced schedule commit together, so a period runs exactly once."""
    first_day = schedule.next_first_day
    next_first_day = first_day + PERIOD_LENGTHS[schedule.frequency]
    organisation = await session.get_one(Organisation, schedule.org_id)

    # After a change to a more westerly time zone, the period may not have ended yet.
    set_next_period(schedule, first_day, organisation.time_zone)
    if schedule.next_run_at > get_now():
        return

    set_next_period(schedule, next_first_day, organisation.time_zone)
    try:
        principal = await get_principal(session, user_id=schedule.created_by)
        principal.require_right(Right.RUN_REPORTS)
    except ApiError:
        # The owner is deactivated or lacks the right, or the licence has expired.
        return

    body = ReportCreate(
        template_id=schedule.template_id,
        format=ReportFormat(schedule.format),
        layout_id=schedule.layout_id,
        first_day=first_day,
        last_day=next_first_day - timedelta(days=1),
    )
    job = await build_job(session, principal=principal, body=body)
    job.is_scheduled = True
    session.add(job)


async def enqueue_scheduled_reports(resources: Resources) -> None:
    """Also enqueues each period that ended while no worker ran."""
    statement = (
        select(ReportSchedule)
        .where(ReportSchedule.is_active, ReportSchedule.next_run_at <= get_now())
        .order_by(ReportSchedule.next_run_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with resources.session_factory.begin() as session:
            schedule = await session.scalar(statement)
            if schedule is None:
                return
            await enqueue_period(session, schedule)
