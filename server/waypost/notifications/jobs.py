from datetime import timedelta

from sqlalchemy import delete

from waypost.core.clock import get_now
from waypost.core.jobs import PeriodicJob
from waypost.core.resources import Resources
from waypost.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=90)


async def delete_old_notifications(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await session.execute(
            delete(Notification).where(Notification.created_at < get_now() - RETENTION_PERIOD)
        )


NOTIFICATION_JOBS = [PeriodicJob(delete_old_notifications, interval=timedelta(hours=1))]
