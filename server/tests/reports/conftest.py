import pytest
from sqlalchemy import delete

from tests.builders import build_field
from waypost.reports.models import ReportJob, ReportSchedule


@pytest.fixture(autouse=True)
async def clear_report_queue(resources):
    """The queue spans organisations, so a test would otherwise run an earlier test's jobs."""
    async with resources.session_factory.begin() as session:
        await session.execute(delete(ReportJob))
        await session.execute(delete(ReportSchedule))


@pytest.fixture
async def template(tenant):
    return await tenant.publish_template(
        [
            build_field("store", "text"),
            build_field("share", "number"),
            build_field("email", "email"),
        ]
    )
