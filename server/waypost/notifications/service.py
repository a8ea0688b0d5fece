"""Raises notifications and refresh events. Both take effect when the caller's session commits."""

from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.notifications.models import Notification, NotificationKind

REFRESH_CHANNEL = "waypost_refresh"

# One NOTIFY per user, because a payload is limited to 8,000 bytes.
NOTIFY_USERS = text(
    "SELECT pg_notify(:channel, user_id) FROM unnest(CAST(:user_ids AS text[])) AS user_id"
)


async def publish_refresh(session: AsyncSession, *, user_ids: Iterable[UUID]) -> None:
    """Make the connected phones of `user_ids` refresh, on whichever process serves them."""
    payloads = [str(user_id) for user_id in user_ids]
    if payloads:
        await session.execute(NOTIFY_USERS, {"channel": REFRESH_CHANNEL, "user_ids": payloads})


async def create_notifications(
    session: AsyncSession,
    *,
    org_id: UUID,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    title: str,
    subject_id: UUID,
    details: Mapping[str, Any],
) -> None:
    """Store one notification per user, and make their phones refresh.

    `title` is the task's title or the report's template name. The app words the message from
    `kind` and `details`, whose keys are `start`, `occurrenceCount` and `format`, all optional.
    """
    recipient_ids = set(user_ids)
    session.add_all(
        Notification(
            org_id=org_id,
            user_id=user_id,
            kind=kind,
            title=title,
            subject_id=subject_id,
            details=to_jsonable_python(details),
        )
        for user_id in recipient_ids
    )
    await publish_refresh(session, user_ids=recipient_ids)
