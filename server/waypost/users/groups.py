"""Reads and changes groups."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.core.clock import get_now
from waypost.core.errors import ApiError
from waypost.core.lookups import get_organisation_row
from waypost.templates.models import Template
from waypost.users.guards import (
    guard_access_change,
    require_authority_over,
    require_authority_over_users,
)
from waypost.users.models import Group, GroupMembership, User
from waypost.users.reading import build_member_filter
from waypost.users.rights import Principal
from waypost.users.schemas import GroupCreate, GroupDetail, GroupRead, GroupUpdate
from waypost.users.service import list_groups


def normalize_group_name(name: str) -> str:
    return " ".join(name.casefold().split())


async def list_group_reads(session: AsyncSession, *, org_id: UUID) -> list[GroupRead]:
    member_count = select(func.count()).where(GroupMembership.group_id == Group.id)
    rows = await session.execute(
        select(Group.__table__, member_count.scalar_subquery().label("member_count"))
        .where(Group.org_id == org_id)
        .order_by(func.lower(Group.name))
    )
    return [GroupRead.model_validate(row) for row in rows]


async def get_group(session: AsyncSession, *, org_id: UUID, group_id: UUID) -> Group:
    return await get_organisation_row(session, Group, org_id=org_id, row_id=group_id)


async def build_group_detail(session: AsyncSession, *, group: Group) -> GroupDetail:
    members = select(GroupMembership.user_id).where(GroupMembership.group_id == group.id)
    member_ids = (await session.scalars(members)).all()
    template_names = await session.scalars(
        select(Template.name)
        .where(
            Template.org_id == group.org_id,
            Template.allowed_group_ids.contains([group.id]),
            Template.allowed_group_ids.contained_by([group.id]),
        )
        .order_by(Template.name)
    )
    return GroupDetail(
        id=group.id,
        org_id=group.org_id,
        name=group.name,
        rights=group.rights,
        is_default=group.is_default,
        member_count=len(member_ids),
        member_ids=member_ids,
        exclusive_template_names=template_names.all(),
    )


async def require_unique_name(session: AsyncSession, *, group: Group, name: str) -> None:
    for other in await list_groups(session, org_id=group.org_id):
        if other is not group and normalize_group_name(other.name) == normalize_group_name(name):
            message = f"name={name} belongs to group_id={other.id}"
            raise ApiError(409, "group_name_taken", message, {"name": "taken"})


async def add_members(session: AsyncSession, *, group: Group, user_ids: set[UUID]) -> None:
    if not user_ids:
        return

    known_ids = await session.scalars(
        select(User.id).where(build_member_filter(group.org_id), User.id.in_(user_ids))
    )
    if unknown_ids := user_ids - set(known_ids):
        raise ApiError(422, "unknown_user", f"members include unknown user_id={unknown_ids.pop()}")

    await session.execute(
        insert(GroupMembership).on_conflict_do_nothing(),
        [{"group_id": group.id, "user_id": user_id} for user_id in user_ids],
    )


async def create_group(session: AsyncSession, *, principal: Principal, body: GroupCreate) -> Group:
    require_authority_over(principal, body.rights)

    async with guard_access_change(session, org_id=principal.org_id):
        await require_authority_over_users(session, principal=principal, user_ids=body.member_ids)
        group = Group(
            org_id=principal.org_id, name=body.name, rights=body.rights, is_default=body.is_default
        )
        await require_unique_name(session, group=group, name=body.name)
        session.add(group)
        await session.flush()
        await add_members(session, group=group, user_ids=body.member_ids)
    return group


async def update_group(
    session: AsyncSession, *, principal: Principal, group_id: UUID, body: GroupUpdate
) -> Group:
    async with guard_access_change(session, org_id=principal.org_id):
        group = await get_group(session, org_id=principal.org_id, group_id=group_id)
        require_authority_over(principal, [*group.rights, *(body.rights or [])])
        changed_ids = body.added_member_ids | body.removed_member_ids
        await require_authority_over_users(session, principal=principal, user_ids=changed_ids)

        if body.name is not None:
            await require_unique_name(session, group=group, name=body.name)
            group.name = body.name
        if body.rights is not None:
            group.rights = list(body.rights)
        if body.is_default is not None:
            group.is_default = body.is_default

        await add_members(session, group=group, user_ids=body.added_member_ids)
        await session.execute(
            delete(GroupMembership).where(
                GroupMembership.group_id == group.id,
                GroupMembership.user_id.in_(body.removed_member_ids),
            )
        )
    return group


async def remove_group_from_templates(session: AsyncSession, *, group: Group) -> None:
    """Refuses to empty a template's allowed_group_ids, because an empty list allows everyone."""
    templates = await session.scalars(
        select(Template)
        .where(Template.org_id == group.org_id, Template.allowed_group_ids.contains([group.id]))
        .with_for_update(key_share=True)
    )
    for template in templates:
        other_ids = [group_id for group_id in template.allowed_group_ids if group_id != group.id]
        if not other_ids:
            message = f"group_id={group.id} is the only allowed group of template_id={template.id}"
            raise ApiError(409, "group_in_use", message)
        template.allowed_group_ids = other_ids
        template.updated_at = get_now()


async def delete_group(session: AsyncSession, *, principal: Principal, group_id: UUID) -> None:
    async with guard_access_change(session, org_id=principal.org_id):
        group = await get_group(session, org_id=principal.org_id, group_id=group_id)
        require_authority_over(principal, group.rights)

        await remove_group_from_templates(session, group=group)
        await session.delete(group)
