from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Query, Request

from waypost.auth.dependencies import CurrentPrincipal
from waypost.core.body_limit import BINARY_BODY
from waypost.core.clock import get_now
from waypost.core.errors import ApiError
from waypost.core.paging import Page
from waypost.core.rate_limits import RateLimit, enforce_rate_limit
from waypost.core.resources import AppResources, DatabaseSession
from waypost.imports.schemas import ImportResult
from waypost.imports.uploads import receive_spreadsheet
from waypost.users import editing, importing, reading, service
from waypost.users.dependencies import GroupManager
from waypost.users.group_router import router as group_router
from waypost.users.import_plan import COLUMNS
from waypost.users.invitations import send_due_invitations
from waypost.users.schemas import (
    UserCreate,
    UserDetail,
    UserListItem,
    UserListQuery,
    UserSummary,
    UserUpdate,
)

INVITATION_LIMIT = RateLimit("invitations_per_user", max_requests=3, window=timedelta(minutes=10))

router = APIRouter(tags=["users"])
router.include_router(group_router)


async def schedule_invitations(
    background_tasks: BackgroundTasks, resources: AppResources, principal: GroupManager
) -> None:
    """Send the invitations that the route queues, after a successful response."""
    background_tasks.add_task(send_due_invitations, resources, org_id=principal.org_id)


@router.get("/directory")
async def list_user_summaries(
    session: DatabaseSession, principal: CurrentPrincipal
) -> Page[UserSummary]:
    """The organisation's users, for assignee and author pickers. An API key is an inactive one."""
    return Page(items=await service.list_user_summaries(session, org_id=principal.org_id))


@router.get("/users")
async def list_users(
    query: Annotated[UserListQuery, Query()], session: DatabaseSession, principal: GroupManager
) -> Page[UserListItem]:
    """By name. Each word of `q` must occur in the name or address, ignoring case and accents."""
    return await reading.list_users(session, org_id=principal.org_id, query=query)


@router.post("/users", status_code=201, dependencies=[Depends(schedule_invitations)])
async def invite_user(
    body: UserCreate, session: DatabaseSession, principal: GroupManager
) -> UserDetail:
    user = await editing.invite_user(session, principal=principal, body=body)
    return await reading.build_user_detail(session, user=user)


@router.post("/users/import/preview", openapi_extra=BINARY_BODY)
async def preview_user_import(
    request: Request, session: DatabaseSession, principal: GroupManager
) -> ImportResult:
    """Reports what importing the CSV or XLSX file in the body would do, and changes nothing."""
    principal.require_user_session()
    spreadsheet = await receive_spreadsheet(request, session, columns=COLUMNS)
    plan = await importing.prepare_import(session, org_id=principal.org_id, spreadsheet=spreadsheet)
    return plan.result


@router.post(
    "/users/import", openapi_extra=BINARY_BODY, dependencies=[Depends(schedule_invitations)]
)
async def import_users(
    request: Request, session: DatabaseSession, principal: GroupManager
) -> ImportResult:
    """Imports every row of the CSV or XLSX file in the body, or none if any has an error."""
    principal.require_user_session()
    spreadsheet = await receive_spreadsheet(request, session, columns=COLUMNS)
    return await importing.import_users(session, org_id=principal.org_id, spreadsheet=spreadsheet)


@router.get("/users/{user_id}")
async def get_user(user_id: UUID, session: DatabaseSession, principal: GroupManager) -> UserDetail:
    user = await reading.get_user(session, org_id=principal.org_id, user_id=user_id)
    return await reading.build_user_detail(session, user=user)


@router.patch("/users/{user_id}", dependencies=[Depends(schedule_invitations)])
async def update_user(
    user_id: UUID, body: UserUpdate, session: DatabaseSession, principal: GroupManager
) -> UserDetail:
    """Changing `active` or `email` signs the user out of every device."""
    user = await editing.update_user(session, principal=principal, user_id=user_id, body=body)
    return await reading.build_user_detail(session, user=user)


@router.post(
    "/users/{user_id}/invitation", status_code=204, dependencies=[Depends(schedule_invitations)]
)
async def resend_invitation(
    user_id: UUID, session: DatabaseSession, principal: GroupManager
) -> None:
    user = await editing.get_managed_user(session, principal=principal, user_id=user_id)
    if not user.active:
        raise ApiError(409, "user_deactivated", f"user_id={user_id} is deactivated")

    await enforce_rate_limit(session, limit=INVITATION_LIMIT, subject=str(user_id))
    user.invitation_due_at = get_now()


@router.delete("/users/{user_id}/sessions", status_code=204)
async def delete_user_sessions(
    user_id: UUID, session: DatabaseSession, principal: GroupManager
) -> None:
    """Signs the user out of every device, and deletes their passkeys."""
    user = await editing.get_managed_user(session, principal=principal, user_id=user_id)
    await editing.revoke_device_access(session, user_id=user.id)
