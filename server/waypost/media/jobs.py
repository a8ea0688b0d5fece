from datetime import timedelta

from waypost.core.jobs import PeriodicJob
from waypost.media.deletion import delete_unclaimed_media

MEDIA_JOBS = [PeriodicJob(delete_unclaimed_media, timedelta(hours=1))]
