"""The worker process and its jobs."""

import asyncio
import signal
from datetime import timedelta

from waypost.auth.cleanup import delete_expired_credentials
from waypost.core.jobs import PeriodicJob, run_jobs
from waypost.core.resources import Resources

JOBS = [
    PeriodicJob(delete_expired_credentials, interval=timedelta(minutes=10)),
]


async def run_worker(resources: Resources) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)

    await run_jobs(JOBS, resources, stop_event)
    await resources.engine.dispose()
