from waypost.core.jobs import PeriodicJob

NOTIFICATION_JOBS: list[PeriodicJob] = []
