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


def create_server(app: FastAPI, *, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app, port=port, log_level="warning", timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS
    )
    return uvicorn.Server(config)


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
def run_api(port: int = 8000) -> None:
    create_server(create_persistent_app(port), port=port).run()


@cli.command()
def run_worker() -> None:
    asyncio.run(worker.run_worker(create_persistent_app().state.resources))


async def serve_until_stdin_closes(app: FastAPI, listener: socket.socket) -> None:
    port = listener.getsockname()[1]
    server = create_server(app, port=port)
    stop_event = asyncio.Event()

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(server.serve([listener]))
        tasks.create_task(worker.run_jobs(worker.JOBS, app.state.resources, stop_event))
        print(f"http://localhost:{port}")

        await asyncio.to_thread(sys.stdin.read)
        server.should_exit = True
        stop_event.set()


@cli.command()
def run_temporary(demo_data: bool = False) -> None:
    """Serve on a free port and a temporary database. Prints the URL; stops when stdin closes."""
    with (
        create_temporary_database() as database_url,
        TemporaryDirectory() as storage_directory,
        socket.create_server(("127.0.0.1", 0)) as listener,
    ):
        # asyncio sets TCP_NODELAY only on sockets that it creates. Accepted sockets inherit it.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        settings = build_settings(
            database_url=database_url,
            storage_directory=Path(storage_directory),
            public_url=f"http://localhost:{listener.getsockname()[1]}",
        )
        if demo_data:
            asyncio.run(seed_demo_data(create_dev_app(settings, MemoryMailer())))
        asyncio.run(serve_until_stdin_closes(create_dev_app(settings, MemoryMailer()), listener))


if __name__ == "__main__":
    cli()
