"""The declarative base and the engine."""

from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import AdaptedConnection, DateTime, MetaData, Text, Uuid, event
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from waypost.core.settings import DatabaseSettings

POOL_SIZE = 16
CONNECT_TIMEOUT_SECONDS = 20


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        dict[str, Any]: JSONB,
        list[dict[str, Any]]: JSONB,
    }


def reject_closed_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, for example at a restart.

    pool_pre_ping would do the same with three more round trips per request.
    """
    if connection.driver_connection.is_closed():
        raise DisconnectionError


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        settings.get_driver_url(),
        pool_size=POOL_SIZE,
        max_overflow=0,
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS},
        # Bound parameters contain answers, which must not appear in logged exceptions.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine
