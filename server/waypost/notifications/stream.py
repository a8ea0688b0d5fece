"""The events of one phone's stream. They carry no data: the phone answers with a refresh."""

import asyncio
from collections.abc import AsyncIterator
from uuid import UUID

from sse_starlette import ServerSentEvent

from waypost.auth.tokens import authenticate_token
from waypost.core.errors import ApiError
from waypost.core.resources import Resources
from waypost.notifications.listener import RefreshListener

# Below the 60 s idle timeout of common proxies.
HEARTBEAT_INTERVAL_SECONDS = 30

# Clients ignore an event without a data line.
REFRESH_EVENT = ServerSentEvent(event="refresh", data="{}")
HEARTBEAT_EVENT = ServerSentEvent(event="heartbeat", data="{}")


async def is_token_valid(resources: Resources, token: str) -> bool:
    async with resources.session_factory() as session:
        try:
            await authenticate_token(session, token=token)
        except ApiError:
            return False
    return True


async def wait_for_event(refresh_requested: asyncio.Event) -> ServerSentEvent:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
            await refresh_requested.wait()
    except TimeoutError:
        return HEARTBEAT_EVENT

    refresh_requested.clear()
    return REFRESH_EVENT


async def generate_events(
    resources: Resources, *, listener: RefreshListener, user_id: UUID, token: str
) -> AsyncIterator[ServerSentEvent]:
    with listener.subscribe_user(user_id) as refresh_requested:
        # Covers the changes between the phone's last refresh and this subscription.
        yield REFRESH_EVENT

        while True:
            event = await wait_for_event(refresh_requested)
            # A disconnect cancels this generator. The shield lets the check release its connection.
            if not await asyncio.shield(is_token_valid(resources, token)):
                return
            yield event
