import asyncio
from datetime import timedelta

from waypost.core.jobs import PeriodicJob, run_jobs


async def test_failed_job_runs_again(resources):
    stop_event = asyncio.Event()
    run_count = 0

    async def fail_first_run(_):
        nonlocal run_count
        run_count += 1
        if run_count == 1:
            raise ConnectionError("simulated database outage")
        stop_event.set()

    await run_jobs([PeriodicJob(fail_first_run, timedelta(0))], resources, stop_event)

    assert run_count == 2
