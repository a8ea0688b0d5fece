"""Erases personal values from submissions, their revisions, their media and stored reports."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import flag_modified

from waypost.core.clock import get_now
from waypost.core.file_store import FileStore
from waypost.core.resources import Resources
from waypost.forms.media_items import list_media_ids
from waypost.media.deletion import delete_media
from waypost.media.models import Media
from waypost.notifications.service import publish_refresh
from waypost.privacy.models import PrivacyLogEntry
from waypost.privacy.personal_answers import (
    RowIds,
    list_personal_answers,
    load_revisions,
    load_version,
    update_derived_columns,
)
from waypost.reports.removal import remove_reports_with_submissions
from waypost.submissions.changes import record_changes
from waypost.submissions.models import Submission, SubmissionRevision

# Covers every revision, because an edit can restore the media of an earlier one.
LOCK_MEDIA = text("""
    SELECT id FROM media
    WHERE id = ANY(ARRAY(
        SELECT CAST(item ->> 'mediaId' AS uuid)
        FROM submission_revisions, jsonb_path_query(
            answers, 'strict $.** ? (@.type() == "array")[*] ? (exists(@.mediaId))'
        ) AS item
        WHERE submission_id = ANY(:ids)
    ))
    ORDER BY id
    FOR UPDATE
""")
LOCK_SUBMISSIONS = (
    select(Submission)
    .where(Submission.id == any_(bindparam("ids")))
    .order_by(Submission.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_submissions(session: AsyncSession, ids: list[UUID]) -> Sequence[Submission]:
    """Locks media before submissions, as a write does. The opposite order would deadlock."""
    await session.execute(LOCK_MEDIA, {"ids": ids})
    return (await session.scalars(LOCK_SUBMISSIONS, {"ids": ids})).all()


async def erase_submission(
    session: AsyncSession, submission: Submission, row_ids: RowIds
) -> set[UUID]:
    """Return the ids of the media that the erased answers held."""
    version = await load_version(session, submission)
    layout = version.layout
    copies: list[Submission | SubmissionRevision] = [
        submission,
        *await load_revisions(session, submission.id),
    ]

    media_ids: set[UUID] = set()
    for copy in copies:
        answers = list_personal_answers(layout, copy.answers, row_ids)
        media_ids.update(list_media_ids(answers))
        for answer in answers:
            del answer.container[answer.field.id]
        flag_modified(copy, "answers")

    # Until the reclassification, derived columns can contain a newly personal answer.
    update_derived_columns(submission, version)
    submission.media_ids = [
        media_id for media_id in submission.media_ids if media_id not in media_ids
    ]
    submission.has_personal_values = any(
        list_personal_answers(layout, copy.answers, None) for copy in copies
    )
    submission.erased_at = get_now()
    await record_changes(session, submission_ids=[submission.id])
    return media_ids


async def apply_erasure(
    session: AsyncSession, *, file_store: FileStore, entry: PrivacyLogEntry
) -> None:
    """Erase what `entry` lists."""
    row_ids_by_id = {UUID(key): row_ids for key, row_ids in entry.row_ids_by_submission_id.items()}
    submissions = await lock_submissions(session, list(row_ids_by_id))

    media_ids: set[UUID] = set()
    for submission in submissions:
        media_ids |= await erase_submission(session, submission, row_ids_by_id[submission.id])

    await delete_media(session, file_store=file_store, media_ids=media_ids)
    await remove_reports_with_submissions(session, file_store=file_store, submissions=submissions)
    await publish_refresh(session, user_ids={submission.author_id for submission in submissions})


async def delete_media_of_refused_edits(resources: Resources) -> None:
    """A phone uploads an edit's media before it learns that the submission is erased."""
    async with resources.session_factory.begin() as session:
        media_ids = await session.scalars(
            select(Media.id)
            .join(Submission, Submission.id == Media.submission_id)
            .where(Media.claimed_at.is_(None), Submission.erased_at.is_not(None))
        )
        await delete_media(session, file_store=resources.file_store, media_ids=media_ids.all())
