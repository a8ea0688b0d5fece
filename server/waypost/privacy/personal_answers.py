from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.forms.layout import Answer, FormLayout, Values
from waypost.submissions.models import Submission, SubmissionRevision
from waypost.submissions.validation import derive_columns
from waypost.templates.version_cache import ParsedVersion, load_versions

# The row ids that concern one person, where a row id of None is the top level of the submission.
# None instead of a collection selects every answer.
RowIds = Collection[str | None] | None


def list_personal_answers(layout: FormLayout, values: Values, row_ids: RowIds) -> list[Answer]:
    return [
        answer
        for answer in layout.iterate_answers(values)
        if answer.field.is_personal and (row_ids is None or answer.row_id in row_ids)
    ]


def update_derived_columns(submission: Submission, version: ParsedVersion) -> None:
    answers = list(version.layout.iterate_answers(submission.answers))
    for column_name, value in derive_columns(answers, version).items():
        setattr(submission, column_name, value)


async def load_version(session: AsyncSession, submission: Submission) -> ParsedVersion:
    key = (submission.template_id, submission.template_version)
    return (await load_versions(session, keys=[key]))[key]


async def load_revisions(
    session: AsyncSession, submission_id: UUID
) -> Sequence[SubmissionRevision]:
    revisions = await session.scalars(
        select(SubmissionRevision)
        .where(SubmissionRevision.submission_id == submission_id)
        .order_by(SubmissionRevision.received_at)
    )
    return revisions.all()
