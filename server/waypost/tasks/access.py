"""Decides who may read a task and who may change its status."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.tasks.models import Task
from waypost.users.models import Group, GroupMembership
from waypost.users.rights import Principal, Right

TEAM_VIEW_RIGHTS = [Right.PLAN_TASKS, Right.VIEW_ALL]


def build_assignment_filter(principal: Principal) -> ColumnElement[bool]:
    return (Task.org_id == principal.org_id) & Task.assignee_ids.contains([principal.user_id])


def build_visibility_filter(principal: Principal) -> ColumnElement[bool]:
    if principal.rights.isdisjoint(TEAM_VIEW_RIGHTS):
        return build_assignment_filter(principal)
    return Task.org_id == principal.org_id


def build_status_change_filter(principal: Principal) -> ColumnElement[bool]:
    if Right.PLAN_TASKS in principal.rights:
        return Task.org_id == principal.org_id
    return build_assignment_filter(principal)


async def list_team_viewer_ids(session: AsyncSession, *, org_id: UUID) -> Sequence[UUID]:
    result = await session.scalars(
        select(GroupMembership.user_id)
        .join(Group)
        .where(Group.org_id == org_id, Group.rights.overlap(TEAM_VIEW_RIGHTS))
    )
    return result.all()
