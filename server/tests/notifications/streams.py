from contextlib import asynccontextmanager

from tests.server_processes import connect_user


@asynccontextmanager
async def open_stream(server, user):
    """Yield the names of the events that follow the initial refresh."""
    async with (
        connect_user(server, user) as client,
        client.stream("GET", "/notifications/stream") as response,
    ):
        event_names = (
            line.removeprefix("event: ")
            async for line in response.aiter_lines()
            if line.startswith("event: ")
        )
        assert await anext(event_names) == "refresh"
        yield event_names
