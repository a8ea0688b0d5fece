"""Keyset paging: the list envelope and its opaque cursor."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")

# An instant near year 1 or 9999 overflows when the driver converts it to UTC.
Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), le=datetime(3000, 1, 1, tzinfo=UTC))
]
CreationKey = tuple[Instant, UUID]
CREATION_CURSOR = TypeAdapter(CreationKey)


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def encode_cursor(sort_key: tuple[object, ...]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(422, "invalid_cursor", "cursor is not a nextCursor of this list") from error


async def fetch_page_by_creation(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    *,
    limit: int,
    cursor: str | None,
    is_descending: bool = True,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return a page's rows and the next cursor. `statement` must select created_at and id."""
    columns = (statement.selected_columns.created_at, statement.selected_columns.id)
    if cursor:
        row_key, cursor_key = tuple_(*columns), decode_cursor(cursor, CREATION_CURSOR)
        statement = statement.where(row_key < cursor_key if is_descending else row_key > cursor_key)

    order = [column.desc() if is_descending else column.asc() for column in columns]
    rows = (await session.execute(statement.order_by(*order).limit(limit + 1))).all()
    if len(rows) <= limit:
        return rows, None
    last_row = rows[limit - 1]
    return rows[:limit], encode_cursor((last_row.created_at, last_row.id))
