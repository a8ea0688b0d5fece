"""Plans the days around today. A task whose time has passed is done, apart from one."""

from datetime import datetime, timedelta
from uuid import uuid4

from dev.server.demo.evidence import EvidenceBuilder, upload_evidence
from dev.server.demo.forms import get_place_name
from dev.server.demo.task_plans import PLANS_BY_KEY, DemoPlan, DemoTask
from dev.server.demo.tenant import TIME_ZONE, DemoTenant, JsonObject, get_local_time
from tests.builders import create_submission
from tests.tenants import UserClient
from waypost.core.clock import get_now

PAST_DAY_COUNT = 6
COMING_DAY_COUNT = 12
# Hours after 08:00.
DAY_SLOTS = (1, 3, 6)
TODAY_SLOTS = (0.5, 2, 4, 5.5, 7)
# Today's slots move later with the clock, so that three are still ahead in the evening.
MAX_TODAY_DELAY_HOURS = 8


def get_manager(tenant: DemoTenant) -> UserClient:
    return tenant.get_clients("Managers")[0]


async def create_task(
    tenant: DemoTenant,
    task: DemoTask,
    start: datetime,
    assignees: list[UserClient],
    **attributes: object,
) -> JsonObject:
    body = {
        "title": task.title,
        "notes": task.notes,
        "assigneeIds": [str(client.user_id) for client in assignees],
        "templateId": task.form and tenant.templates[task.form.name]["id"],
        "placeId": tenant.random.choice(tenant.places)["id"],
        "start": start.isoformat(),
        "end": (start + timedelta(minutes=task.duration_minutes)).isoformat(),
    } | attributes
    return (await get_manager(tenant).post("/tasks", json=body)).raise_for_status().json()


async def create_done_task(
    tenant: DemoTenant, task: DemoTask, start: datetime, assignee: UserClient
) -> None:
    form = task.form
    if form is None:
        task_id = (await create_task(tenant, task, start, [assignee]))["id"]
        (await assignee.post(f"/tasks/{task_id}/complete")).raise_for_status()
        return

    values = form.generate_values(tenant.random, start)
    place_name = get_place_name(form, values)
    place_id = next(place["id"] for place in tenant.places if place["name"] == place_name)
    task_id = (await create_task(tenant, task, start, [assignee], placeId=place_id))["id"]

    submission_id = str(uuid4())
    evidence = EvidenceBuilder(tenant, submission_id, place_name, start)
    values |= form.generate_evidence(evidence, values)
    await upload_evidence(assignee, [evidence])
    await create_submission(
        assignee,
        tenant.templates[form.name],
        values,
        id=submission_id,
        taskId=task_id,
        createdAt=start.isoformat(),
        consentedAt=start.isoformat(),
        updatedAt=start.isoformat(),
    )


def list_starts(day_offset: int, user_index: int) -> list[datetime]:
    first_start = get_local_time(day_offset=day_offset, hour=8, minute=30 * (user_index % 2))
    if day_offset == 0:
        delay = min(max(get_now().astimezone(TIME_ZONE).hour - 11, 0), MAX_TODAY_DELAY_HOURS)
        slots = [slot + delay for slot in TODAY_SLOTS[:: user_index + 1]]
    else:
        slot_count = {6: 1, 7: 0}.get(first_start.isoweekday(), len(DAY_SLOTS))
        slots = [slot + day_offset % 3 / 2 for slot in DAY_SLOTS[:slot_count]]
    return [first_start + timedelta(hours=slot) for slot in slots]


async def seed_visits(tenant: DemoTenant, plan: DemoPlan) -> None:
    for user_index, assignee in enumerate(tenant.get_clients("Field users")):
        for day_offset in range(-PAST_DAY_COUNT, COMING_DAY_COUNT + 1):
            for index, start in enumerate(list_starts(day_offset, user_index)):
                task = plan.visits[(index + day_offset + user_index) % len(plan.visits)]
                if start + timedelta(minutes=task.duration_minutes) < get_now():
                    await create_done_task(tenant, task, start, assignee)
                else:
                    await create_task(tenant, task, start, [assignee])

        receipt = {"createdUntil": get_now().isoformat()}
        (await assignee.post("/notifications/read", json=receipt)).raise_for_status()


async def seed_tasks(tenant: DemoTenant) -> None:
    plan = PLANS_BY_KEY[tenant.definition.key]
    manager, field_users = get_manager(tenant), tenant.get_clients("Field users")
    await seed_visits(tenant, plan)

    overdue_start = get_local_time(day_offset=-1, hour=17)
    await create_task(tenant, plan.visits[3], overdue_start, field_users[:1])
    await create_task(tenant, plan.night_task, get_local_time(day_offset=1, hour=22), field_users)
    review_start = get_local_time(day_offset=0, hour=16, minute=30)
    await create_task(tenant, plan.manager_task, review_start, [manager], placeId=None)

    meeting_start = get_local_time(day_offset=1, hour=8)
    until = (meeting_start + timedelta(weeks=8)).date().isoformat()
    await create_task(
        tenant,
        plan.weekly_meeting,
        meeting_start,
        [manager, *field_users],
        placeId=None,
        recurrence={"frequency": "weekly", "weekdays": [1], "until": until},
    )

    cancelled_start = get_local_time(day_offset=1, hour=17)
    cancelled_task = await create_task(tenant, plan.visits[1], cancelled_start, field_users[:1])
    (await manager.post(f"/tasks/{cancelled_task['id']}/cancel")).raise_for_status()
