"""Notification routes. They need no right, because each user reaches only their own."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, FastAPI, Query, Request
from sse_starlette import EventSourceResponse

from waypost.auth.dependencies import BearerToken, CurrentPrincipal
from waypost.core.resources import AppResources, DatabaseSession
from waypost.notifications import inbox
from waypost.notifications.listener import run_listener
from waypost.notifications.schemas import (
    NotificationListQuery,
    NotificationPage,
    ReadReceipt,
    UnreadCount,
)
from waypost.notifications.stream import generate_events


@asynccontextmanager
async def manage_listener(app: FastAPI) -> AsyncIterator[None]:
    async with run_listener(app.state.resources.settings) as listener:
        app.state.refresh_listener = listener
        yield


router = APIRouter(prefix="/notifications", tags=["notifications"], lifespan=manage_listener)


@router.get("")
async def list_notifications(
    query: Annotated[NotificationListQuery, Query()],
    session: DatabaseSession,
    principal: CurrentPrincipal,
) -> NotificationPage:
    """Newest first."""
    return await inbox.list_notifications(session, user_id=principal.user_id, query=query)


@router.post("/read")
async def mark_notifications_read(
    body: ReadReceipt, session: DatabaseSession, principal: CurrentPrincipal
) -> UnreadCount:
    """Idempotent. Unknown ids are ignored."""
    await inbox.mark_as_read(session, user_id=principal.user_id, receipt=body)
    return UnreadCount(unread_count=await inbox.count_unread(session, user_id=principal.user_id))


@router.get("/stream", response_class=EventSourceResponse)
async def stream_events(
    request: Request, resources: AppResources, principal: CurrentPrincipal, token: BearerToken
) -> EventSourceResponse:
    """Server-sent events: `refresh` on connecting and when the user's data changes, otherwise
    `heartbeat` every 30 s. The stream ends once the token is no longer accepted."""
    events = generate_events(
        resources,
        listener=request.app.state.refresh_listener,
        user_id=principal.user_id,
        token=token,
    )
    return EventSourceResponse(events, ping=0)
