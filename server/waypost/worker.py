"""The worker process and its jobs."""

import asyncio
import signal
from datetime import timedelta

from waypost.auth.cleanup import delete_expired_credentials
from waypost.core.jobs import PeriodicJob, run_jobs
from waypost.core.resources import Resources
from waypost.media.jobs import MEDIA_JOBS
from waypost.notifications.jobs import NOTIFICATION_JOBS
from waypost.privacy.jobs import PRIVACY_JOBS
from waypost.reports.jobs import REPORT_JOBS
from waypost.users.invitations import INVITATION_JOBS

JOBS = [
    PeriodicJob(delete_expired_credentials, interval=timedelta(minutes=10)),
    *INVITATION_JOBS,
    *MEDIA_JOBS,
    *NOTIFICATION_JOBS,
    *PRIVACY_JOBS,
    *REPORT_JOBS,
]


async def run_worker(resources: Resources) -> None:
    stop_event = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)

    await run_jobs(JOBS, resources, stop_event)
    await resources.engine.dispose()
