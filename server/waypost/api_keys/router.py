from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from waypost.api_keys import service
from waypost.api_keys.schemas import ApiKeyCreate, ApiKeyCreated, ApiKeyRead
from waypost.auth.dependencies import require_right
from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.users.rights import Principal, Right

ApiManager = Annotated[Principal, Depends(require_right(Right.MANAGE_API))]

router = APIRouter(prefix="/api-keys", tags=["api_keys"])


@router.get("")
async def list_api_keys(session: DatabaseSession, principal: ApiManager) -> Page[ApiKeyRead]:
    """Newest first, with revoked keys last."""
    return Page(items=await service.list_api_keys(session, org_id=principal.org_id))


@router.post("", status_code=201)
async def create_api_key(
    body: ApiKeyCreate, session: DatabaseSession, principal: ApiManager
) -> ApiKeyCreated:
    """The caller must be a signed-in user who has every right in `rights`."""
    return await service.create_api_key(session, principal=principal, body=body)


@router.delete("/{api_key_id}", status_code=204)
async def revoke_api_key(api_key_id: UUID, session: DatabaseSession, principal: ApiManager) -> None:
    await service.revoke_api_key(session, org_id=principal.org_id, api_key_id=api_key_id)
