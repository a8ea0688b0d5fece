"""Runs the rendering of a report in a child process.

The worker's event loop stays free, the memory is returned afterwards, and cancellation stops
the work at once. Temporary files have no name, so a killed process leaves no answers on disk.
"""

import asyncio
import gc
import multiprocessing
from multiprocessing.connection import Connection
from multiprocessing.process import BaseProcess
from tempfile import TemporaryFile
from typing import IO, cast

from sqlalchemy.ext.asyncio import async_sessionmaker

from waypost.core.database import create_engine
from waypost.core.file_store import create_file_store
from waypost.core.logs import configure_logging, log_error
from waypost.core.settings import Settings
from waypost.reports.rendering import RenderRequest, RenderResult, render_report

CHUNK_BYTES = 1024 * 1024

# The fork server imports the libraries once, so that no report waits for them again.
process_context = multiprocessing.get_context("forkserver")
process_context.set_forkserver_preload([__name__])


async def serve_request(
    settings: Settings, request: RenderRequest, output: IO[bytes]
) -> RenderResult:
    engine = create_engine(settings)
    try:
        return await render_report(
            request,
            output,
            session_factory=async_sessionmaker(engine),
            file_store=create_file_store(settings),
        )
    finally:
        await engine.dispose()


def send_report(sender: Connection, source: IO[bytes], result: RenderResult) -> None:
    source.seek(0)
    while chunk := source.read(CHUNK_BYTES):
        sender.send_bytes(chunk)
    sender.send_bytes(b"")
    sender.send(result)


def receive_report(receiver: Connection, output: IO[bytes]) -> RenderResult:
    with receiver:
        while chunk := receiver.recv_bytes():
            output.write(chunk)
        return cast(RenderResult, receiver.recv())


def run_child(settings: Settings, request: RenderRequest, sender: Connection) -> None:
    # Collections would otherwise traverse, and so copy, the memory shared with the fork server.
    gc.freeze()
    configure_logging()
    try:
        with TemporaryFile() as output:
            result = asyncio.run(serve_request(settings, request, output))
            send_report(sender, output, result)
    except Exception as error:
        # The default traceback would print the message, which can quote answers.
        log_error("report_rendering_failed", error)


def start_child(settings: Settings, request: RenderRequest) -> tuple[BaseProcess, Connection]:
    receiver, sender = process_context.Pipe(duplex=False)
    with sender:
        process = process_context.Process(target=run_child, args=(settings, request, sender))
        process.start()
    return process, receiver


async def render_in_process(
    settings: Settings, request: RenderRequest, output: IO[bytes]
) -> RenderResult:
    """Raises EOFError if the child fails or is killed."""
    process, receiver = await asyncio.to_thread(start_child, settings, request)
    try:
        return await asyncio.to_thread(receive_report, receiver, output)
    finally:
        process.kill()
