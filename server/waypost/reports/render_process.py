"""Runs the rendering of a report in a child process.

The worker's event loop stays free, the memory is returned afterwards, and cancellation stops
the work at once. The request arrives pickled on stdin, and the result leaves as JSON on stdout.
"""

import asyncio
import pickle
import sys
from asyncio.subprocess import PIPE
from contextlib import suppress
from pathlib import Path

from sqlalchemy.ext.asyncio import async_sessionmaker

from waypost.core.database import create_engine
from waypost.core.file_store import create_file_store
from waypost.core.logs import configure_logging, log_error
from waypost.core.settings import Settings
from waypost.reports.rendering import RenderRequest, RenderResult, render_report

SERVER_DIRECTORY = Path(__file__).parents[2]


async def render_in_process(settings: Settings, request: RenderRequest) -> RenderResult:
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", __name__, cwd=SERVER_DIRECTORY, stdin=PIPE, stdout=PIPE
    )
    try:
        output, _ = await process.communicate(pickle.dumps((settings, request)))
    finally:
        with suppress(ProcessLookupError):
            process.kill()
        await process.wait()

    if process.returncode != 0:
        raise ChildProcessError(f"render process exited with returncode={process.returncode}")
    return RenderResult.model_validate_json(output)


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


def main() -> None:
    configure_logging()
    try:
        result = asyncio.run(serve_request(*pickle.load(sys.stdin.buffer)))
    except Exception as error:
        # The default traceback would print the message, which can quote answers.
        log_error("report_rendering_failed", error)
        sys.exit(1)
    sys.stdout.write(result.model_dump_json())


if __name__ == "__main__":
    main()
