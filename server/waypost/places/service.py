from uuid import UUID, uuid4

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.core.locks import acquire_lock
from waypost.core.lookups import get_organisation_row
from waypost.places.models import Place
from waypost.places.schemas import PlaceWrite


async def lock_places(session: AsyncSession, *, org_id: UUID) -> None:
    """Serialise the writes to an organisation's places until the transaction ends."""
    await acquire_lock(session, f"places/{org_id}")


async def get_place(session: AsyncSession, *, org_id: UUID, place_id: UUID) -> Place:
    return await get_organisation_row(session, Place, org_id=org_id, row_id=place_id)


async def require_unique_place(
    session: AsyncSession, *, org_id: UUID, place_id: UUID, body: PlaceWrite
) -> None:
    has_duplicate = exists().where(
        Place.org_id == org_id,
        Place.id != place_id,
        func.lower(Place.name) == func.lower(body.name),
        func.lower(Place.address) == func.lower(body.address),
    )
    if await session.scalar(select(has_duplicate)):
        message = "another place has the same name and address"
        raise ApiError(409, "place_exists", message, {"name": "place_exists"})


async def create_place(session: AsyncSession, *, org_id: UUID, body: PlaceWrite) -> Place:
    place = Place(id=uuid4(), org_id=org_id, **body.model_dump())
    await lock_places(session, org_id=org_id)
    await require_unique_place(session, org_id=org_id, place_id=place.id, body=body)

    session.add(place)
    await session.flush()
    return place


async def update_place(
    session: AsyncSession, *, org_id: UUID, place_id: UUID, body: PlaceWrite
) -> Place:
    await lock_places(session, org_id=org_id)
    place = await get_place(session, org_id=org_id, place_id=place_id)
    await require_unique_place(session, org_id=org_id, place_id=place_id, body=body)

    place.name, place.address = body.name, body.address
    place.lat, place.lng = body.lat, body.lng
    place.revision += 1
    return place


async def set_place_archived(
    session: AsyncSession, *, org_id: UUID, place_id: UUID, is_archived: bool
) -> Place:
    await lock_places(session, org_id=org_id)
    place = await get_place(session, org_id=org_id, place_id=place_id)

    place.is_archived = is_archived
    place.revision += 1
    return place
