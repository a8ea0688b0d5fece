import pytest

from tests.tasks.planner import Planner


@pytest.fixture
def planner(tenant):
    return Planner(tenant, tenant.manager)


@pytest.fixture
def second_planner(tenant):
    return Planner(tenant, tenant.admin)


@pytest.fixture
async def template(tenant):
    return await tenant.publish_template()
