"""Creates an organisation together with its default groups and first admin."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.schemas import ApiModel, Name
from waypost.organisations.models import Organisation
from waypost.organisations.schemas import TimeZoneName
from waypost.users.models import Group
from waypost.users.rights import DEFAULT_GROUP_RIGHTS
from waypost.users.schemas import EmailAddress
from waypost.users.service import create_user


class OrganisationCreate(ApiModel):
    name: Name
    time_zone: TimeZoneName
    licence_ends: date
    admin_email: EmailAddress
    admin_name: Name | None = None


async def provision_organisation(
    session: AsyncSession, *, body: OrganisationCreate
) -> Organisation:
    organisation = Organisation(
        name=body.name, time_zone=body.time_zone, licence_ends=body.licence_ends
    )
    session.add(organisation)
    await session.flush()

    groups = {
        name: Group(org_id=organisation.id, name=name, rights=rights)
        for name, rights in DEFAULT_GROUP_RIGHTS.items()
    }
    groups["Field users"].is_default = True
    session.add_all(groups.values())

    await create_user(
        session,
        org_id=organisation.id,
        email=body.admin_email,
        display_name=body.admin_name or body.admin_email.partition("@")[0],
        groups=[groups["Admins"]],
    )
    return organisation
