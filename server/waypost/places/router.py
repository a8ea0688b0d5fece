from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from waypost.auth.dependencies import CurrentPrincipal, require_right
from waypost.core.body_limit import BINARY_BODY
from waypost.core.paging import Page
from waypost.core.resources import DatabaseSession
from waypost.imports.schemas import ImportResult
from waypost.imports.uploads import receive_spreadsheet
from waypost.places import importing, listing, service
from waypost.places.import_plan import COLUMNS
from waypost.places.schemas import PlaceListRevision, PlaceQuery, PlaceRead, PlaceWrite
from waypost.users.rights import Principal, Right

Planner = Annotated[Principal, Depends(require_right(Right.PLAN_TASKS))]

router = APIRouter(prefix="/places", tags=["places"])


@router.get("")
async def list_places(
    query: Annotated[PlaceQuery, Query()], session: DatabaseSession, principal: CurrentPrincipal
) -> Page[PlaceRead]:
    """Nearest first with `lat` and `lng`, and by name without them."""
    return await listing.list_places(session, org_id=principal.org_id, query=query)


@router.get("/revision")
async def get_place_list_revision(
    session: DatabaseSession, principal: CurrentPrincipal
) -> PlaceListRevision:
    """A number that grows whenever a place is added or changed."""
    revision = await listing.get_list_revision(session, org_id=principal.org_id)
    return PlaceListRevision(revision=revision)


@router.post("", status_code=201)
async def create_place(body: PlaceWrite, session: DatabaseSession, principal: Planner) -> PlaceRead:
    place = await service.create_place(session, org_id=principal.org_id, body=body)
    return PlaceRead.model_validate(place)


@router.post("/import/preview", openapi_extra=BINARY_BODY)
async def preview_place_import(
    request: Request, session: DatabaseSession, principal: Planner
) -> ImportResult:
    """Reports what importing the CSV or XLSX file in the body would do, and changes nothing."""
    spreadsheet = await receive_spreadsheet(request, session, columns=COLUMNS)
    plan = await importing.prepare_import(session, org_id=principal.org_id, spreadsheet=spreadsheet)
    return plan.result


@router.post("/import", openapi_extra=BINARY_BODY)
async def import_places(
    request: Request, session: DatabaseSession, principal: Planner
) -> ImportResult:
    """Imports every row of the CSV or XLSX file in the body, or none if any has an error."""
    spreadsheet = await receive_spreadsheet(request, session, columns=COLUMNS)
    return await importing.import_places(session, org_id=principal.org_id, spreadsheet=spreadsheet)


@router.put("/{place_id}")
async def update_place(
    place_id: UUID, body: PlaceWrite, session: DatabaseSession, principal: Planner
) -> PlaceRead:
    place = await service.update_place(
        session, org_id=principal.org_id, place_id=place_id, body=body
    )
    return PlaceRead.model_validate(place)


@router.post("/{place_id}/archive")
async def archive_place(place_id: UUID, session: DatabaseSession, principal: Planner) -> PlaceRead:
    place = await service.set_place_archived(
        session, org_id=principal.org_id, place_id=place_id, is_archived=True
    )
    return PlaceRead.model_validate(place)


@router.post("/{place_id}/restore")
async def restore_place(place_id: UUID, session: DatabaseSession, principal: Planner) -> PlaceRead:
    place = await service.set_place_archived(
        session, org_id=principal.org_id, place_id=place_id, is_archived=False
    )
    return PlaceRead.model_validate(place)
