from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.submissions.models import SubmissionChange


async def record_changes(session: AsyncSession, *, submission_ids: list[UUID]) -> None:
    """Move submissions to the end of their organisation's change feed."""
    await session.execute(
        update(SubmissionChange)
        .where(SubmissionChange.submission_id.in_(submission_ids))
        .values(sequence_number=None)
    )
