"""The API while PostgreSQL keeps its connections open but does not answer, as in a failover."""

import asyncio
from contextlib import closing
from functools import partial
from pathlib import Path

import pytest
from httpx import ASGITransport, AsyncClient

from waypost import health
from waypost.app import create_app
from waypost.core import database, driver_statements

DEFAULT_SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"]
TIMEOUT_SECONDS = 2
# Below the production timeouts, so that a request that waits for one of them fails its test.
REQUEST_TIMEOUT_SECONDS = 15


class StallingProxy:
    """Forwards connections to PostgreSQL, and discards their data while `is_stalled`."""

    def __init__(self, open_database_connection):
        self.open_database_connection = open_database_connection
        self.is_stalled = False

    async def forward_data(self, reader, writer):
        with closing(writer):
            while data := await reader.read(65536):
                if not self.is_stalled:
                    writer.write(data)

    async def handle_connection(self, client_reader, client_writer):
        database_reader, database_writer = await self.open_database_connection()
        await asyncio.gather(
            self.forward_data(client_reader, database_writer),
            self.forward_data(database_reader, client_writer),
            return_exceptions=True,
        )


@pytest.fixture
def proxy(resources):
    url = resources.engine.url
    port = url.port or 5432
    if url.host:
        return StallingProxy(partial(asyncio.open_connection, url.host, port))

    directories = [url.query["host"]] if "host" in url.query else DEFAULT_SOCKET_DIRECTORIES
    socket_paths = [Path(directory, f".s.PGSQL.{port}") for directory in directories]
    socket_path = next(path for path in socket_paths if path.exists())
    return StallingProxy(partial(asyncio.open_unix_connection, socket_path))


@pytest.fixture
async def client(resources, tenant, proxy, monkeypatch):
    """A client of a server that reaches PostgreSQL through `proxy`."""
    monkeypatch.setattr(health, "READINESS_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    monkeypatch.setattr(database, "CONNECT_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    monkeypatch.setattr(driver_statements, "STATEMENT_TIMEOUT_SECONDS", TIMEOUT_SECONDS)

    with closing(await asyncio.start_server(proxy.handle_connection, "127.0.0.1")) as listener:
        host, port = listener.sockets[0].getsockname()
        url = resources.engine.url.set(host=host, port=port).render_as_string(hide_password=False)
        settings = resources.settings.model_copy(update={"database_url": url})
        app = create_app(settings, resources.mailer, resources.file_store)
        yield AsyncClient(
            transport=ASGITransport(app), base_url="http://localhost", headers=tenant.admin.headers
        )
        await app.state.resources.engine.dispose()


async def open_pooled_connection(client):
    (await client.get("/ready")).raise_for_status()


async def get_status(client, path):
    done, _ = await asyncio.wait(
        [asyncio.create_task(client.get(path))], timeout=REQUEST_TIMEOUT_SECONDS
    )
    assert done, f"{path=} is pending after {REQUEST_TIMEOUT_SECONDS=}"
    return done.pop().result().status_code


@pytest.mark.parametrize("path", ["/ready", "/submissions"])
async def test_request_returns_503_when_a_pooled_connection_stalls(client, proxy, path):
    await open_pooled_connection(client)

    proxy.is_stalled = True

    assert await get_status(client, path) == 503


@pytest.mark.parametrize("path", ["/ready", "/submissions"])
async def test_request_returns_503_when_a_new_connection_stalls(client, proxy, path):
    proxy.is_stalled = True

    assert await get_status(client, path) == 503


@pytest.mark.parametrize("path", ["/ready", "/submissions"])
async def test_pool_replaces_a_connection_that_stalled(client, proxy, path):
    await open_pooled_connection(client)
    proxy.is_stalled = True
    await get_status(client, path)

    proxy.is_stalled = False

    assert await get_status(client, path) == 200
