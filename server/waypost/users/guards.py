"""The invariants that every change to users and groups keeps."""

from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.errors import ApiError
from waypost.organisations.models import Organisation
from waypost.users.models import Group, GroupMembership, User
from waypost.users.rights import Principal, Right


@asynccontextmanager
async def guard_access_change(session: AsyncSession, *, org_id: UUID) -> AsyncIterator[None]:
    """Serialise an organisation's changes, and refuse one that leaves no user with manageGroups."""
    await session.execute(
        select(Organisation.id).where(Organisation.id == org_id).with_for_update(key_share=True)
    )

    yield

    admin_id = await session.scalar(
        select(User.id)
        .join(User.groups)
        .where(Group.org_id == org_id, Group.rights.contains([Right.MANAGE_GROUPS]), User.active)
        .limit(1)
    )
    if admin_id is None:
        message = f"org_id={org_id} must keep an active user with right={Right.MANAGE_GROUPS}"
        raise ApiError(409, "last_admin", message)


def require_authority_over(principal: Principal, rights: Iterable[str]) -> None:
    """An API key manages only users and groups whose rights it has, so it cannot escalate."""
    if principal.is_api_key:
        principal.require_rights(rights)


async def require_authority_over_users(
    session: AsyncSession, *, principal: Principal, user_ids: set[UUID]
) -> None:
    rights = await session.scalars(
        select(func.unnest(Group.rights))
        .select_from(Group)
        .join(GroupMembership)
        .where(Group.org_id == principal.org_id, GroupMembership.user_id.in_(user_ids))
        .distinct()
    )
    require_authority_over(principal, rights)
