import asyncio
import json
import os
import signal
from contextlib import suppress

from httpx import AsyncClient, RemoteProtocolError, TransportError

from tests.builders import build_write
from tests.notifications.streams import open_stream
from tests.server_processes import POLL_INTERVAL_SECONDS, connect_user, run_server_process


async def wait_until_refusing_connections(server):
    async with AsyncClient(base_url=server.url, trust_env=False) as client:
        with suppress(TransportError):
            while True:
                await client.get("/health")
                await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def test_request_in_flight_finishes_during_shutdown(settings, tenant):
    content = json.dumps(build_write(await tenant.publish_template())).encode()

    async with run_server_process(settings) as server, connect_user(server, tenant.admin) as client:

        async def generate_body():
            yield content[:10]
            # Once this later request is answered, the server has read the first one's headers.
            await client.get("/ready")
            os.kill(server.pid, signal.SIGTERM)
            await wait_until_refusing_connections(server)
            yield content[10:]

        response = await client.post(
            "/submissions", content=generate_body(), headers={"Content-Type": "application/json"}
        )

    assert response.json()["status"] == "synced"


async def test_open_event_stream_does_not_exhaust_the_shutdown_timeout(settings, tenant, tmp_path):
    log_path = tmp_path / "server.log"

    with log_path.open("w") as log_file:
        async with (
            run_server_process(settings, log_file=log_file) as server,
            open_stream(server, tenant.field_user) as event_names,
        ):
            os.kill(server.pid, signal.SIGTERM)
            with suppress(RemoteProtocolError):
                async for _ in event_names:
                    pass

    assert "/notifications/stream" in log_path.read_text()
    assert "timeout graceful shutdown exceeded" not in log_path.read_text()
