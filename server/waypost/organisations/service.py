from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import NotFoundError
from waypost.core.file_store import FileStore
from waypost.organisations.licence import LicenceStatus
from waypost.organisations.logos import store_logo
from waypost.organisations.models import Organisation
from waypost.organisations.schemas import OrganisationUpdate


async def get_organisation(session: AsyncSession, *, org_id: UUID) -> Organisation:
    organisation = await session.get(Organisation, org_id)
    if organisation is None:
        raise NotFoundError("organisation", org_id)
    return organisation


async def get_all_organisations(session: AsyncSession) -> Sequence[Organisation]:
    return (await session.scalars(select(Organisation).order_by(Organisation.name))).all()


async def update_branding(
    file_store: FileStore, *, organisation: Organisation, body: OrganisationUpdate
) -> None:
    if body.logo_base64 is not None:
        organisation.logo_id = await store_logo(file_store, content=body.logo_base64)
    elif "logo_base64" in body.model_fields_set:
        organisation.logo_id = None

    if body.menu is not None:
        organisation.menu = [item.model_dump() for item in body.menu]
    organisation.name = body.name or organisation.name
    organisation.time_zone = body.time_zone or organisation.time_zone
    organisation.primary_color = body.primary_color or organisation.primary_color
    organisation.secondary_color = body.secondary_color or organisation.secondary_color


async def update_licence(
    session: AsyncSession, *, org_id: UUID, status: LicenceStatus, ends: date | None
) -> Organisation:
    organisation = await get_organisation(session, org_id=org_id)
    organisation.licence_status = status
    organisation.licence_ends = ends or organisation.licence_ends
    return organisation
