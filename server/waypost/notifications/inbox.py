"""Lists a user's notifications and marks them as read."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.paging import fetch_page_by_creation
from waypost.notifications.models import Notification
from waypost.notifications.schemas import (
    NotificationListQuery,
    NotificationPage,
    NotificationRead,
    ReadReceipt,
)


def build_unread_filter(user_id: UUID) -> ColumnElement[bool]:
    return (Notification.user_id == user_id) & Notification.read_at.is_(None)


async def count_unread(session: AsyncSession, *, user_id: UUID) -> int:
    result = await session.scalars(select(func.count()).where(build_unread_filter(user_id)))
    return result.one()


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, query: NotificationListQuery
) -> NotificationPage:
    statement = select(Notification.__table__).where(Notification.user_id == user_id)
    rows, next_cursor = await fetch_page_by_creation(
        session, statement, limit=query.limit, cursor=query.cursor
    )
    return NotificationPage(
        items=[NotificationRead.model_validate(row._asdict()) for row in rows],
        next_cursor=next_cursor,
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
