import pytest

from tests.builders import build_field
from tests.reports.builders import clear_report_queue


@pytest.fixture(autouse=True)
async def empty_report_queue(resources):
    await clear_report_queue(resources)


@pytest.fixture
async def template(tenant):
    return await tenant.publish_template(
        [
            build_field("store", "text"),
            build_field("share", "number"),
            build_field("email", "email"),
        ]
    )
