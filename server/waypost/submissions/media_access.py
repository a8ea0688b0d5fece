from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import NotFoundError
from waypost.media.models import Media
from waypost.submissions.visibility import (
    build_visibility_filter,
    can_read_personal_values,
    submissions,
)
from waypost.users.rights import Principal


async def get_readable_media(
    session: AsyncSession, *, principal: Principal, media_id: UUID
) -> Media:
    """Return media that any revision of a submission visible to `principal` has claimed."""
    result = await session.scalars(
        select(Media)
        .join(submissions, submissions.c.id == Media.submission_id)
        .where(
            Media.id == media_id, Media.claimed_at.is_not(None), build_visibility_filter(principal)
        )
    )
    media = result.one_or_none()
    if media is None or (
        media.is_personal and not can_read_personal_values(principal, media.author_id)
    ):
        raise NotFoundError("media", media_id)
    return media


async def block_media_deletion(session: AsyncSession, *, media_id: UUID) -> None:
    """Wait for an erasure in progress, and make a later one wait for this transaction."""
    statement = select(Media.id).where(Media.id == media_id)
    await session.execute(statement.with_for_update(read=True, key_share=True))
