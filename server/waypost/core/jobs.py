"""The worker's scheduler."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import timedelta

from waypost.core.logs import log_error
from waypost.core.resources import Resources


@dataclass(frozen=True)
class PeriodicJob:
    """Every worker process runs every job, so `function` must tolerate concurrent calls."""

    function: Callable[[Resources], Awaitable[None]]
    interval: timedelta


@contextmanager
def isolate_failure(job_name: str, **context: str) -> Iterator[None]:
    """Log an exception instead of raising it, so that the caller's remaining work still runs."""
    try:
        yield
    except Exception as error:
        log_error("job_failed", error, job=job_name, **context)


async def repeat_job(job: PeriodicJob, resources: Resources, stop_event: asyncio.Event) -> None:
    while not stop_event.is_set():
        with isolate_failure(job.function.__name__):
            await job.function(resources)

        with suppress(TimeoutError):
            await asyncio.wait_for(stop_event.wait(), job.interval.total_seconds())


async def run_jobs(
    jobs: Sequence[PeriodicJob], resources: Resources, stop_event: asyncio.Event
) -> None:
    """Repeat each job until `stop_event` is set. A running job finishes first."""
    await asyncio.gather(*(repeat_job(job, resources, stop_event) for job in jobs))
