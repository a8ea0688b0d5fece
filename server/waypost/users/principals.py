"""Loads a user's principal in one statement. Token look-up runs this on every request."""

from dataclasses import replace
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.driver_statements import DriverRow
from waypost.core.errors import NotFoundError
from waypost.organisations.licence import require_active_licence
from waypost.organisations.models import Organisation
from waypost.users.models import ApiKey, Group, GroupMembership, User
from waypost.users.rights import Principal, Right

PrincipalRow = Row[*tuple[Any, ...]] | DriverRow

users = User.__table__
organisations = Organisation.__table__
groups = Group.__table__
memberships = GroupMembership.__table__
api_keys = ApiKey.__table__

SELECT_GROUP_IDS = select(memberships.c.group_id).where(memberships.c.user_id == users.c.id)
SELECT_RIGHTS = (
    select(func.unnest(groups.c.rights))
    .select_from(groups.join(memberships))
    .where(memberships.c.user_id == users.c.id)
)
SELECT_ACTIVE_PRINCIPALS = (
    select(
        users.c.id.label("user_id"),
        users.c.org_id,
        organisations.c.time_zone,
        organisations.c.licence_status,
        organisations.c.licence_ends,
        func.array(SELECT_GROUP_IDS.scalar_subquery()).label("group_ids"),
        func.array(SELECT_RIGHTS.scalar_subquery()).label("rights"),
    )
    .select_from(users.join(organisations))
    .where(users.c.active)
)
SELECT_API_KEY_PRINCIPALS = (
    SELECT_ACTIVE_PRINCIPALS.join(api_keys, api_keys.c.created_by == users.c.id)
    .add_columns(
        api_keys.c.id.label("api_key_id"),
        api_keys.c.rights.label("api_key_rights"),
        api_keys.c.last_used_at,
    )
    .where(~api_keys.c.revoked)
)


def build_principal(row: PrincipalRow) -> Principal:
    """Build from a row of SELECT_ACTIVE_PRINCIPALS. Raises 403 for an expired licence."""
    require_active_licence(
        status=row.licence_status, ends=row.licence_ends, time_zone=row.time_zone
    )
    return Principal(
        user_id=row.user_id,
        org_id=row.org_id,
        group_ids=frozenset(row.group_ids),
        rights=frozenset(map(Right, row.rights)),
        time_zone=row.time_zone,
    )


def build_api_key_principal(row: PrincipalRow) -> Principal:
    """Build from a row of SELECT_API_KEY_PRINCIPALS, within the creator's current rights."""
    creator = build_principal(row)
    rights = creator.rights.intersection(map(Right, row.api_key_rights))
    return replace(creator, user_id=row.api_key_id, rights=rights, is_api_key=True)


async def get_principal(session: AsyncSession, *, user_id: UUID) -> Principal:
    """For work done outside a request, on behalf of a user or an API key."""
    result = await session.execute(SELECT_ACTIVE_PRINCIPALS.where(users.c.id == user_id))
    if row := result.one_or_none():
        return build_principal(row)

    result = await session.execute(SELECT_API_KEY_PRINCIPALS.where(api_keys.c.id == user_id))
    if row := result.one_or_none():
        return build_api_key_principal(row)
    raise NotFoundError("active user", user_id)
