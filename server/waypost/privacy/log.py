"""Writes and reads the privacy log."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.paging import Page, fetch_page_by_creation
from waypost.privacy.contacts import Contact
from waypost.privacy.matching import PersonMatch
from waypost.privacy.models import PrivacyLogEntry
from waypost.privacy.schemas import PrivacyAction, PrivacyLogEntryRead
from waypost.users.models import User
from waypost.users.rights import Principal

PAGE_SIZE = 50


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
        select(
            PrivacyLogEntry.id,
            PrivacyLogEntry.action,
            PrivacyLogEntry.subject,
            PrivacyLogEntry.submission_count,
            PrivacyLogEntry.created_at,
            User.display_name.label("actor_name"),
        )
        .outerjoin(User, User.id == PrivacyLogEntry.actor_id)
        .where(PrivacyLogEntry.org_id == org_id)
    )
    rows, next_cursor = await fetch_page_by_creation(
        session, statement, limit=PAGE_SIZE, cursor=cursor
    )
    items = [PrivacyLogEntryRead.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
