"""Writes and reads the privacy log."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.paging import Page, decode_cursor, encode_cursor
from waypost.privacy.contacts import Contact
from waypost.privacy.matching import PersonMatch
from waypost.privacy.models import PrivacyLogEntry
from waypost.privacy.schemas import PrivacyAction, PrivacyLogEntryRead
from waypost.users.models import User
from waypost.users.rights import Principal

PAGE_SIZE = 50
SORT_KEY = TypeAdapter(tuple[AwareDatetime, UUID])


async def create_log_entry(
    session: AsyncSession,
    *,
    principal: Principal,
    action: PrivacyAction,
    contact: Contact,
    matches: Sequence[PersonMatch],
) -> PrivacyLogEntry:
    entry = PrivacyLogEntry(
        org_id=principal.org_id,
        action=action,
        actor_id=principal.user_id,
        subject=contact.mask_text(),
        submission_count=len(matches),
        row_ids_by_submission_id={str(match.summary.id): match.row_ids for match in matches},
    )
    session.add(entry)
    await session.flush()
    return entry


async def list_log_entries(
    session: AsyncSession, *, org_id: UUID, cursor: str | None
) -> Page[PrivacyLogEntryRead]:
    statement = (
        select(PrivacyLogEntry, User.display_name)
        .outerjoin(User, User.id == PrivacyLogEntry.actor_id)
        .where(PrivacyLogEntry.org_id == org_id)
        .order_by(PrivacyLogEntry.created_at.desc(), PrivacyLogEntry.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        sort_key = decode_cursor(cursor, SORT_KEY)
        statement = statement.where(
            tuple_(PrivacyLogEntry.created_at, PrivacyLogEntry.id) < sort_key
        )

    rows = (await session.execute(statement)).all()
    items = [
        PrivacyLogEntryRead.model_validate(entry).model_copy(update={"actor_name": actor_name})
        for entry, actor_name in rows[:PAGE_SIZE]
    ]
    if len(rows) <= PAGE_SIZE:
        return Page(items=items)
    return Page(items=items, next_cursor=encode_cursor((items[-1].created_at, items[-1].id)))
