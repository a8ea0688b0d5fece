from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.submissions.models import SubmissionChange


async def record_change(session: AsyncSession, *, submission_id: UUID) -> None:
    """Move a submission to the end of its organisation's change feed."""
    await session.execute(
        update(SubmissionChange)
        .where(SubmissionChange.submission_id == submission_id)
        .values(sequence_number=None)
    )
