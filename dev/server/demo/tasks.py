"""Creates the tasks around today. A task whose time has passed is done, apart from one."""

from datetime import datetime, timedelta

from sqlalchemy import DateTime, update

from dev.server.demo.submissions import fill_in_form, post_submissions
from dev.server.demo.task_plans import DemoPlan, DemoTask
from dev.server.demo.tenant import DemoTenant, get_local_time, post_json
from dev.server.demo.visits import FUTURE_DAY_COUNT, Visit, plan_visits
from tests.tenants import UserClient
from waypost.core.clock import get_now
from waypost.notifications.models import Notification

# Each task takes one request, so older visits have only their submission.
PAST_TASK_DAY_COUNT = 6


async def create_task(
    tenant: DemoTenant,
    task: DemoTask,
    start: datetime,
    assignees: list[UserClient],
    **attributes: object,
) -> str:
    """Return the id of the task."""
    body = {
        "title": task.title,
        "notes": task.notes,
        "assigneeIds": [str(client.user_id) for client in assignees],
        "templateId": task.form and tenant.templates[task.form.name]["id"],
        "start": start.isoformat(),
        "end": (start + task.duration).isoformat(),
    }
    return (await post_json(tenant.manager, "/tasks", body | attributes))["id"]


async def seed_user_visits(tenant: DemoTenant, assignee: UserClient, visits: list[Visit]) -> None:
    first_task_start = get_local_time(day_offset=-PAST_TASK_DAY_COUNT, hour=0)
    old_visits = [visit for visit in visits if visit.start < first_task_start]
    writes = [await fill_in_form(tenant, assignee, item) for item in old_visits if item.task.form]

    for visit in visits[len(old_visits) :]:
        place_id = tenant.places[visit.place_index]["id"]
        task_id = await create_task(tenant, visit.task, visit.start, [assignee], placeId=place_id)
        if visit.is_finished and visit.task.form:
            writes.append(await fill_in_form(tenant, assignee, visit) | {"taskId": task_id})
        elif visit.is_finished:
            await post_json(assignee, f"/tasks/{task_id}/complete")

    await post_submissions(assignee, writes)


async def backdate_notifications(tenant: DemoTenant) -> None:
    """The API stamps each notification with the current time, so this bypasses it."""
    task_start = Notification.details["start"].astext.cast(DateTime(timezone=True))
    async with tenant.session_factory.begin() as session:
        await session.execute(
            update(Notification)
            .where(Notification.user_id.in_([client.user_id for client in tenant.field_users]))
            .values(created_at=task_start - timedelta(days=FUTURE_DAY_COUNT + 1), read_at=get_now())
        )


async def seed_visits(tenant: DemoTenant, plan: DemoPlan) -> None:
    for user_index, assignee in enumerate(tenant.field_users):
        await seed_user_visits(tenant, assignee, plan_visits(tenant, plan, user_index))
    await backdate_notifications(tenant)


async def seed_other_tasks(tenant: DemoTenant, plan: DemoPlan) -> None:
    manager, field_users = tenant.manager, tenant.field_users
    place_ids = [place["id"] for place in tenant.places]

    start = get_local_time(day_offset=-1, hour=17)
    await create_task(tenant, plan.overdue_task, start, field_users[:1], placeId=place_ids[1])

    start = get_local_time(day_offset=1, hour=22)
    await create_task(tenant, plan.night_task, start, field_users, placeId=place_ids[0])

    start = get_local_time(day_offset=0, hour=16, minute=30)
    await create_task(tenant, plan.manager_task, start, [manager])

    start = get_local_time(day_offset=1, hour=8)
    until = (start + timedelta(weeks=8)).date().isoformat()
    recurrence = {"frequency": "weekly", "weekdays": [1], "until": until}
    attendees = [manager, *field_users]
    await create_task(tenant, plan.weekly_meeting, start, attendees, recurrence=recurrence)

    start = get_local_time(day_offset=1, hour=17)
    task_id = await create_task(
        tenant, plan.visit_tasks[1], start, field_users[:1], placeId=place_ids[2]
    )
    await post_json(manager, f"/tasks/{task_id}/cancel")
