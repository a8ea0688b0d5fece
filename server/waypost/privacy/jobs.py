from datetime import timedelta

from waypost.core.jobs import PeriodicJob
from waypost.privacy.erasure import delete_media_of_refused_edits
from waypost.privacy.reclassification import reclassify_due_templates
from waypost.privacy.retention import erase_expired_personal_values

PRIVACY_JOBS = [
    PeriodicJob(delete_media_of_refused_edits, interval=timedelta(hours=1)),
    PeriodicJob(erase_expired_personal_values, interval=timedelta(hours=1)),
    PeriodicJob(reclassify_due_templates, interval=timedelta(seconds=15)),
]
