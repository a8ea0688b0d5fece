"""Applies edits and deletions to stored submissions."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.errors import ApiError, NotFoundError
from waypost.submissions.changes import record_changes
from waypost.submissions.models import Submission, SubmissionRevision
from waypost.submissions.validation import ValidWrite
from waypost.users.rights import Principal, Right


async def lock_submission(
    session: AsyncSession, *, org_id: UUID, submission_id: UUID
) -> Submission | None:
    result = await session.scalars(
        select(Submission)
        .where(Submission.org_id == org_id, Submission.id == submission_id)
        .with_for_update(key_share=True)
    )
    return result.one_or_none()


def require_author(submission: Submission, principal: Principal) -> None:
    if submission.author_id == principal.user_id:
        return
    if Right.VIEW_ALL in principal.rights:
        raise ApiError(403, "not_author", f"submission_id={submission.id} has another author")
    raise NotFoundError("submission", submission.id)


async def add_revision(
    session: AsyncSession, *, principal: Principal, submission: Submission, valid: ValidWrite
) -> None:
    """Keep the edit as a revision. It becomes current unless a newer concurrent edit exists."""
    write = valid.write
    require_author(submission, principal)
    principal.require_right(Right.EDIT_OWN_SYNCED)
    if submission.deleted_at is not None:
        raise ApiError(409, "submission_deleted", f"submission_id={submission.id} is deleted")
    pinned_version = (submission.template_id, submission.template_version)
    if (write.template_id, write.template_version) != pinned_version:
        message = f"submission_id={submission.id} keeps the template version it was started on"
        raise ApiError(409, "template_mismatch", message)

    updated_at = valid.revision_columns["updated_at"]
    is_concurrent = write.base_revision_id != submission.revision_id
    becomes_current = not is_concurrent or updated_at > submission.updated_at
    session.add(
        SubmissionRevision(
            submission_id=submission.id,
            id=write.revision_id,
            answers=valid.revision_columns["answers"],
            updated_at=updated_at,
            received_at=get_now(),
            is_conflict=not becomes_current,
        )
    )
    columns = dict(valid.revision_columns)
    submission.has_personal_values |= columns.pop("has_personal_values")
    if not becomes_current:
        return

    if is_concurrent:
        replaced = await session.get_one(
            SubmissionRevision, (submission.id, submission.revision_id)
        )
        replaced.is_conflict = True
    for column_name, value in columns.items():
        setattr(submission, column_name, value)
    await record_changes(session, submission_ids=[submission.id])


async def delete_submission(
    session: AsyncSession, *, principal: Principal, submission_id: UUID
) -> datetime:
    """Soft-delete and return deleted_at. A repeated request is a replay and needs no right."""
    submission = await lock_submission(
        session, org_id=principal.org_id, submission_id=submission_id
    )
    if submission is None:
        raise NotFoundError("submission", submission_id)
    require_author(submission, principal)

    if submission.deleted_at is None:
        principal.require_right(Right.DELETE_OWN_SYNCED)
        submission.deleted_at = get_now()
        await record_changes(session, submission_ids=[submission.id])
    return submission.deleted_at
