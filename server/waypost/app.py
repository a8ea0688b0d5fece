"""Assembles the FastAPI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from waypost.auth.router import router as auth_router
from waypost.core.body_limit import BodyLimitMiddleware
from waypost.core.caching import CachingMiddleware
from waypost.core.errors import ErrorBody, add_error_handlers
from waypost.core.file_store import FileStore
from waypost.core.mailer import Mailer
from waypost.core.resources import Resources
from waypost.core.settings import Settings
from waypost.health import router as health_router
from waypost.organisations.router import router as organisations_router
from waypost.submissions.router import router as submissions_router
from waypost.templates.router import router as templates_router
from waypost.users.router import router as users_router

ROUTERS = [
    submissions_router,
    auth_router,
    health_router,
    organisations_router,
    templates_router,
    users_router,
]


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.resources.engine.dispose()


def create_api() -> FastAPI:
    """Build the routes without resources, which is enough to generate openapi.json."""
    app = FastAPI(
        title="Waypost API",
        version="1.0.0",
        lifespan=manage_resources,
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused"}},
        # Both documentation pages load scripts from a third-party CDN.
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(CachingMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, mailer: Mailer, file_store: FileStore) -> FastAPI:
    app = create_api()
    app.state.resources = Resources(settings, mailer, file_store)
    return app
