"""Receives the parts of an upload.

A part is stored as its own object before received_bytes advances by compare-and-set, so any
process can continue an upload and a duplicate request has no effect.
"""

import asyncio
import shutil
from contextlib import closing
from io import BufferedRandom, BytesIO
from tempfile import TemporaryFile
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.driver_statements import DriverStatement
from waypost.core.errors import ApiError, NotFoundError
from waypost.core.file_store import FileStore
from waypost.media.models import Media
from waypost.media.verification import verify_content

SELECT_OWN_MEDIA = DriverStatement(
    select(Media).where(
        Media.id == bindparam("media_id"), Media.author_id == bindparam("author_id")
    )
)
UPDATE_AT_OFFSET = DriverStatement(
    update(Media)
    .where(Media.id == bindparam("media_id"), Media.received_bytes == bindparam("offset"))
    .values({name: bindparam(name) for name in ("received_bytes", "part_keys", "content_type")})
    .returning(Media.id)
)


async def get_own_media(session: AsyncSession, *, author_id: UUID, media_id: UUID) -> Media:
    """Return a snapshot that is not attached to `session`."""
    rows = await SELECT_OWN_MEDIA.fetch_rows(session, media_id=media_id, author_id=author_id)
    if not rows:
        raise NotFoundError("media", media_id)
    return Media(**vars(rows[0]))


async def compare_and_set(
    session: AsyncSession,
    media: Media,
    *,
    received_bytes: int,
    part_keys: list[str],
    content_type: str | None = None,
) -> bool:
    """Commit the values, unless another request changed received_bytes after `media` was read."""
    updated_rows = await UPDATE_AT_OFFSET.fetch_rows(
        session,
        media_id=media.id,
        offset=media.received_bytes,
        received_bytes=received_bytes,
        part_keys=part_keys,
        content_type=content_type or media.content_type,
    )
    await session.commit()
    return bool(updated_rows)


async def delete_parts(file_store: FileStore, part_keys: list[str]) -> None:
    await asyncio.gather(*(asyncio.to_thread(file_store.delete_file, key) for key in part_keys))


def store_content(file_store: FileStore, media: Media, content: BytesIO | BufferedRandom) -> str:
    content_type = verify_content(media, content)
    content.seek(0)
    file_store.write_file(media.content_key, content)
    return content_type


def assemble_content(file_store: FileStore, media: Media, last_part: bytes) -> str:
    """Concatenate, verify and store the parts, and return the detected content type."""
    if not media.part_keys:
        return store_content(file_store, media, BytesIO(last_part))

    with TemporaryFile() as content:
        for key in media.part_keys:
            with closing(file_store.open_file(key)) as part:
                shutil.copyfileobj(part, content)
        content.write(last_part)
        return store_content(file_store, media, content)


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
