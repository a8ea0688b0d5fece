from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import NotFoundError
from waypost.organisations.licence import LicenceStatus
from waypost.organisations.models import Organisation


async def get_organisation(session: AsyncSession, *, org_id: UUID) -> Organisation:
    organisation = await session.get(Organisation, org_id)
    if organisation is None:
        raise NotFoundError("organisation", org_id)
    return organisation


async def get_all_organisations(session: AsyncSession) -> Sequence[Organisation]:
    return (await session.scalars(select(Organisation).order_by(Organisation.name))).all()


async def update_licence(
    session: AsyncSession, *, org_id: UUID, status: LicenceStatus, ends: date | None
) -> Organisation:
    organisation = await get_organisation(session, org_id=org_id)
    organisation.licence_status = status
    organisation.licence_ends = ends or organisation.licence_ends
    return organisation
