"""Runs the rendering of a report in a child process.

The worker's event loop stays free, the memory is returned afterwards, and cancellation stops
the work at once.
"""

import asyncio
import gc
import multiprocessing
from multiprocessing.connection import Connection
from multiprocessing.process import BaseProcess
from typing import cast

from sqlalchemy.ext.asyncio import async_sessionmaker

from waypost.core.database import create_engine
from waypost.core.file_store import create_file_store
from waypost.core.logs import configure_logging, log_error
from waypost.core.settings import Settings
from waypost.reports.rendering import RenderRequest, RenderResult, render_report

# The fork server imports the libraries once, so that no report waits for them again.
process_context = multiprocessing.get_context("forkserver")
process_context.set_forkserver_preload([__name__])


async def serve_request(settings: Settings, request: RenderRequest) -> RenderResult:
    engine = create_engine(settings)
    try:
        return await render_report(
            request,
            session_factory=async_sessionmaker(engine),
            file_store=create_file_store(settings),
        )
    finally:
        await engine.dispose()


def run_child(settings: Settings, request: RenderRequest, sender: Connection) -> None:
    # Collections would otherwise traverse, and so copy, the memory shared with the fork server.
    gc.freeze()
    configure_logging()
    try:
        sender.send(asyncio.run(serve_request(settings, request)))
    except Exception as error:
        # The default traceback would print the message, which can quote answers.
        log_error("report_rendering_failed", error)


def start_child(settings: Settings, request: RenderRequest) -> tuple[BaseProcess, Connection]:
    receiver, sender = process_context.Pipe(duplex=False)
    with sender:
        process = process_context.Process(target=run_child, args=(settings, request, sender))
        process.start()
    return process, receiver


async def render_in_process(settings: Settings, request: RenderRequest) -> RenderResult:
    """Raises EOFError if the child fails or is killed."""
    process, receiver = await asyncio.to_thread(start_child, settings, request)
    try:
        return cast(RenderResult, await asyncio.to_thread(receiver.recv))
    finally:
        process.kill()
