from fastapi import APIRouter

from waypost.auth.dependencies import CurrentPrincipal
from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.users import service
from waypost.users.rights import Right
from waypost.users.schemas import GroupRead, UserSummary

router = APIRouter(tags=["users"])


@router.get("/directory")
async def list_user_summaries(
    session: DatabaseSession, principal: CurrentPrincipal
) -> Page[UserSummary]:
    """The names of the organisation's users, for assignee and author pickers."""
    return Page(items=await service.list_user_summaries(session, org_id=principal.org_id))


@router.get("/groups")
async def list_groups(session: DatabaseSession, principal: CurrentPrincipal) -> Page[GroupRead]:
    """Requires manageGroups, or buildForms in order to choose a template's groups."""
    if Right.BUILD_FORMS not in principal.rights:
        principal.require_right(Right.MANAGE_GROUPS)

    groups = await service.list_groups(session, org_id=principal.org_id)
    return Page(items=[GroupRead.model_validate(group) for group in groups])
