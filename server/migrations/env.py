import asyncio

from alembic import context
from sqlalchemy import Connection

import waypost.app  # noqa: F401  Importing the application registers every model.
from waypost.core.database import Base, create_engine
from waypost.core.settings import DatabaseSettings


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    engine = create_engine(context.config.attributes.get("settings") or DatabaseSettings())
    async with engine.connect() as connection:
        await connection.run_sync(apply_migrations)
    await engine.dispose()


asyncio.run(migrate_database())
