import asyncio
from datetime import date, datetime, timedelta
from uuid import UUID

import pytest
import time_machine

from tests.reports.builders import create_layout
from waypost.core.clock import get_now
from waypost.organisations.models import Organisation
from waypost.reports.models import ReportSchedule
from waypost.reports.schedules import enqueue_scheduled_reports, set_next_period
from waypost.users.models import User


async def create_schedule(tenant, template, *, first_day="2025-03-01", **attributes):
    body = {"templateId": template["id"], "format": "xlsx", "frequency": "daily"} | attributes
    schedule = (await tenant.manager.post("/report-schedules", json=body)).raise_for_status().json()
    async with tenant.session_factory.begin() as session:
        row = await session.get_one(ReportSchedule, UUID(schedule["id"]))
        set_next_period(row, date.fromisoformat(first_day), "Europe/London")
    return schedule


async def run_schedulers(resources, instant):
    with time_machine.travel(datetime.fromisoformat(instant)):
        await asyncio.gather(*(enqueue_scheduled_reports(resources) for _ in range(4)))


async def list_ranges(tenant):
    return sorted(
        (item["from"], item["to"])
        for item in (await tenant.manager.get("/reports")).json()["items"]
    )


@pytest.mark.parametrize(
    ("frequency", "first_day", "last_day", "run_at"),
    [
        ("daily", "2025-03-29", "2025-03-29", "2025-03-30T06:00+01:00"),
        ("weekly", "2025-03-03", "2025-03-09", "2025-03-10T06:00Z"),
        ("monthly", "2024-02-01", "2024-02-29", "2024-03-01T06:00Z"),
    ],
)
async def test_concurrent_workers_enqueue_a_period_once(
    tenant, template, resources, frequency, first_day, last_day, run_at
):
    await create_schedule(tenant, template, frequency=frequency, first_day=first_day)

    await run_schedulers(resources, run_at)
    await run_schedulers(resources, run_at)

    assert await list_ranges(tenant) == [(first_day, last_day)]


async def test_enqueues_each_period_that_became_due_during_an_outage(tenant, template, resources):
    await create_schedule(tenant, template)

    await run_schedulers(resources, "2025-03-04T05:59Z")

    assert await list_ranges(tenant) == [("2025-03-01",) * 2, ("2025-03-02",) * 2]


async def test_waits_for_the_end_of_the_day_in_a_changed_time_zone(tenant, template, resources):
    await create_schedule(tenant, template)
    await tenant.update_row(Organisation, tenant.org_id, time_zone="America/Los_Angeles")

    await run_schedulers(resources, "2025-03-01T22:00-08:00")
    early_ranges = await list_ranges(tenant)
    await run_schedulers(resources, "2025-03-02T06:00-08:00")

    assert early_ranges == []
    assert await list_ranges(tenant) == [("2025-03-01",) * 2]


async def test_does_not_run_a_paused_schedule(tenant, template, resources):
    await create_schedule(tenant, template, isActive=False)

    await run_schedulers(resources, "2025-03-04T06:00Z")

    assert await list_ranges(tenant) == []


async def test_resumes_with_the_current_period(tenant, template):
    schedule = await create_schedule(tenant, template, frequency="weekly", isActive=False)

    response = await tenant.manager.put(
        f"/report-schedules/{schedule['id']}", json=schedule | {"isActive": True}
    )

    next_run_at = datetime.fromisoformat(response.json()["nextRunAt"])
    assert next_run_at.isoweekday() == 1
    assert timedelta(0) < next_run_at - get_now() < timedelta(days=8)


async def test_skips_periods_while_the_owner_is_deactivated(tenant, template, resources):
    await create_schedule(tenant, template)
    await tenant.update_row(User, tenant.manager.user_id, active=False)

    await run_schedulers(resources, "2025-03-04T06:00Z")

    await tenant.update_row(User, tenant.manager.user_id, active=True)
    assert await list_ranges(tenant) == []


async def test_refuses_to_delete_a_layout_that_a_schedule_uses(tenant, template):
    layout = await create_layout(tenant.manager, template, {"store": ""})
    await create_schedule(tenant, template, layoutId=layout["id"])

    response = await tenant.manager.delete(f"/report-layouts/{layout['id']}")

    assert response.json()["code"] == "report_layout_in_use"


async def test_hides_a_schedule_from_other_users(tenant, template):
    schedule = await create_schedule(tenant, template)

    assert (await tenant.admin.get("/report-schedules")).json()["items"] == []
    assert (await tenant.admin.delete(f"/report-schedules/{schedule['id']}")).status_code == 404
