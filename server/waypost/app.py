"""Assembles the FastAPI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from waypost.api_keys.router import router as api_keys_router
from waypost.auth.router import router as auth_router
from waypost.core.body_limit import BodyLimitMiddleware
from waypost.core.caching import CachingMiddleware
from waypost.core.errors import ErrorBody, add_error_handlers
from waypost.core.file_store import FileStore
from waypost.core.logs import RequestLogMiddleware
from waypost.core.mailer import Mailer
from waypost.core.resources import Resources
from waypost.core.settings import Settings
from waypost.dashboards.router import router as dashboards_router
from waypost.data_views.router import router as data_views_router
from waypost.health import router as health_router
from waypost.integration.router import router as integration_router
from waypost.media.router import router as media_router
from waypost.notifications.router import router as notifications_router
from waypost.organisations.router import router as organisations_router
from waypost.passkeys.router import router as passkeys_router
from waypost.places.router import router as places_router
from waypost.privacy.router import router as privacy_router
from waypost.profiles.router import router as profiles_router
from waypost.reports.router import router as reports_router
from waypost.search.router import router as search_router
from waypost.submissions.router import router as submissions_router
from waypost.tasks.router import router as tasks_router
from waypost.templates.router import router as templates_router
from waypost.users.router import router as users_router

# Routes are matched in order, so the most requested ones come first.
ROUTERS = [
    media_router,
    submissions_router,
    auth_router,
    health_router,
    organisations_router,
    api_keys_router,
    dashboards_router,
    data_views_router,
    integration_router,
    notifications_router,
    passkeys_router,
    places_router,
    privacy_router,
    profiles_router,
    reports_router,
    search_router,
    tasks_router,
    templates_router,
    users_router,
]

GC_ALLOCATION_THRESHOLD = 20_000


def tune_garbage_collector() -> None:
    """By default, each full collection rescans every imported module during a request."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    tune_garbage_collector()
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
        # OpenTelemetry records query strings and exception messages, which can hold answers.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(CachingMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, mailer: Mailer, file_store: FileStore) -> FastAPI:
    app = create_api()
    app.state.resources = Resources(settings, mailer, file_store)
    return app
