import pytest


@pytest.fixture
async def template(tenant):
    return await tenant.publish_template()
