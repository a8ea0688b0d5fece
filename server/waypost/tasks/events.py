"""Tells users about task changes, in the transaction that makes them."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waypost.notifications.models import NotificationKind
from waypost.notifications.service import create_notifications, publish_refresh
from waypost.tasks.access import list_team_viewer_ids
from waypost.tasks.models import OPEN_STATUSES, Task
from waypost.users.rights import Principal


async def publish_task_refresh(
    session: AsyncSession, *, org_id: UUID, tasks: Iterable[Task]
) -> None:
    """Refresh the phone of every user who can see one of `tasks`."""
    assignee_ids = {user_id for task in tasks for user_id in task.assignee_ids}
    if assignee_ids:
        viewer_ids = await list_team_viewer_ids(session, org_id=org_id)
        await publish_refresh(session, user_ids=assignee_ids.union(viewer_ids))


class NotificationBatch:
    """Collects one request's notifications, so that a series sends one per user and kind."""

    def __init__(self, principal: Principal) -> None:
        self.principal = principal
        self.tasks_by_key: dict[tuple[UUID, NotificationKind], list[Task]] = defaultdict(list)

    def add_task(self, task: Task, kind: NotificationKind, user_ids: Iterable[UUID]) -> None:
        """Skip closed tasks, and the user who makes the change."""
        if task.status in OPEN_STATUSES:
            for user_id in set(user_ids) - {self.principal.user_id}:
                self.tasks_by_key[user_id, kind].append(task)

    async def store_notifications(self, session: AsyncSession) -> None:
        for (user_id, kind), tasks in self.tasks_by_key.items():
            first_task = min(tasks, key=lambda task: task.start)
            await create_notifications(
                session,
                org_id=self.principal.org_id,
                user_ids=[user_id],
                kind=kind,
                title=first_task.title,
                subject_id=first_task.id,
                details={"start": first_task.start, "occurrenceCount": len(tasks)},
            )
