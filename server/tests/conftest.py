"""Tests share one temporary database. Each creates its own organisations in it."""

import pytest
from httpx import ASGITransport, AsyncClient

from tests.databases import create_temporary_database
from tests.stand_ins import MemoryMailer, build_settings
from tests.tenants import create_tenant
from waypost.app import create_app
from waypost.core.file_store import create_file_store


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        storage_directory = tmp_path_factory.mktemp("files")
        yield build_settings(database_url=database_url, storage_directory=storage_directory)


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, MemoryMailer(), create_file_store(settings))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
def mailer(resources):
    return resources.mailer


@pytest.fixture
def anonymous(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://localhost")


@pytest.fixture
async def tenant(app):
    return await create_tenant(app)


@pytest.fixture
async def other_tenant(app):
    return await create_tenant(app)
