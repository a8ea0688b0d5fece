from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import set_committed_value

from waypost.core.errors import NotFoundError
from waypost.forms.media_items import list_media_ids
from waypost.media.models import Media
from waypost.submissions.models import SubmissionRevision
from waypost.submissions.visibility import (
    build_visibility_filter,
    can_read_personal_values,
    submissions,
)
from waypost.templates.models import Template
from waypost.templates.version_cache import VersionKey, load_versions
from waypost.users.rights import Principal


async def is_in_personal_answer(session: AsyncSession, *, media: Media, key: VersionKey) -> bool:
    layout = (await load_versions(session, keys=[key]))[key].layout
    revisions = await session.scalars(
        select(SubmissionRevision.answers).where(
            SubmissionRevision.submission_id == media.submission_id
        )
    )
    answers = (answer for values in revisions for answer in layout.iterate_answers(values))
    return media.id in list_media_ids(answer for answer in answers if answer.field.is_personal)


async def get_readable_media(
    session: AsyncSession, *, principal: Principal, media_id: UUID
) -> Media:
    """Return media that any revision of a submission visible to `principal` has claimed."""
    result = await session.execute(
        select(Media, Template.id, submissions.c.template_version, Template.reclassification_due_at)
        .join(submissions, submissions.c.id == Media.submission_id)
        .join(Template, Template.id == submissions.c.template_id)
        .where(
            Media.id == media_id, Media.claimed_at.is_not(None), build_visibility_filter(principal)
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("media", media_id)

    media, template_id, template_version, reclassification_due_at = row
    if reclassification_due_at is not None:
        # The stored is_personal may be stale. Only the reclassification writes the new value.
        key = (template_id, template_version)
        is_personal = await is_in_personal_answer(session, media=media, key=key)
        set_committed_value(media, "is_personal", is_personal)

    if media.is_personal and not can_read_personal_values(principal, media.author_id):
        raise NotFoundError("media", media_id)
    return media


async def block_media_deletion(session: AsyncSession, *, media_id: UUID) -> None:
    """Wait for an erasure in progress, and make a later one wait for this transaction."""
    statement = select(Media.id).where(Media.id == media_id)
    await session.execute(statement.with_for_update(read=True, key_share=True))
