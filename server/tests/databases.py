"""Creates, migrates and drops databases for tests, benchmarks and the dev server."""

import asyncio
import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from waypost.core.settings import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql:///waypost_dev"
ALEMBIC_INI_PATH = Path(__file__).parents[1] / "alembic.ini"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


async def execute_on_server(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


def build_alembic_config(database_url: str) -> Config:
    settings = DatabaseSettings(database_url=database_url)
    return Config(ALEMBIC_INI_PATH, attributes={"settings": settings})


def prepare_database(database_url: str, *, revision: str = "head") -> None:
    """Create the database if it is absent, and apply the migrations up to `revision`."""
    name = make_url(database_url).database
    with suppress(asyncpg.DuplicateDatabaseError):
        asyncio.run(execute_on_server(database_url, f'CREATE DATABASE "{name}"'))
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(*, revision: str = "head") -> Iterator[str]:
    name = f"waypost_test_{uuid4().hex[:12]}"
    database_url = replace_database_name(get_database_url(), name)
    prepare_database(database_url, revision=revision)
    try:
        yield database_url
    finally:
        asyncio.run(execute_on_server(database_url, f'DROP DATABASE "{name}" WITH (FORCE)'))
