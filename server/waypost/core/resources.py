"""The long-lived resources of a server or worker process, and their FastAPI dependencies."""

import asyncio
from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from waypost.core.database import create_engine
from waypost.core.file_store import FileStore
from waypost.core.mailer import Mailer
from waypost.core.settings import Settings


class Resources:
    def __init__(self, settings: Settings, mailer: Mailer, file_store: FileStore) -> None:
        self.settings = settings
        self.mailer = mailer
        self.file_store = file_store
        self.engine = create_engine(settings)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)


async def get_resources(request: Request) -> Resources:
    return cast(Resources, request.app.state.resources)


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns, and roll back when it raises."""
    resources = await get_resources(request)
    session = resources.session_factory()
    try:
        yield session
        await session.commit()
    except BaseException:
        # Only a failure needs close(), which costs a task: a commit releases the connection.
        await asyncio.shield(session.close())
        raise


AppResources = Annotated[Resources, Depends(get_resources)]
# scope="function" commits and releases the connection before the response is sent.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
