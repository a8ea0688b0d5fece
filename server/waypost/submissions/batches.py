"""Answers a batch item by item."""

from collections.abc import Sequence

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.submissions.schemas import (
    BatchItem,
    MalformedWrite,
    SubmissionBatchResult,
    SubmissionWrite,
    WriteAcknowledgement,
    WriteRejection,
)
from waypost.submissions.writing import save_submissions
from waypost.users.rights import Principal


def describe_malformed_write(item: MalformedWrite) -> ApiError:
    field_errors = {}
    try:
        SubmissionWrite.model_validate(dict(item))
    except ValidationError as error:
        field_errors = {str(detail["loc"][0]): detail["type"] for detail in error.errors()}

    message = f"submission_id={item.id} has invalid attributes: {', '.join(field_errors)}"
    return ApiError(422, "invalid_request", message, field_errors)


def build_rejection(item: BatchItem, error: ApiError) -> WriteRejection:
    return WriteRejection(
        id=item.id, revision_id=item.revision_id, status_code=error.status_code, error=error.body
    )


async def save_batch(
    session: AsyncSession, *, principal: Principal, items: Sequence[BatchItem]
) -> SubmissionBatchResult:
    writes = [item for item in items if isinstance(item, SubmissionWrite)]
    results = await save_submissions(session, principal=principal, writes=writes)

    def get_item_result(item: BatchItem) -> WriteAcknowledgement | WriteRejection:
        if isinstance(item, MalformedWrite):
            return build_rejection(item, describe_malformed_write(item))
        result = results[item.id, item.revision_id]
        return build_rejection(item, result) if isinstance(result, ApiError) else result

    return SubmissionBatchResult(items=[get_item_result(item) for item in items])
