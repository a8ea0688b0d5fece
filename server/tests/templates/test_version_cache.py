from uuid import UUID

import pytest
from cachetools import LRUCache
from sqlalchemy import event

from tests.builders import build_field
from waypost.templates import version_cache
from waypost.templates.version_cache import load_versions

VERSION_COUNT = 5


@pytest.fixture
async def keys(tenant):
    template = await tenant.publish_template([build_field("store", "text")])
    for number in range(2, VERSION_COUNT + 1):
        await tenant.publish_next_version(template, name=f"Version {number}")
    return [(UUID(template["id"]), number) for number in range(1, VERSION_COUNT + 1)]


async def count_statements(resources, keys):
    statements = []
    async with resources.session_factory() as session:
        event.listen(session.sync_session, "do_orm_execute", statements.append)
        await load_versions(session, keys=keys)
    return len(statements)


async def test_many_uncached_versions_take_as_few_statements_as_one(resources, keys):
    expected_count = await count_statements(resources, keys[:1])

    assert await count_statements(resources, keys[1:]) == expected_count


async def test_returns_more_versions_than_the_cache_holds(monkeypatch, resources, keys):
    monkeypatch.setattr(version_cache, "parsed_versions", LRUCache(maxsize=2))

    async with resources.session_factory() as session:
        await load_versions(session, keys=keys[-1:])
        versions = await load_versions(session, keys=keys)

    assert versions.keys() == set(keys)
