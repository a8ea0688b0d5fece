"""Loads a user's principal in one statement. Token look-up runs this on every request."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import NotFoundError
from waypost.organisations.licence import require_active_licence
from waypost.organisations.models import Organisation
from waypost.users.models import Group, GroupMembership, User
from waypost.users.rights import Principal, Right

users = User.__table__
organisations = Organisation.__table__
groups = Group.__table__
memberships = GroupMembership.__table__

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


def build_principal(row: Row[*tuple[Any, ...]]) -> Principal:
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


async def get_principal(session: AsyncSession, *, user_id: UUID) -> Principal:
    """For work done on a user's behalf outside a request."""
    result = await session.execute(SELECT_ACTIVE_PRINCIPALS.where(users.c.id == user_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("active user", user_id)
    return build_principal(row)
