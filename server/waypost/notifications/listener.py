"""Receives the refresh events of all processes, and passes them to this process's streams."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import Any
from uuid import UUID

from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from waypost.core.logs import log_error
from waypost.core.settings import DatabaseSettings
from waypost.notifications.service import REFRESH_CHANNEL

APPLICATION_NAME = "waypost-listener"
RECONNECT_DELAY_SECONDS = 1
# A failover can drop the connection without closing it. Only a query detects that.
PROBE_INTERVAL_SECONDS = 30
PROBE_TIMEOUT_SECONDS = 10


class RefreshListener:
    """Holds one LISTEN connection outside the pool, however many streams are open."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            settings.get_driver_url(),
            poolclass=NullPool,
            connect_args={"server_settings": {"application_name": APPLICATION_NAME}},
        )
        self.events_by_user_id: defaultdict[UUID, set[asyncio.Event]] = defaultdict(set)

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """The event is set when the user's phones should refresh, so a burst is one refresh."""
        event = asyncio.Event()
        self.events_by_user_id[user_id].add(event)
        try:
            yield event
        finally:
            self.events_by_user_id[user_id].remove(event)
            if not self.events_by_user_id[user_id]:
                del self.events_by_user_id[user_id]

    def signal_user(self, user_id: UUID) -> None:
        for event in self.events_by_user_id.get(user_id, ()):
            event.set()

    def handle_notify(self, _connection: object, _pid: int, _channel: str, payload: str) -> None:
        self.signal_user(UUID(payload))

    async def listen_until_disconnected(self) -> None:
        async with self.engine.connect() as connection:
            driver_connection: Any = (await connection.get_raw_connection()).driver_connection
            disconnected = asyncio.Event()
            driver_connection.add_termination_listener(lambda _: disconnected.set())
            await driver_connection.add_listener(REFRESH_CHANNEL, self.handle_notify)

            # PostgreSQL discards a NOTIFY for a connection that is not listening.
            for user_id in self.events_by_user_id:
                self.signal_user(user_id)

            while not disconnected.is_set():
                await driver_connection.execute("SELECT 1", timeout=PROBE_TIMEOUT_SECONDS)
                with suppress(TimeoutError):
                    async with asyncio.timeout(PROBE_INTERVAL_SECONDS):
                        await disconnected.wait()

    async def listen_forever(self) -> None:
        while True:
            try:
                await self.listen_until_disconnected()
            except Exception as error:
                log_error("listener_connection_failed", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_listener(settings: DatabaseSettings) -> AsyncIterator[RefreshListener]:
    listener = RefreshListener(settings)
    task = asyncio.create_task(listener.listen_forever())
    try:
        yield listener
    finally:
        task.cancel()
        await asyncio.wait([task])
