"""Creates a task, or every occurrence of a series."""

from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.notifications.models import NotificationKind
from waypost.tasks.events import NotificationBatch, publish_task_refresh
from waypost.tasks.models import Task
from waypost.tasks.recurrence import list_periods
from waypost.tasks.references import validate_assignment, validate_place
from waypost.tasks.schemas import TaskCreate
from waypost.users.rights import Principal


async def create_tasks(session: AsyncSession, *, principal: Principal, body: TaskCreate) -> None:
    """The first occurrence gets `body.id`."""
    org_id = principal.org_id
    periods = list_periods(body, default_time_zone=principal.time_zone)
    await validate_place(session, org_id=org_id, place_id=body.place_id)
    await validate_assignment(
        session, org_id=org_id, assignee_ids=body.assignee_ids, template_id=body.template_id
    )

    shared_columns = body.model_dump(by_alias=False) | {
        "org_id": org_id,
        "series_id": body.id if body.recurrence else None,
        "recurrence": body.recurrence and body.recurrence.model_dump(mode="json"),
        "created_by": principal.user_id,
        "updated_by": principal.user_id,
    }
    rows = [
        shared_columns
        | {"id": uuid4() if index else body.id, "series_index": index, "start": start, "end": end}
        for index, (start, end) in enumerate(periods)
    ]
    result = await session.scalars(insert(Task).on_conflict_do_nothing().returning(Task), rows)
    tasks = result.all()
    if len(tasks) < len(rows):
        raise ApiError(409, "task_already_created", f"task_id={body.id} exists")

    notifications = NotificationBatch(principal)
    for task in tasks:
        notifications.add_task(task, NotificationKind.TASK_ASSIGNED, task.assignee_ids)
    await notifications.store_notifications(session)
    await publish_task_refresh(session, org_id=org_id, tasks=tasks)
