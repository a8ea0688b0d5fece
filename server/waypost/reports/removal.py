from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.file_store import FileStore
from waypost.submissions.models import Submission


async def remove_reports_with_submissions(
    session: AsyncSession, *, file_store: FileStore, submissions: Sequence[Submission]
) -> None:
    """Runs in the transaction that erases the personal values of `submissions`."""
