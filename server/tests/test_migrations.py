from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from waypost.core.database import Base


def find_schema_differences(connection):
    context = MigrationContext.configure(connection, opts={"compare_server_default": True})
    return compare_metadata(context, Base.metadata)


async def test_migrations_produce_the_schema_of_the_models(resources):
    async with resources.engine.connect() as connection:
        differences = await connection.run_sync(find_schema_differences)

    assert differences == []
