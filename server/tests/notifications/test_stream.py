"""The test process raises the events, and a second server process holds the streams."""

from contextlib import AsyncExitStack, aclosing

import pytest
from sqlalchemy import text

from tests.notifications.streams import open_stream
from tests.server_processes import connect_user, run_server_process
from waypost.auth.tokens import revoke_token
from waypost.core.database import POOL_SIZE
from waypost.notifications import stream
from waypost.notifications.listener import APPLICATION_NAME
from waypost.notifications.service import publish_refresh

TERMINATE_LISTENERS = text("""
    SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
    WHERE application_name = :name AND datname = current_database()
""")


@pytest.fixture(scope="module")
async def server(settings):
    async with run_server_process(settings) as server:
        yield server


def get_token(user):
    return user.headers["Authorization"].removeprefix("Bearer ")


async def test_an_event_reaches_a_stream_on_another_process(server, tenant, notify_user):
    async with open_stream(server, tenant.field_user) as event_names:
        await notify_user(tenant.field_user)

        assert await anext(event_names) == "refresh"


async def test_a_refresh_reaches_only_the_listed_users(app, tenant):
    listener = app.state.refresh_listener
    with (
        listener.subscribe_user(tenant.field_user.user_id) as listed_event,
        listener.subscribe_user(tenant.manager.user_id) as unlisted_event,
    ):
        async with tenant.session_factory.begin() as session:
            await publish_refresh(session, user_ids=[tenant.field_user.user_id])
        await listed_event.wait()

        assert not unlisted_event.is_set()


async def test_serves_requests_with_more_streams_than_pooled_connections(server, tenant):
    async with AsyncExitStack() as stack:
        for _ in range(POOL_SIZE + 1):
            await stack.enter_async_context(open_stream(server, tenant.field_user))
        client = await stack.enter_async_context(connect_user(server, tenant.field_user))

        response = await client.get("/notifications")

    assert response.status_code == 200


async def test_a_stream_ends_after_its_token_is_revoked(server, tenant, notify_user):
    async with open_stream(server, tenant.field_user) as event_names:
        async with tenant.session_factory.begin() as session:
            await revoke_token(session, token=get_token(tenant.field_user))

        await notify_user(tenant.field_user)

        assert await anext(event_names, None) is None


async def test_a_stream_survives_the_loss_of_the_listening_connection(server, tenant, notify_user):
    async with open_stream(server, tenant.field_user) as event_names:
        async with tenant.session_factory.begin() as session:
            await session.execute(TERMINATE_LISTENERS, {"name": APPLICATION_NAME})
        event_after_reconnection = await anext(event_names)

        await notify_user(tenant.field_user)

        assert [event_after_reconnection, await anext(event_names)] == ["refresh", "refresh"]


async def test_an_idle_stream_sends_heartbeats(app, resources, tenant, monkeypatch):
    monkeypatch.setattr(stream, "HEARTBEAT_INTERVAL_SECONDS", 0)
    user = tenant.field_user
    events = stream.generate_events(
        resources, listener=app.state.refresh_listener, user_id=user.user_id, token=get_token(user)
    )

    async with aclosing(events):
        event_names = [(await anext(events)).event for _ in range(2)]

    assert event_names == ["refresh", "heartbeat"]


async def test_refuses_a_stream_without_a_token(anonymous):
    response = await anonymous.get("/notifications/stream")

    assert response.status_code == 401
