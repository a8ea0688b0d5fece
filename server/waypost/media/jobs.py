from waypost.core.jobs import PeriodicJob

MEDIA_JOBS: list[PeriodicJob] = []
