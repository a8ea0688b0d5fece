"""Applies a planner's edit. The edit with the latest corrected updatedAt wins."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.client_time import correct_timestamp
from waypost.core.clock import get_now
from waypost.core.errors import ApiError
from waypost.notifications.models import NotificationKind
from waypost.tasks.events import NotificationBatch, publish_task_refresh
from waypost.tasks.locking import lock_tasks
from waypost.tasks.models import Task
from waypost.tasks.recurrence import Period, get_local_day, move_to_day, shift_recurrence
from waypost.tasks.references import validate_assignment, validate_place
from waypost.tasks.schemas import Recurrence, TaskUpdate
from waypost.users.rights import Principal

Columns = dict[str, Any]


def resolve_updated_at(task: Task, body: TaskUpdate) -> datetime:
    """Return the task's next updated_at, or raise 409 when a later edit is already stored."""
    updated_at = correct_timestamp(
        body.updated_at, sent_at=body.sent_at, received_at=get_now(), earliest=task.created_at
    )
    # An edit of the current copy wins even from a clock that is a few seconds slow.
    if updated_at < task.updated_at and body.base_updated_at != task.updated_at:
        message = f"task_id={task.id} has a later edit, with updated_at={task.updated_at}"
        raise ApiError(409, "task_edit_superseded", message)
    return max(updated_at, task.updated_at + timedelta(milliseconds=1))


def get_content_columns(body: TaskUpdate) -> Columns:
    return body.model_dump(
        include={"title", "notes", "assignee_ids"}, exclude_none=True, by_alias=False
    ) | body.model_dump(include={"template_id", "place_id"}, exclude_unset=True, by_alias=False)


def list_schedule_columns(tasks: list[Task], body: TaskUpdate, time_zone: str) -> list[Columns]:
    """Each following occurrence moves by as many days as the first, to the same local times."""
    if body.start is None or body.end is None:
        return [{} for _ in tasks]
    period = Period(body.start, body.end)
    if len(tasks) == 1:
        return [period._asdict()]

    recurrence = Recurrence.model_validate(tasks[0].recurrence)
    zone = ZoneInfo(recurrence.time_zone or time_zone)
    offset = get_local_day(period.start, zone) - get_local_day(tasks[0].start, zone)
    shifted_recurrence = shift_recurrence(recurrence, offset).model_dump(mode="json")
    return [
        move_to_day(period, day=get_local_day(task.start, zone) + offset, zone=zone)._asdict()
        | {"recurrence": shifted_recurrence}
        for task in tasks
    ]


async def validate_references(session: AsyncSession, tasks: list[Task], columns: Columns) -> None:
    org_id = tasks[0].org_id
    await validate_place(session, org_id=org_id, place_id=columns.get("place_id"))
    if columns.keys().isdisjoint({"assignee_ids", "template_id"}):
        return

    assignments = {
        (
            frozenset(columns.get("assignee_ids", task.assignee_ids)),
            columns.get("template_id", task.template_id),
        )
        for task in tasks
    }
    for assignee_ids, template_id in assignments:
        await validate_assignment(
            session, org_id=org_id, assignee_ids=assignee_ids, template_id=template_id
        )


def apply_columns(
    task: Task, columns: Columns, notifications: NotificationBatch, *, is_concurrent: bool
) -> None:
    changed_names = {name for name, value in columns.items() if getattr(task, name) != value}
    if is_concurrent and changed_names.intersection(task.updated_columns):
        notifications.add_task(task, NotificationKind.TASK_EDIT_REPLACED, [task.updated_by])

    previous_ids = set(task.assignee_ids)
    task.updated_columns = sorted(changed_names)
    for name, value in columns.items():
        setattr(task, name, value)

    current_ids = set(task.assignee_ids)
    notifications.add_task(task, NotificationKind.TASK_ASSIGNED, current_ids - previous_ids)
    notifications.add_task(task, NotificationKind.TASK_CANCELLED, previous_ids - current_ids)
    if changed_names & {"start", "end"}:
        notifications.add_task(task, NotificationKind.TASK_RESCHEDULED, previous_ids & current_ids)


async def update_tasks(
    session: AsyncSession, *, principal: Principal, task_id: UUID, body: TaskUpdate
) -> None:
    tasks = await lock_tasks(session, org_id=principal.org_id, task_id=task_id, scope=body.scope)
    target = tasks[0]
    is_concurrent = body.base_updated_at not in (None, target.updated_at)
    updated_at = resolve_updated_at(target, body)
    columns = get_content_columns(body)
    await validate_references(session, tasks, columns)

    notifications = NotificationBatch(principal)
    schedules = list_schedule_columns(tasks, body, principal.time_zone)
    for task, schedule_columns in zip(tasks, schedules, strict=True):
        apply_columns(task, columns | schedule_columns, notifications, is_concurrent=is_concurrent)
        task.updated_at, task.updated_by = updated_at, principal.user_id
    await session.flush()

    await notifications.store_notifications(session)
    await publish_task_refresh(session, org_id=principal.org_id, tasks=tasks)
