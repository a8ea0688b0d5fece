from uuid import UUID

from fastapi import APIRouter

from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.reports import schedules
from waypost.reports.dependencies import ReportRunner
from waypost.reports.schemas import ReportScheduleRead, ReportScheduleWrite

router = APIRouter(prefix="/report-schedules")


@router.get("")
async def list_report_schedules(
    session: DatabaseSession, principal: ReportRunner
) -> Page[ReportScheduleRead]:
    items = await schedules.list_schedules(session, principal=principal)
    return Page(items=[ReportScheduleRead.model_validate(item) for item in items])


@router.post("", status_code=201)
async def create_report_schedule(
    body: ReportScheduleWrite, session: DatabaseSession, principal: ReportRunner
) -> ReportScheduleRead:
    schedule = await schedules.create_schedule(session, principal=principal, body=body)
    return ReportScheduleRead.model_validate(schedule)


@router.put("/{schedule_id}")
async def update_report_schedule(
    schedule_id: UUID, body: ReportScheduleWrite, session: DatabaseSession, principal: ReportRunner
) -> ReportScheduleRead:
    schedule = await schedules.lock_schedule(session, principal=principal, schedule_id=schedule_id)
    await schedules.update_schedule(session, principal=principal, schedule=schedule, body=body)
    return ReportScheduleRead.model_validate(schedule)


@router.delete("/{schedule_id}", status_code=204)
async def delete_report_schedule(
    schedule_id: UUID, session: DatabaseSession, principal: ReportRunner
) -> None:
    schedule = await schedules.lock_schedule(session, principal=principal, schedule_id=schedule_id)
    await session.delete(schedule)
