from typing import Annotated

from fastapi import APIRouter, Depends, Query

from waypost.auth.dependencies import require_right
from waypost.core.resources import DatabaseSession
from waypost.integration import change_feed
from waypost.users.rights import Principal, Right

router = APIRouter(tags=["integration"])


@router.get("/changes")
async def list_submission_changes(
    session: DatabaseSession,
    principal: Annotated[Principal, Depends(require_right(Right.VIEW_ALL))],
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=500)] = 200,
) -> change_feed.ChangePage:
    """The current state of each submission that was created, edited, erased or deleted."""
    return await change_feed.list_changes(session, principal=principal, cursor=cursor, limit=limit)
