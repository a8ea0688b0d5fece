from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import NotFoundError
from waypost.tasks.models import Task, TaskStatus
from waypost.tasks.schemas import SeriesScope


async def lock_tasks(
    session: AsyncSession, *, org_id: UUID, task_id: UUID, scope: SeriesScope
) -> list[Task]:
    """Return the task, then for scope=following its later occurrences that are not done."""
    is_in_scope = Task.id == task_id
    if scope == "following":
        target = await session.get(Task, task_id)
        if target and target.series_id:
            is_in_scope |= (
                (Task.series_id == target.series_id)
                & (Task.series_index > target.series_index)
                & (Task.status != TaskStatus.DONE)
            )

    # Every writer locks in id order, which prevents deadlocks.
    result = await session.scalars(
        select(Task)
        .where(Task.org_id == org_id, is_in_scope)
        .order_by(Task.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    tasks = sorted(result, key=lambda task: task.series_index)
    if not tasks or tasks[0].id != task_id:
        raise NotFoundError("task", task_id)
    return tasks
