"""The feed of created, edited, erased and deleted submissions.

Writers leave a change unnumbered. A reader numbers the committed ones while it holds the feed's
lock, so a transaction that commits late still gets a number after every cursor given out so far.
"""

from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.core.paging import decode_cursor, encode_cursor
from waypost.core.schemas import ApiModel
from waypost.integration.models import ChangeFeed
from waypost.submissions.models import SubmissionChange
from waypost.submissions.reading import SELECT_SUBMISSIONS, build_submission_reads
from waypost.submissions.schemas import SubmissionRead
from waypost.submissions.visibility import build_visibility_filter, submissions
from waypost.users.rights import Principal

SORT_KEY = TypeAdapter(tuple[int])


class ChangePage(ApiModel):
    items: list[SubmissionRead]
    next_cursor: str = Field(
        description="Always present. Store it, and send it with the next poll."
    )
    has_more: bool


async def lock_feed(session: AsyncSession, *, org_id: UUID) -> ChangeFeed:
    await session.execute(
        insert(ChangeFeed).values(org_id=org_id, last_sequence_number=0).on_conflict_do_nothing()
    )
    return await session.get_one(ChangeFeed, org_id, with_for_update=True)


async def number_changes(session: AsyncSession, *, feed: ChangeFeed, limit: int) -> None:
    unnumbered = (
        select(SubmissionChange.submission_id)
        .where(SubmissionChange.org_id == feed.org_id, SubmissionChange.sequence_number.is_(None))
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    positions = select(unnumbered, func.row_number().over().label("position")).subquery()
    numbers = await session.scalars(
        update(SubmissionChange)
        .where(SubmissionChange.submission_id == positions.c.submission_id)
        .values(sequence_number=positions.c.position + feed.last_sequence_number)
        .returning(SubmissionChange.sequence_number)
    )
    feed.last_sequence_number += len(numbers.all())


async def list_changes(
    session: AsyncSession, *, principal: Principal, cursor: str | None, limit: int
) -> ChangePage:
    (start_number,) = decode_cursor(cursor, SORT_KEY) if cursor else (0,)
    feed = await lock_feed(session, org_id=principal.org_id)
    if not 0 <= start_number <= feed.last_sequence_number:
        raise ApiError(422, "invalid_cursor", "cursor is outside this feed; restart without one")
    await number_changes(session, feed=feed, limit=limit)

    result = await session.execute(
        SELECT_SUBMISSIONS.add_columns(SubmissionChange.sequence_number)
        .join(SubmissionChange, SubmissionChange.submission_id == submissions.c.id)
        .where(
            build_visibility_filter(principal),
            SubmissionChange.org_id == principal.org_id,
            SubmissionChange.sequence_number > start_number,
        )
        .order_by(SubmissionChange.sequence_number)
        .limit(limit)
    )
    rows = result.all()
    return ChangePage(
        items=await build_submission_reads(session, principal=principal, rows=rows),
        next_cursor=encode_cursor((rows[-1].sequence_number if rows else start_number,)),
        has_more=len(rows) == limit,
    )
