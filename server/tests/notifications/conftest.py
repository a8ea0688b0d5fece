from uuid import uuid4

import pytest

from waypost.notifications.models import NotificationKind
from waypost.notifications.service import create_notifications


@pytest.fixture
def notify_user(tenant):
    async def create_notification(user, *, title="Promotion audit", details=None, commit=True):
        async with tenant.session_factory() as session:
            await create_notifications(
                session,
                org_id=tenant.org_id,
                user_ids=[user.user_id],
                kind=NotificationKind.TASK_ASSIGNED,
                title=title,
                subject_id=uuid4(),
                details=details or {},
            )
            if commit:
                await session.commit()

    return create_notification
