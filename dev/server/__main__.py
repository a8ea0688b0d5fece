"""The development server: the real API and worker, with an in-memory mailer and demo data."""

import asyncio
import socket
import sys
from pathlib import Path
from tempfile import TemporaryDirectory

import asyncpg
import typer
import uvicorn
from fastapi import FastAPI

from dev.server.app import PrintingMailer, create_dev_app
from dev.server.demo.seed import seed_demo_data
from tests.databases import create_temporary_database, get_database_url, prepare_database
from tests.stand_ins import MemoryMailer, build_settings
from waypost import worker
from waypost.core.resources import Resources

STORAGE_DIRECTORY = Path(".dev-data")
SHUTDOWN_TIMEOUT_SECONDS = 2

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def create_persistent_app(port: int = 8000) -> FastAPI:
    settings = build_settings(
        database_url=get_database_url(),
        storage_directory=STORAGE_DIRECTORY,
        public_url=f"http://localhost:{port}",
    )
    return create_dev_app(settings, PrintingMailer())


def create_listener(port: int) -> socket.socket:
    try:
        listener = socket.create_server(("127.0.0.1", port))
    except OSError as error:
        raise SystemExit(f"Port {port} is unavailable. Free it, or set API_PORT.") from error

    # asyncio sets TCP_NODELAY only on sockets that it creates. Accepted sockets inherit it.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    return listener


def get_listener_url(listener: socket.socket) -> str:
    return f"http://localhost:{listener.getsockname()[1]}"


async def run_api_and_worker(
    server: uvicorn.Server, resources: Resources, listener: socket.socket
) -> None:
    stop_event = asyncio.Event()

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(server.serve([listener]))
        tasks.create_task(worker.run_jobs(worker.JOBS, resources, stop_event))

        await asyncio.to_thread(sys.stdin.read)
        server.should_exit = True
        stop_event.set()


def serve_until_stdin_closes(app: FastAPI, listener: socket.socket) -> None:
    config = uvicorn.Config(
        app, log_level="warning", timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS
    )
    # The event loop of production, which is uvloop where it is installed.
    with asyncio.Runner(loop_factory=config.get_loop_factory()) as runner:
        runner.run(run_api_and_worker(uvicorn.Server(config), app.state.resources, listener))


@cli.command()
def prepare_data() -> None:
    """Create and migrate the database at DATABASE_URL, and add the demo data once."""
    try:
        prepare_database(get_database_url())
    except OSError as error:
        raise SystemExit("PostgreSQL is unreachable. Start it, or set DATABASE_URL.") from error
    except (
        asyncpg.InvalidAuthorizationSpecificationError,
        asyncpg.InsufficientPrivilegeError,
    ) as error:
        message = (
            f'{error}. Run: sudo -u postgres createuser --createdb "$USER", or set DATABASE_URL.'
        )
        raise SystemExit(message) from error

    asyncio.run(seed_demo_data(create_persistent_app()))


@cli.command()
def run_persistent(port: int = 8000) -> None:
    """Serve the database at DATABASE_URL on `port`. Stops when stdin closes."""
    with create_listener(port) as listener:
        print(f"Waypost API: {get_listener_url(listener)}")
        serve_until_stdin_closes(create_persistent_app(port), listener)


@cli.command()
def run_temporary(demo_data: bool = False) -> None:
    """Serve on a free port and a temporary database. Prints the URL; stops when stdin closes."""
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as storage_directory,
        create_listener(port=0) as listener,
    ):
        settings = build_settings(
            database_url=database_url,
            storage_directory=Path(storage_directory),
            public_url=get_listener_url(listener),
        )
        if demo_data:
            asyncio.run(seed_demo_data(create_dev_app(settings, MemoryMailer())))

        app = create_dev_app(settings, MemoryMailer())
        print(get_listener_url(listener))
        serve_until_stdin_closes(app, listener)


if __name__ == "__main__":
    cli()
