from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waypost.users.rights import Principal


async def complete_linked_tasks(
    session: AsyncSession, *, principal: Principal, submission_ids_by_task_id: dict[UUID, UUID]
) -> None:
    """Runs in the transaction that creates the submissions."""
