"""Advances tasks to inProgress and done. Each change is idempotent and reopens no task."""

from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError, NotFoundError
from waypost.tasks.access import build_status_change_filter
from waypost.tasks.events import publish_task_refresh
from waypost.tasks.models import OPEN_STATUSES, Task, TaskStatus
from waypost.users.rights import Principal


async def lock_permitted_tasks(
    session: AsyncSession, *, principal: Principal, task_ids: Collection[UUID]
) -> Sequence[Task]:
    if not task_ids:
        return []

    result = await session.scalars(
        select(Task)
        .where(build_status_change_filter(principal), Task.id.in_(task_ids))
        .order_by(Task.id)
        .with_for_update()
    )
    return result.all()


async def lock_permitted_task(
    session: AsyncSession, *, principal: Principal, task_id: UUID
) -> Task:
    tasks = await lock_permitted_tasks(session, principal=principal, task_ids=[task_id])
    if not tasks:
        raise NotFoundError("assigned task", task_id)
    return tasks[0]


async def start_task(session: AsyncSession, *, principal: Principal, task_id: UUID) -> None:
    task = await lock_permitted_task(session, principal=principal, task_id=task_id)
    if task.status == TaskStatus.PLANNED:
        task.status = TaskStatus.IN_PROGRESS
        await publish_task_refresh(session, org_id=principal.org_id, tasks=[task])


async def complete_task(session: AsyncSession, *, principal: Principal, task_id: UUID) -> None:
    task = await lock_permitted_task(session, principal=principal, task_id=task_id)
    if task.status not in OPEN_STATUSES:
        return
    if task.template_id:
        message = f"task_id={task_id} is completed by submitting template_id={task.template_id}"
        raise ApiError(409, "task_requires_submission", message)

    task.status = TaskStatus.DONE
    task.completed_by = principal.user_id
    await publish_task_refresh(session, org_id=principal.org_id, tasks=[task])


async def complete_linked_tasks(
    session: AsyncSession,
    *,
    principal: Principal,
    locked_tasks: Sequence[Task],
    submission_ids_by_task_id: Mapping[UUID | None, UUID],
) -> None:
    """Runs in the transaction that creates the submissions.

    A task that is deleted, closed or reassigned is skipped, so that it rejects no submission.
    """
    tasks = [
        task
        for task in locked_tasks
        if task.status in OPEN_STATUSES and task.id in submission_ids_by_task_id
    ]
    if not tasks:
        return

    for task in tasks:
        task.status = TaskStatus.DONE
        task.completed_by = principal.user_id
        task.submission_id = submission_ids_by_task_id[task.id]
    await publish_task_refresh(session, org_id=principal.org_id, tasks=tasks)
