"""The API while PostgreSQL restarts or the file store is unavailable."""

import pytest
from asyncpg import PostgresError
from botocore.exceptions import EndpointConnectionError
from sqlalchemy import func, select, text
from sqlalchemy.exc import DBAPIError

from tests.media_uploads import build_jpeg, declare_media, put_part
from waypost.core.database import create_engine
from waypost.core.driver_statements import DriverStatement
from waypost.core.errors import convert_unexpected_error

TERMINATION_TIMEOUT_MS = 30_000


async def test_pool_replaces_a_connection_that_the_database_closed(resources):
    engine = create_engine(resources.settings)
    async with engine.connect() as connection:
        closed_pid = await connection.scalar(select(func.pg_backend_pid()))
    async with resources.engine.connect() as connection:
        await connection.execute(
            select(func.pg_terminate_backend(closed_pid, TERMINATION_TIMEOUT_MS))
        )

    async with engine.connect() as connection:
        current_pid = await connection.scalar(select(func.pg_backend_pid()))
    await engine.dispose()

    assert current_pid != closed_pid


@pytest.mark.parametrize(
    ("condition_name", "expected_status"),
    [("cannot_connect_now", 503), ("too_many_connections", 503), ("division_by_zero", 500)],
)
async def test_database_error_is_503_only_for_an_outage(resources, condition_name, expected_status):
    async with resources.engine.connect() as connection:
        with pytest.raises(DBAPIError) as raised:
            await connection.execute(text(f"DO $$ BEGIN RAISE {condition_name}; END $$"))

    assert convert_unexpected_error(raised.value).status_code == expected_status


async def test_driver_statement_is_503_when_its_connection_closes(resources):
    statement = DriverStatement(select(func.pg_terminate_backend(func.pg_backend_pid())))

    with pytest.raises(PostgresError) as raised:
        async with resources.session_factory() as session:
            await statement.fetch_rows(session)

    assert convert_unexpected_error(raised.value).status_code == 503


async def test_upload_returns_503_while_s3_is_unreachable(tenant, resources, monkeypatch):
    def raise_connection_error(*_):
        raise EndpointConnectionError(endpoint_url="http://localhost")

    declaration = await declare_media(tenant.field_user, build_jpeg())
    monkeypatch.setattr(resources.file_store, "write_file", raise_connection_error)

    response = await put_part(tenant.field_user, declaration, build_jpeg())

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_upload_holds_no_connection_while_it_stores_the_file(tenant, resources, monkeypatch):
    connection_counts = []

    def record_connection_count(*_):
        connection_counts.append(resources.engine.pool.checkedout())

    declaration = await declare_media(tenant.field_user, build_jpeg())
    monkeypatch.setattr(resources.file_store, "write_file", record_connection_count)

    await put_part(tenant.field_user, declaration, build_jpeg())

    assert connection_counts == [0]
