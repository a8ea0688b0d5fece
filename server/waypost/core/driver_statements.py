"""Runs the few statements of every write directly on asyncpg, for about half the CPU time."""

from typing import Any

import asyncpg
from sqlalchemy import ClauseElement, make_url
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

DIALECT = make_url("postgresql+asyncpg://").get_dialect()()


class DriverRow(asyncpg.Record):  # type: ignore[misc]
    def __getattr__(self, column_name: str) -> Any:
        return self[column_name]


def get_driver_connection(session: Session) -> asyncpg.Connection:
    return session.connection().connection.driver_connection


class DriverStatement:
    """A statement that is compiled once. Parameters and results are not converted.

    It never begins a transaction, which saves the round trips of BEGIN and COMMIT. After any
    `session.execute` it is part of that call's transaction; before one, it commits by itself.
    """

    def __init__(self, statement: ClauseElement) -> None:
        compiled = DIALECT.statement_compiler(DIALECT, statement)
        self.sql = compiled.string
        self.parameter_names = compiled.positiontup or []

    async def fetch_rows(self, session: AsyncSession, **parameters: object) -> list[DriverRow]:
        connection = await session.run_sync(get_driver_connection)
        if connection.is_closed():
            raise ConnectionError("PostgreSQL closed the session's connection")

        arguments = [parameters[name] for name in self.parameter_names]
        rows: list[DriverRow] = await connection.fetch(self.sql, *arguments, record_class=DriverRow)
        return rows
