from waypost.core.jobs import PeriodicJob

REPORT_JOBS: list[PeriodicJob] = []
