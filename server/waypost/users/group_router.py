from uuid import UUID

from fastapi import APIRouter

from waypost.auth.dependencies import CurrentPrincipal
from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.users import groups
from waypost.users.dependencies import GroupManager
from waypost.users.rights import Right
from waypost.users.schemas import GroupCreate, GroupDetail, GroupRead, GroupUpdate

router = APIRouter(prefix="/groups")


@router.get("")
async def list_groups(session: DatabaseSession, principal: CurrentPrincipal) -> Page[GroupRead]:
    """Requires manageGroups, or buildForms in order to choose a template's groups."""
    if Right.BUILD_FORMS not in principal.rights:
        principal.require_right(Right.MANAGE_GROUPS)

    return Page(items=await groups.list_group_reads(session, org_id=principal.org_id))


@router.post("", status_code=201)
async def create_group(
    body: GroupCreate, session: DatabaseSession, principal: GroupManager
) -> GroupDetail:
    group = await groups.create_group(session, principal=principal, body=body)
    return await groups.build_group_detail(session, group=group)


@router.get("/{group_id}")
async def get_group(
    group_id: UUID, session: DatabaseSession, principal: GroupManager
) -> GroupDetail:
    group = await groups.get_group(session, org_id=principal.org_id, group_id=group_id)
    return await groups.build_group_detail(session, group=group)


@router.patch("/{group_id}")
async def update_group(
    group_id: UUID, body: GroupUpdate, session: DatabaseSession, principal: GroupManager
) -> GroupDetail:
    """Answers 409 `last_admin` if no active user would keep manageGroups."""
    group = await groups.update_group(session, principal=principal, group_id=group_id, body=body)
    return await groups.build_group_detail(session, group=group)


@router.delete("/{group_id}", status_code=204)
async def delete_group(group_id: UUID, session: DatabaseSession, principal: GroupManager) -> None:
    """Answers 409 `group_in_use` while a template is restricted to this group alone."""
    await groups.delete_group(session, principal=principal, group_id=group_id)
