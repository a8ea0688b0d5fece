"""Loads a row by id within one organisation."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.database import Base
from waypost.core.errors import NotFoundError

ModelT = TypeVar("ModelT", bound=Base)


async def get_organisation_row(
    session: AsyncSession, model: type[ModelT], *, org_id: UUID, row_id: UUID
) -> ModelT:
    """Raises the same 404 for an unknown `row_id` and for a row of another organisation."""
    row = await session.scalar(select(model).filter_by(org_id=org_id, id=row_id))
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row
