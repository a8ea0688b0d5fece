"""Invites, edits and deactivates users."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.auth.models import Passkey
from waypost.auth.tokens import revoke_user_tokens
from waypost.core.clock import get_now
from waypost.core.errors import ApiError
from waypost.users.guards import guard_access_change, require_authority_over
from waypost.users.models import Group, User
from waypost.users.reading import get_user
from waypost.users.rights import Principal
from waypost.users.schemas import UserCreate, UserUpdate
from waypost.users.service import create_user, flush_user, list_groups


async def get_managed_user(session: AsyncSession, *, principal: Principal, user_id: UUID) -> User:
    user = await get_user(session, org_id=principal.org_id, user_id=user_id)
    require_authority_over(principal, user.rights)
    return user


async def get_assignable_groups(
    session: AsyncSession, *, principal: Principal, group_ids: set[UUID] | None
) -> list[Group]:
    """A `group_ids` of None selects the default groups."""
    all_groups = await list_groups(session, org_id=principal.org_id)
    if group_ids is None:
        group_ids = {group.id for group in all_groups if group.is_default}
    if unknown_ids := group_ids - {group.id for group in all_groups}:
        message = f"groupIds has unknown group_id={unknown_ids.pop()}"
        raise ApiError(422, "unknown_group", message, {"groupIds": "unknown_group"})

    groups = [group for group in all_groups if group.id in group_ids]
    require_authority_over(principal, (right for group in groups for right in group.rights))
    return groups


async def invite_user(session: AsyncSession, *, principal: Principal, body: UserCreate) -> User:
    async with guard_access_change(session, org_id=principal.org_id):
        groups = await get_assignable_groups(session, principal=principal, group_ids=body.group_ids)
        user = await create_user(
            session,
            org_id=principal.org_id,
            email=body.email,
            display_name=body.display_name,
            groups=groups,
        )
        user.phone = body.phone
        user.invitation_due_at = get_now()
    return user


async def revoke_device_access(session: AsyncSession, *, user_id: UUID) -> None:
    """Passkeys are deleted too, because a device could otherwise sign in again with one."""
    await session.execute(delete(Passkey).where(Passkey.user_id == user_id))
    await revoke_user_tokens(session, user_id=user_id)


async def change_email(session: AsyncSession, *, user: User, email: str) -> None:
    """The holder of the previous address loses access, and the new address is invited."""
    user.email = email
    user.last_signed_in_at = None
    user.invitation_due_at = get_now()
    await flush_user(session)
    await revoke_device_access(session, user_id=user.id)


async def update_user(
    session: AsyncSession, *, principal: Principal, user_id: UUID, body: UserUpdate
) -> User:
    async with guard_access_change(session, org_id=principal.org_id):
        user = await get_managed_user(session, principal=principal, user_id=user_id)

        if body.email is not None and body.email != user.email:
            # Whoever chooses the address can sign in as the user.
            principal.require_user_session()
            if user.id == principal.user_id:
                # A typing error would lock the only admin out.
                message = f"user_id={user.id} cannot change their own email"
                raise ApiError(409, "own_email", message, {"email": "own_email"})
            await change_email(session, user=user, email=body.email)
        if body.display_name is not None:
            user.display_name = body.display_name
        if body.phone is not None:
            user.phone = body.phone
        if body.group_ids is not None:
            user.groups = await get_assignable_groups(
                session, principal=principal, group_ids=body.group_ids
            )
        if body.active is not None and body.active != user.active:
            user.active = body.active
            # On reactivation too: a sign-in concurrent with the deactivation may have left a token.
            await revoke_user_tokens(session, user_id=user.id)
    return user
