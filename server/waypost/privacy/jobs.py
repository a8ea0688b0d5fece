from datetime import timedelta

from waypost.core.jobs import PeriodicJob
from waypost.privacy.retention import erase_expired_personal_values

PRIVACY_JOBS = [PeriodicJob(erase_expired_personal_values, interval=timedelta(hours=1))]
