"""Lists a user's notifications and marks them as read."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.paging import decode_cursor, encode_cursor
from waypost.notifications.models import Notification
from waypost.notifications.schemas import (
    Instant,
    NotificationListQuery,
    NotificationPage,
    NotificationRead,
    ReadReceipt,
)

SORT_KEY = TypeAdapter(tuple[Instant, UUID])


def build_unread_filter(user_id: UUID) -> ColumnElement[bool]:
    return (Notification.user_id == user_id) & Notification.read_at.is_(None)


async def count_unread(session: AsyncSession, *, user_id: UUID) -> int:
    result = await session.scalars(select(func.count()).where(build_unread_filter(user_id)))
    return result.one()


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, query: NotificationListQuery
) -> NotificationPage:
    statement = (
        select(Notification.__table__)
        .where(Notification.user_id == user_id)
        .order_by(Notification.created_at.desc(), Notification.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key = decode_cursor(query.cursor, SORT_KEY)
        statement = statement.where(tuple_(Notification.created_at, Notification.id) < sort_key)

    rows = (await session.execute(statement)).all()
    items = [NotificationRead.model_validate(row._asdict()) for row in rows[: query.limit]]
    has_next_page = len(rows) > query.limit
    return NotificationPage(
        items=items,
        next_cursor=encode_cursor((items[-1].created_at, items[-1].id)) if has_next_page else None,
        unread_count=await count_unread(session, user_id=user_id),
    )


async def mark_as_read(session: AsyncSession, *, user_id: UUID, receipt: ReadReceipt) -> None:
    is_covered: ColumnElement[bool] = Notification.id.in_(receipt.ids)
    if receipt.created_until:
        is_covered |= Notification.created_at <= receipt.created_until

    await session.execute(
        update(Notification)
        .where(build_unread_filter(user_id), is_covered)
        .values(read_at=get_now())
    )
