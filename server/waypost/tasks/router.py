from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from waypost.auth.dependencies import CurrentPrincipal, require_right
from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.tasks import cancellation, completion, creation, editing, reading
from waypost.tasks.schemas import (
    OverlapQuery,
    SeriesScope,
    TaskCreate,
    TaskListQuery,
    TaskRead,
    TaskUpdate,
)
from waypost.users.rights import Principal, Right

Planner = Annotated[Principal, Depends(require_right(Right.PLAN_TASKS))]

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("", response_model=Page[TaskRead])
async def list_tasks(
    query: Annotated[TaskListQuery, Query()], session: DatabaseSession, principal: CurrentPrincipal
) -> Response:
    """Lists the caller's tasks, or the organisation's with planTasks or viewAll."""
    content = await reading.render_task_page(session, principal=principal, query=query)
    return Response(content, media_type="application/json")


@router.post("", status_code=201)
async def create_task(body: TaskCreate, session: DatabaseSession, principal: Planner) -> TaskRead:
    """With a recurrence, creates every occurrence and returns the first."""
    await creation.create_tasks(session, principal=principal, body=body)
    return await reading.get_task(session, principal=principal, task_id=body.id)


@router.post("/overlaps")
async def list_overlapping_tasks(
    body: OverlapQuery, session: DatabaseSession, principal: Planner
) -> Page[TaskRead]:
    """Lists the assignees' first 100 open tasks that overlap any occurrence of a schedule."""
    items = await reading.list_overlapping_tasks(session, principal=principal, query=body)
    return Page(items=items)


@router.get("/{task_id}")
async def get_task(
    task_id: UUID, session: DatabaseSession, principal: CurrentPrincipal
) -> TaskRead:
    return await reading.get_task(session, principal=principal, task_id=task_id)


@router.patch("/{task_id}")
async def update_task(
    task_id: UUID, body: TaskUpdate, session: DatabaseSession, principal: Planner
) -> TaskRead:
    """An edit that is older than the stored one is refused with 409 task_edit_superseded."""
    await editing.update_tasks(session, principal=principal, task_id=task_id, body=body)
    return await reading.get_task(session, principal=principal, task_id=task_id)


@router.delete("/{task_id}", status_code=204)
async def delete_task(
    task_id: UUID, session: DatabaseSession, principal: Planner, scope: SeriesScope = "single"
) -> None:
    await cancellation.delete_tasks(session, principal=principal, task_id=task_id, scope=scope)


@router.post("/{task_id}/cancel")
async def cancel_task(
    task_id: UUID, session: DatabaseSession, principal: Planner, scope: SeriesScope = "single"
) -> TaskRead:
    await cancellation.cancel_tasks(session, principal=principal, task_id=task_id, scope=scope)
    return await reading.get_task(session, principal=principal, task_id=task_id)


@router.post("/{task_id}/start")
async def start_task(
    task_id: UUID, session: DatabaseSession, principal: CurrentPrincipal
) -> TaskRead:
    """Changes only a planned task."""
    await completion.start_task(session, principal=principal, task_id=task_id)
    return await reading.get_task(session, principal=principal, task_id=task_id)


@router.post("/{task_id}/complete")
async def complete_task(
    task_id: UUID, session: DatabaseSession, principal: CurrentPrincipal
) -> TaskRead:
    """Completes an open task that has no template."""
    await completion.complete_task(session, principal=principal, task_id=task_id)
    return await reading.get_task(session, principal=principal, task_id=task_id)
