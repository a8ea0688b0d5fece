"""Checks that a write's media has arrived, and binds it to the submission in one transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.errors import ApiError
from waypost.forms.layout import Answer
from waypost.forms.media_items import iterate_media_items
from waypost.media.models import Media
from waypost.submissions.validation import ValidWrite

# The lock keeps the clean-up job from deleting media between the check and the claim.
LOCK_MEDIA = (
    select(Media)
    .where(Media.id == any_(bindparam("ids")), Media.author_id == bindparam("author_id"))
    .order_by(Media.id)
    .with_for_update(key_share=True)
)
CLAIM_MEDIA = (
    update(Media)
    .where(Media.id == any_(bindparam("ids")))
    .values(
        claimed_at=func.coalesce(Media.claimed_at, bindparam("now")),
        is_personal=Media.is_personal | (Media.id == any_(bindparam("personal_ids"))),
    )
    .execution_options(synchronize_session=False)
)


def list_references(valid_writes: Sequence[ValidWrite]) -> list[tuple[UUID, Answer]]:
    return [
        (UUID(item["mediaId"]), answer)
        for valid in valid_writes
        if valid.revision_columns["media_ids"]
        for answer, item in iterate_media_items(valid.answers)
    ]


async def lock_referenced_media(
    session: AsyncSession, *, author_id: UUID, valid_writes: Sequence[ValidWrite]
) -> dict[UUID, Media]:
    media_ids = [media_id for media_id, _ in list_references(valid_writes)]
    if not media_ids:
        return {}
    locked = await session.scalars(LOCK_MEDIA, {"ids": media_ids, "author_id": author_id})
    return {media.id: media for media in locked}


def find_media_error(valid: ValidWrite, media_by_id: dict[UUID, Media]) -> ApiError | None:
    """Media of another author or another submission counts as missing."""
    missing_errors = {}
    kind_errors = {}
    for media_id, answer in list_references([valid]):
        media = media_by_id.get(media_id)
        if media is None or media.submission_id != valid.write.id or not media.is_complete:
            missing_errors[str(media_id)] = "media_missing"
        elif media.kind != answer.field.type:
            kind_errors[answer.path] = "media_type_invalid"

    if kind_errors:
        message = f"submission_id={valid.write.id} has media whose kind differs from its field type"
        return ApiError(422, "invalid_answers", message, kind_errors)
    if missing_errors:
        message = f"submission_id={valid.write.id} lacks media_ids={', '.join(missing_errors)}"
        return ApiError(409, "media_missing", message, missing_errors)
    return None


async def claim_media(session: AsyncSession, *, valid_writes: Sequence[ValidWrite]) -> None:
    references = list_references(valid_writes)
    if not references:
        return
    parameters = {
        "ids": [media_id for media_id, _ in references],
        "personal_ids": [media_id for media_id, answer in references if answer.field.is_personal],
        "now": get_now(),
    }
    await session.execute(CLAIM_MEDIA, parameters)
