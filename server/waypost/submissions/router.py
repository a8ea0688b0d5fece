"""Submission routes. The write path checks rights per write, after its replay check."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from waypost.auth.dependencies import CurrentPrincipal
from waypost.core.errors import ApiError
from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.submissions import batches, media_router, reading, revisions, writing
from waypost.submissions.schemas import (
    DeletionAcknowledgement,
    RevisionRead,
    SubmissionBatch,
    SubmissionBatchResult,
    SubmissionRead,
    SubmissionWrite,
    WriteAcknowledgement,
)

router = APIRouter(tags=["submissions"])


@router.post("/submissions")
async def create_submission(
    body: SubmissionWrite, session: DatabaseSession, principal: CurrentPrincipal
) -> WriteAcknowledgement:
    """Idempotent: a repeated revisionId is acknowledged again and has no second effect."""
    return await writing.save_submission(session, principal=principal, write=body)


@router.post("/submissions/batch")
async def save_submission_batch(
    body: SubmissionBatch, session: DatabaseSession, principal: CurrentPrincipal
) -> SubmissionBatchResult:
    """Creates or edits up to 50 submissions and answers for each, in request order."""
    return await batches.save_batch(session, principal=principal, items=body.items)


@router.get("/submissions")
async def list_submissions(
    query: Annotated[reading.SubmissionListQuery, Query()],
    session: DatabaseSession,
    principal: CurrentPrincipal,
) -> Page[SubmissionRead]:
    """Newest first, by createdAt."""
    return await reading.list_submissions(session, principal=principal, query=query)


@router.get("/submissions/{submission_id}")
async def get_submission(
    submission_id: UUID, session: DatabaseSession, principal: CurrentPrincipal
) -> SubmissionRead:
    return await reading.get_submission(session, principal=principal, submission_id=submission_id)


@router.put("/submissions/{submission_id}")
async def update_submission(
    submission_id: UUID,
    body: SubmissionWrite,
    session: DatabaseSession,
    principal: CurrentPrincipal,
) -> WriteAcknowledgement:
    if body.id != submission_id:
        message = f"body id={body.id} differs from path id={submission_id}"
        raise ApiError(422, "invalid_request", message, {"id": "mismatch"})
    return await writing.save_submission(session, principal=principal, write=body)


@router.delete("/submissions/{submission_id}")
async def delete_submission(
    submission_id: UUID, session: DatabaseSession, principal: CurrentPrincipal
) -> DeletionAcknowledgement:
    deleted_at = await revisions.delete_submission(
        session, principal=principal, submission_id=submission_id
    )
    return DeletionAcknowledgement(id=submission_id, deleted_at=deleted_at)


@router.get("/submissions/{submission_id}/revisions")
async def list_revisions(
    submission_id: UUID, session: DatabaseSession, principal: CurrentPrincipal
) -> Page[RevisionRead]:
    """Every accepted revision, most recently received first."""
    items = await reading.list_revisions(session, principal=principal, submission_id=submission_id)
    return Page(items=items)


router.include_router(media_router.router)
