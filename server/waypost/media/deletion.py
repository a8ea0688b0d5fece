import asyncio
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.file_store import FileStore
from waypost.core.resources import Resources
from waypost.media.models import Media

UNCLAIMED_MEDIA_LIFETIME = timedelta(days=30)
DELETION_BATCH_SIZE = 200


async def delete_media(
    session: AsyncSession, *, file_store: FileStore, media_ids: Collection[UUID]
) -> None:
    """Delete the rows and all files of `media_ids`. Unknown ids are ignored.

    The files are deleted before the caller commits, so a failure never leaves a file without a row.
    """
    statement = delete(Media).where(Media.id == any_(bindparam("ids"))).returning(Media)
    for media in await session.scalars(statement, {"ids": list(media_ids)}):
        await asyncio.to_thread(file_store.delete_directory, media.directory_key)


async def delete_unclaimed_media(resources: Resources) -> None:
    statement = (
        select(Media.id)
        .where(Media.claimed_at.is_(None), Media.created_at < get_now() - UNCLAIMED_MEDIA_LIFETIME)
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with resources.session_factory.begin() as session:
            media_ids = (await session.scalars(statement)).all()
            if not media_ids:
                return
            await delete_media(session, file_store=resources.file_store, media_ids=media_ids)
