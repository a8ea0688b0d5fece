from datetime import timedelta

from waypost.core.jobs import PeriodicJob
from waypost.reports.queue import run_next_report
from waypost.reports.removal import delete_expired_reports
from waypost.reports.schedules import enqueue_scheduled_reports

# Per worker process. With two, a long spreadsheet does not delay every other report.
RENDER_CONCURRENCY = 2

REPORT_JOBS = [
    *[PeriodicJob(run_next_report, interval=timedelta(seconds=0.5))] * RENDER_CONCURRENCY,
    PeriodicJob(enqueue_scheduled_reports, interval=timedelta(minutes=1)),
    PeriodicJob(delete_expired_reports, interval=timedelta(minutes=5)),
]
