"""Registers the files that a phone is about to upload."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.errors import ApiError
from waypost.media.models import Media
from waypost.media.schemas import MediaDeclaration, UploadProgress
from waypost.media.verification import MAX_BYTES_BY_KIND, is_allowed_type
from waypost.users.rights import Principal


def reject_declarations(
    items: Sequence[MediaDeclaration], *, status_code: int, code: str, reason: str
) -> None:
    """Raise if there are `items`. The error's fieldErrors are keyed by media id."""
    if items:
        field_errors = {str(item.id): code for item in items}
        message = f"{reason} for media_ids={', '.join(field_errors)}"
        raise ApiError(status_code, code, message, field_errors)


def is_same_file(media: Media, item: MediaDeclaration, principal: Principal) -> bool:
    stored = (media.author_id, media.submission_id, media.kind, media.bytes, media.sha256)
    return stored == (principal.user_id, item.submission_id, item.kind, item.bytes, item.sha256)


async def declare_media(
    session: AsyncSession, *, principal: Principal, items: Sequence[MediaDeclaration]
) -> list[UploadProgress]:
    reject_declarations(
        [item for item in items if item.bytes > MAX_BYTES_BY_KIND[item.kind]],
        status_code=413,
        code="media_too_large",
        reason=f"bytes exceeds max_bytes={MAX_BYTES_BY_KIND}",
    )
    reject_declarations(
        [item for item in items if not is_allowed_type(item.kind, item.content_type)],
        status_code=422,
        code="media_type_invalid",
        reason="kind does not allow contentType",
    )

    shared_columns = {
        "org_id": principal.org_id,
        "author_id": principal.user_id,
        "created_at": get_now(),
    }
    # Sorted by id, so that concurrent requests lock rows in the same order.
    rows = [dict(item) | shared_columns for item in sorted(items, key=lambda item: item.id)]
    await session.execute(insert(Media).on_conflict_do_nothing(), rows)

    stored = await session.scalars(select(Media).where(Media.id.in_(item.id for item in items)))
    media_by_id = {media.id: media for media in stored}
    reject_declarations(
        [item for item in items if not is_same_file(media_by_id[item.id], item, principal)],
        status_code=409,
        code="media_conflict",
        reason="the id belongs to another file",
    )
    return [UploadProgress.model_validate(media_by_id[item.id]) for item in items]
