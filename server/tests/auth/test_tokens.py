from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select, update

from tests.tenants import create_tenant
from waypost.auth.cleanup import delete_expired_credentials
from waypost.auth.models import AccessToken, SignInCode
from waypost.core.clock import get_now
from waypost.organisations.models import Organisation
from waypost.users.models import User


async def get_session_status(client):
    return (await client.get("/auth/session")).status_code


async def test_sign_out_revokes_the_token(tenant):
    await tenant.field_user.delete("/auth/session")

    assert await get_session_status(tenant.field_user) == 401


async def test_deactivation_ends_the_session(tenant):
    await tenant.update_row(User, tenant.field_user.user_id, active=False)

    assert await get_session_status(tenant.field_user) == 401


async def test_token_expires_after_90_days_unused(tenant):
    with time_machine.travel(get_now() + timedelta(days=91)):
        assert await get_session_status(tenant.field_user) == 401


async def test_use_extends_a_token(tenant):
    with time_machine.travel(get_now() + timedelta(days=60)):
        await get_session_status(tenant.field_user)

    with time_machine.travel(get_now() + timedelta(days=120)):
        assert await get_session_status(tenant.field_user) == 200


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(7, 200), (8, 403)])
async def test_licence_ends_at_local_midnight(app, utc_hour, expected_status):
    with time_machine.travel(datetime(2030, 1, 2, utc_hour, 30, tzinfo=UTC)):
        tenant = await create_tenant(app, time_zone="America/Los_Angeles")
        await tenant.update_row(Organisation, tenant.org_id, licence_ends=date(2030, 1, 1))

        assert await get_session_status(tenant.field_user) == expected_status


@pytest.mark.parametrize("column", [AccessToken.last_used_at, SignInCode.expires_at], ids=str)
async def test_cleanup_deletes_expired_rows(anonymous, resources, tenant, column):
    model = column.class_
    is_own = model.user_id == tenant.field_user.user_id
    await anonymous.post("/auth/start", json={"email": tenant.field_user.email})
    async with resources.session_factory.begin() as session:
        expired_at = get_now() - timedelta(days=91)
        await session.execute(update(model).where(is_own).values({column: expired_at}))

    await delete_expired_credentials(resources)

    async with resources.session_factory() as session:
        assert await session.scalar(select(func.count()).where(is_own)) == 0


async def test_cleanup_keeps_a_valid_token(resources, tenant):
    await delete_expired_credentials(resources)

    assert await get_session_status(tenant.field_user) == 200
