from waypost.core.jobs import PeriodicJob

PRIVACY_JOBS: list[PeriodicJob] = []
