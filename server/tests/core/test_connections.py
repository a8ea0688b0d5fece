"""Which pooled connection a request and its driver statements use, and for how long."""

from uuid import uuid4

from sqlalchemy import func, select

from waypost.core.driver_statements import DriverStatement

SELECT_BACKEND_PID = select(func.pg_backend_pid().label("pid"))


async def test_successful_request_returns_its_connection_to_the_pool(tenant, resources):
    response = await tenant.field_user.get("/submissions")

    assert (response.status_code, resources.engine.pool.checkedout()) == (200, 0)


async def test_failed_request_returns_its_connection_to_the_pool(tenant, resources):
    response = await tenant.field_user.get(f"/submissions/{uuid4()}")

    assert (response.status_code, resources.engine.pool.checkedout()) == (404, 0)


async def test_driver_statement_does_not_reuse_a_connection_that_a_commit_released(resources):
    statement = DriverStatement(SELECT_BACKEND_PID)
    # With two idle connections, the pool hands them out in turn.
    async with resources.engine.connect(), resources.engine.connect():
        pass

    async with resources.session_factory() as session:
        [first_row] = await statement.fetch_rows(session)
        await session.commit()
        [second_row] = await statement.fetch_rows(session)

        assert first_row.pid != second_row.pid == await session.scalar(SELECT_BACKEND_PID)
