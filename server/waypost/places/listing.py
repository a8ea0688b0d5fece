from math import cos, radians
from typing import Annotated
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Float, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.paging import Page, decode_cursor, encode_cursor
from waypost.core.schemas import Sanitized
from waypost.places.models import Place
from waypost.places.schemas import PlaceQuery, PlaceRead

places = Place.__table__

CursorType = TypeAdapter[tuple[str | float, UUID]]
NAME_CURSOR: CursorType = TypeAdapter(tuple[Annotated[str, Sanitized], UUID])
DISTANCE_CURSOR: CursorType = TypeAdapter(tuple[float, UUID])


def build_distance_key(*, lat: float, lng: float) -> ColumnElement[float]:
    """The versine of the central angle, which grows with the great-circle distance.

    Unlike the haversine form it squares nothing, so PostgreSQL cannot raise an underflow.
    """
    latitude_term = 1 - func.cosd(Place.lat - lat, type_=Float)
    longitude_term = 1 - func.cosd(Place.lng - lng, type_=Float)
    return latitude_term + longitude_term * func.cosd(Place.lat) * cos(radians(lat))


async def list_places(session: AsyncSession, *, org_id: UUID, query: PlaceQuery) -> Page[PlaceRead]:
    sort_key: ColumnElement[str] | ColumnElement[float]
    if query.lat is None or query.lng is None:
        sort_key, cursor_type = places.c.name, NAME_CURSOR
    else:
        sort_key, cursor_type = build_distance_key(lat=query.lat, lng=query.lng), DISTANCE_CURSOR

    statement = (
        select(places, sort_key.label("sort_key"))
        .where(places.c.org_id == org_id)
        .order_by(sort_key, places.c.id)
        .limit(query.limit + 1)
    )
    if not query.include_archived:
        statement = statement.where(~places.c.is_archived)
    if query.cursor is not None:
        last_key = decode_cursor(query.cursor, cursor_type)
        statement = statement.where(tuple_(sort_key, places.c.id) > last_key)

    rows = (await session.execute(statement)).all()
    page_rows = rows[: query.limit]
    page = Page[PlaceRead](items=[PlaceRead.model_validate(row) for row in page_rows])
    if len(rows) > query.limit:
        page.next_cursor = encode_cursor((page_rows[-1].sort_key, page_rows[-1].id))
    return page


async def get_list_revision(session: AsyncSession, *, org_id: UUID) -> int:
    statement = select(func.sum(Place.revision)).where(Place.org_id == org_id)
    return await session.scalar(statement) or 0
