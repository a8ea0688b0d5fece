import asyncio

import asyncpg
import pytest
from alembic import command
from sqlalchemy import text

from tests.databases import build_alembic_config, create_temporary_database
from waypost.core.database import Base, create_engine
from waypost.core.settings import DatabaseSettings

# Alembic's own comparison ignores an index's method, predicate and included columns.
SELECT_DEFINITIONS = text("""
    SELECT concat_ws(
        ' ', table_name, column_name, udt_name, character_maximum_length, is_nullable,
        column_default, identity_generation, generation_expression, collation_name
    )
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL
    SELECT concat_ws(' ', CAST(conrelid AS regclass), conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = CAST('public' AS regnamespace)
""")

# Two templates with two versions each. Version 2 of "Marked" makes its field personal.
INSERT_TEMPLATES = """
    WITH organisation AS (
        INSERT INTO organisations (
            id, name, time_zone, licence_status, licence_ends, primary_color, secondary_color, menu
        )
        VALUES (gen_random_uuid(), 'A', 'UTC', 'active', '2099-01-01', '#000000', '#000000', '[]')
        RETURNING id
    ), template AS (
        INSERT INTO templates (
            id, org_id, name, status, version, has_unpublished_changes, allowed_group_ids,
            fields, consent_notice, created_at, updated_at
        )
        SELECT gen_random_uuid(), id, name, 'published', 2, false, '{}', '[]', '', now(), now()
        FROM organisation, unnest(ARRAY['Marked', 'Unchanged']) AS name
        RETURNING id, name
    )
    INSERT INTO template_versions (template_id, version, name, fields, consent_notice, published_at)
    SELECT id, version, name, jsonb_build_array(field), '', now()
    FROM template, generate_series(1, 2) AS version,
        jsonb_build_object('id', 'contact', 'isPersonal', name = 'Marked' AND version = 2) AS field
"""
SELECT_DUE_NAMES = "SELECT array_agg(name) FROM templates WHERE reclassification_due_at IS NOT NULL"


async def fetch_value(database_url, statement):
    async with asyncpg.create_pool(database_url, min_size=1) as pool:
        return await pool.fetchval(statement)


@pytest.fixture
def migrated_database_url():
    with create_temporary_database() as database_url:
        yield database_url


async def test_migrations_produce_the_schema_of_the_models(migrated_database_url):
    engine = create_engine(DatabaseSettings(database_url=migrated_database_url))

    async with engine.connect() as connection:
        migrated_definitions = set(await connection.scalars(SELECT_DEFINITIONS))
        await connection.run_sync(Base.metadata.drop_all)
        await connection.run_sync(Base.metadata.create_all)
        model_definitions = set(await connection.scalars(SELECT_DEFINITIONS))
    await engine.dispose()

    assert migrated_definitions == model_definitions


def test_upgrade_from_0001_reclassifies_only_templates_whose_personal_marks_changed():
    with create_temporary_database(revision="0001") as database_url:
        asyncio.run(fetch_value(database_url, INSERT_TEMPLATES))

        command.upgrade(build_alembic_config(database_url), "head")

        assert asyncio.run(fetch_value(database_url, SELECT_DUE_NAMES)) == ["Marked"]
