"""The write path that single and batch requests share."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError, NotFoundError
from waypost.submissions.creation import WriteKey, create_submissions
from waypost.submissions.media_claims import claim_media, find_media_error, lock_referenced_media
from waypost.submissions.models import SubmissionRevision
from waypost.submissions.revisions import add_revision, lock_submission
from waypost.submissions.schemas import SubmissionWrite, WriteAcknowledgement
from waypost.submissions.validation import ValidWrite, load_write_context, validate_write
from waypost.users.rights import Principal


async def save_submissions(
    session: AsyncSession, *, principal: Principal, writes: Sequence[SubmissionWrite]
) -> dict[WriteKey, WriteAcknowledgement | ApiError]:
    """Answer each write separately: a rejected write does not affect the others."""
    validations = await validate_writes(session, principal=principal, writes=writes)
    valid_writes = [result for result in validations.values() if isinstance(result, ValidWrite)]
    created_keys = await create_submissions(session, principal=principal, valid_writes=valid_writes)

    results: dict[WriteKey, WriteAcknowledgement | ApiError] = {}
    # Sorted by submission id, so that concurrent batches lock rows in the same order.
    for key in sorted(validations, key=lambda key: key[0].int):
        submission_id, revision_id = key
        try:
            current_revision_id = revision_id
            if key not in created_keys:
                current_revision_id = await apply_to_stored_submission(
                    session, principal=principal, key=key, validation=validations[key]
                )
        except ApiError as error:
            results[key] = error
        else:
            results[key] = WriteAcknowledgement(
                id=submission_id, revision_id=revision_id, current_revision_id=current_revision_id
            )
    return results


async def validate_writes(
    session: AsyncSession, *, principal: Principal, writes: Sequence[SubmissionWrite]
) -> dict[WriteKey, ValidWrite | ApiError]:
    context = await load_write_context(session, principal=principal, writes=writes)
    validations: dict[WriteKey, ValidWrite | ApiError] = {}
    for write in writes:
        try:
            validations[write.id, write.revision_id] = validate_write(write, context)
        except ApiError as error:
            validations[write.id, write.revision_id] = error

    valid_writes = [result for result in validations.values() if isinstance(result, ValidWrite)]
    media_by_id = await lock_referenced_media(
        session, author_id=principal.user_id, valid_writes=valid_writes
    )
    for valid in valid_writes:
        if media_error := find_media_error(valid, media_by_id):
            validations[valid.write.id, valid.write.revision_id] = media_error
    return validations


async def apply_to_stored_submission(
    session: AsyncSession, *, principal: Principal, key: WriteKey, validation: ValidWrite | ApiError
) -> UUID:
    """Handle a replay, a rejection or an edit, and return the current revision id.

    A replay takes precedence over a failed validation: the write was accepted once, and its
    acknowledgement must not depend on rights that the author has lost since.
    """
    submission_id, _ = key
    submission = await lock_submission(
        session, org_id=principal.org_id, submission_id=submission_id
    )
    if submission is not None and submission.author_id == principal.user_id:
        if await session.get(SubmissionRevision, key) is not None:
            return submission.revision_id
        # Checked before media_missing, which would make the phone upload erased media again.
        if submission.erased_at is not None:
            raise ApiError(409, "submission_erased", f"submission_id={submission_id} is erased")

    if isinstance(validation, ApiError):
        raise validation
    if submission is None:
        raise NotFoundError("submission", submission_id)

    await add_revision(session, principal=principal, submission=submission, valid=validation)
    await claim_media(session, valid_writes=[validation])
    return submission.revision_id


async def save_submission(
    session: AsyncSession, *, principal: Principal, write: SubmissionWrite
) -> WriteAcknowledgement:
    results = await save_submissions(session, principal=principal, writes=[write])
    result = results[write.id, write.revision_id]
    if isinstance(result, ApiError):
        raise result
    return result
