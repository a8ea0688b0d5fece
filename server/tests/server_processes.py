"""Runs the production server in its own process, for tests and benchmarks."""

import asyncio
import os
import socket
import subprocess
import sys
from collections.abc import AsyncIterator, Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, asynccontextmanager, contextmanager, suppress
from pathlib import Path
from typing import IO, NamedTuple

from httpx import AsyncClient, TransportError

from waypost.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
POLL_INTERVAL_SECONDS = 0.1


class ServerProcess(NamedTuple):
    url: str
    pid: int


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_process(
    command: Sequence[str],
    *,
    variables: Mapping[str, str] | None = None,
    log_file: IO | None = None,
) -> Iterator[subprocess.Popen]:
    """Run `command` with additional environment `variables` until the context exits."""
    environment = {**os.environ, **(variables or {})}
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env=environment, stdout=log_file, stderr=log_file
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def run_command(
    settings: Settings, *arguments: str, log_file: IO | None = None
) -> AbstractContextManager[subprocess.Popen]:
    """Run `python -m waypost` with `arguments` until the context exits."""
    variables = {
        name.upper(): str(value)
        for name, value in settings.model_dump(mode="json", exclude_defaults=True).items()
    }
    variables["SECRET_KEY"] = settings.secret_key.get_secret_value()
    command = [sys.executable, "-m", "waypost", *arguments]
    return run_process(command, variables=variables, log_file=log_file)


async def wait_until_serving(process: subprocess.Popen, url: str) -> None:
    async with AsyncClient(base_url=url, trust_env=False) as client:
        while process.poll() is None:
            with suppress(TransportError):
                await client.get("/health")
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"server for url={url} exited with returncode={process.returncode}")


@asynccontextmanager
async def run_server_process(
    settings: Settings, *, log_file: IO | None = None
) -> AsyncIterator[ServerProcess]:
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    with run_command(settings, "run-server", "--port", str(port), log_file=log_file) as process:
        await wait_until_serving(process, url)
        yield ServerProcess(url, process.pid)


def connect_user(server: ServerProcess, user: AsyncClient) -> AsyncClient:
    """Return a client that sends the token of `user` to `server` over TCP."""
    return AsyncClient(base_url=server.url, headers=user.headers, timeout=120, trust_env=False)
