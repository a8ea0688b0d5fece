"""Cancels and deletes tasks. Assignees are told of both as a cancellation."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.notifications.models import NotificationKind
from waypost.tasks.events import NotificationBatch, publish_task_refresh
from waypost.tasks.locking import lock_tasks
from waypost.tasks.models import Task, TaskStatus
from waypost.tasks.schemas import SeriesScope
from waypost.users.rights import Principal


async def notify_cancellation(
    session: AsyncSession, *, principal: Principal, tasks: list[Task]
) -> None:
    notifications = NotificationBatch(principal)
    for task in tasks:
        notifications.add_task(task, NotificationKind.TASK_CANCELLED, task.assignee_ids)
    await notifications.store_notifications(session)
    await publish_task_refresh(session, org_id=principal.org_id, tasks=tasks)


async def cancel_tasks(
    session: AsyncSession, *, principal: Principal, task_id: UUID, scope: SeriesScope
) -> None:
    tasks = await lock_tasks(session, org_id=principal.org_id, task_id=task_id, scope=scope)
    if tasks[0].status == TaskStatus.DONE:
        raise ApiError(409, "task_already_done", f"task_id={task_id} has status=done")

    await notify_cancellation(session, principal=principal, tasks=tasks)
    for task in tasks:
        task.status = TaskStatus.CANCELLED
    await session.flush()


async def delete_tasks(
    session: AsyncSession, *, principal: Principal, task_id: UUID, scope: SeriesScope
) -> None:
    tasks = await lock_tasks(session, org_id=principal.org_id, task_id=task_id, scope=scope)

    await notify_cancellation(session, principal=principal, tasks=tasks)
    for task in tasks:
        await session.delete(task)
