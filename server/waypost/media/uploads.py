"""Receives the parts of an upload.

A part is stored as its own object before received_bytes advances by compare-and-set, so any
process can continue an upload and a duplicate request has no effect.
"""

import asyncio
import shutil
from contextlib import closing
from io import BytesIO
from tempfile import SpooledTemporaryFile
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError, NotFoundError
from waypost.core.file_store import FileStore
from waypost.media.models import Media
from waypost.media.verification import MEBIBYTE, verify_content

MAX_IN_MEMORY_BYTES = 2 * MEBIBYTE

SELECT_OWN_MEDIA = (
    select(Media)
    .where(Media.id == bindparam("media_id"), Media.author_id == bindparam("author_id"))
    .execution_options(populate_existing=True)
)
UPDATE_AT_OFFSET = update(Media).where(
    Media.id == bindparam("media_id"), Media.received_bytes == bindparam("offset")
)


async def get_own_media(session: AsyncSession, *, author_id: UUID, media_id: UUID) -> Media:
    parameters = {"media_id": media_id, "author_id": author_id}
    media = (await session.scalars(SELECT_OWN_MEDIA, parameters)).one_or_none()
    if media is None:
        raise NotFoundError("media", media_id)
    return media


async def compare_and_set(session: AsyncSession, media: Media, **columns: object) -> bool:
    """Commit `columns`, unless another request changed received_bytes after `media` was read."""
    # A single statement needs no BEGIN and COMMIT, which saves two round trips per part.
    connection = await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    result = await connection.execute(
        UPDATE_AT_OFFSET, {"media_id": media.id, "offset": media.received_bytes, **columns}
    )
    await session.commit()
    return result.rowcount == 1


async def delete_parts(file_store: FileStore, part_keys: list[str]) -> None:
    await asyncio.gather(*(asyncio.to_thread(file_store.delete_file, key) for key in part_keys))


def assemble_content(file_store: FileStore, media: Media, last_part: bytes) -> str:
    """Concatenate, verify and store the parts, and return the detected content type."""
    with SpooledTemporaryFile(MAX_IN_MEMORY_BYTES) as content:
        for key in media.part_keys:
            with closing(file_store.open_file(key)) as part:
                shutil.copyfileobj(part, content)
        content.write(last_part)

        content_type = verify_content(media, content)
        content.seek(0)
        file_store.write_file(media.content_key, content)
    return content_type


async def append_part(
    session: AsyncSession, file_store: FileStore, media: Media, part: bytes
) -> bool:
    key = f"{media.directory_key}/part-{uuid4()}"
    await asyncio.to_thread(file_store.write_file, key, BytesIO(part))

    is_stored = await compare_and_set(
        session,
        media,
        received_bytes=media.received_bytes + len(part),
        part_keys=[*media.part_keys, key],
    )
    if not is_stored:
        await delete_parts(file_store, [key])
    return is_stored


async def restart_upload(session: AsyncSession, file_store: FileStore, media: Media) -> None:
    if await compare_and_set(session, media, received_bytes=0, part_keys=[]):
        await delete_parts(file_store, media.part_keys)


async def complete_upload(
    session: AsyncSession, file_store: FileStore, media: Media, part: bytes
) -> bool:
    try:
        content_type = await asyncio.to_thread(assemble_content, file_store, media, part)
    except FileNotFoundError:
        # A part was lost, or a concurrent request completed the upload and deleted the parts.
        await restart_upload(session, file_store, media)
        return False
    except ApiError:
        await restart_upload(session, file_store, media)
        raise

    is_stored = await compare_and_set(
        session, media, received_bytes=media.bytes, part_keys=[], content_type=content_type
    )
    if is_stored:
        await delete_parts(file_store, media.part_keys)
    return is_stored


async def receive_part(
    session: AsyncSession, *, file_store: FileStore, media: Media, offset: int, part: bytes
) -> int:
    """Store `part` if `offset` is the expected one, and return received_bytes."""
    if media.is_complete or offset != media.received_bytes:
        return media.received_bytes
    end_offset = offset + len(part)
    if end_offset > media.bytes:
        message = f"{end_offset=} exceeds the declared bytes={media.bytes} of media_id={media.id}"
        raise ApiError(413, "media_too_large", message)

    # The connection returns to the pool, so that a slow file store delays no other request.
    await session.commit()

    store_part = complete_upload if end_offset == media.bytes else append_part
    if await store_part(session, file_store, media, part):
        return end_offset

    current = await get_own_media(session, author_id=media.author_id, media_id=media.id)
    return current.received_bytes
