from fastapi import APIRouter

from waypost.auth.dependencies import CurrentPrincipal
from waypost.core.resources import DatabaseSession
from waypost.organisations import service
from waypost.organisations.schemas import OrganisationRead

router = APIRouter(prefix="/organisation", tags=["organisation"])


@router.get("")
async def get_organisation(
    session: DatabaseSession, principal: CurrentPrincipal
) -> OrganisationRead:
    organisation = await service.get_organisation(session, org_id=principal.org_id)
    return OrganisationRead.model_validate(organisation)
