import asyncio
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Request, Response

from waypost.auth.dependencies import CurrentPrincipal, require_right
from waypost.core.body_limit import BINARY_BODY, stream_body
from waypost.core.errors import NotFoundError
from waypost.core.resources import AppResources, DatabaseSession
from waypost.core.schemas import describe_binary_content
from waypost.organisations import logos, service
from waypost.organisations.menu import MenuItem, build_default_menu
from waypost.organisations.models import Organisation
from waypost.organisations.schemas import (
    BrandingOptions,
    Logo,
    OrganisationRead,
    OrganisationUpdate,
)
from waypost.organisations.time_zones import list_time_zones
from waypost.users.rights import Right

router = APIRouter(prefix="/organisation", tags=["organisation"])

REQUIRE_MANAGE_BRANDING = [Depends(require_right(Right.MANAGE_BRANDING))]


async def get_current_organisation(
    session: DatabaseSession, principal: CurrentPrincipal
) -> Organisation:
    return await service.get_organisation(session, org_id=principal.org_id)


CurrentOrganisation = Annotated[Organisation, Depends(get_current_organisation)]


async def read_current_logo(resources: AppResources, organisation: CurrentOrganisation) -> bytes:
    png = await logos.read_stored_logo(resources.file_store, organisation=organisation)
    if png is None:
        raise NotFoundError("logo for the organisation", organisation.id)
    return png


CurrentLogoPng = Annotated[bytes, Depends(read_current_logo)]


@router.get("")
async def get_organisation(organisation: CurrentOrganisation) -> OrganisationRead:
    return OrganisationRead.model_validate(organisation)


@router.patch("", dependencies=REQUIRE_MANAGE_BRANDING)
async def update_organisation(
    body: OrganisationUpdate,
    session: DatabaseSession,
    resources: AppResources,
    principal: CurrentPrincipal,
    background_tasks: BackgroundTasks,
) -> OrganisationRead:
    """Change the attributes that the body has. Either all of them change or none does."""
    organisation = await session.get_one(
        Organisation, principal.org_id, with_for_update={"key_share": True}
    )
    previous_logo_id = organisation.logo_id
    await service.update_branding(resources.file_store, organisation=organisation, body=body)

    if previous_logo_id and previous_logo_id != organisation.logo_id:
        # A background task runs only after a successful commit.
        background_tasks.add_task(
            resources.file_store.delete_file, logos.get_logo_key(previous_logo_id)
        )
    return OrganisationRead.model_validate(organisation)


@router.get("/branding-options", dependencies=REQUIRE_MANAGE_BRANDING)
async def get_branding_options(organisation: CurrentOrganisation) -> BrandingOptions:
    return BrandingOptions(
        time_zones=await asyncio.to_thread(list_time_zones, current_zone=organisation.time_zone),
        default_menu=[MenuItem.model_validate(item) for item in build_default_menu()],
    )


@router.get("/logo")
async def get_logo(png: CurrentLogoPng) -> Logo:
    return await asyncio.to_thread(logos.describe_logo, png)


@router.get(
    "/logo/content",
    response_class=Response,
    responses={200: describe_binary_content("image/png")},
)
async def get_logo_content(png: CurrentLogoPng) -> Response:
    return Response(png, media_type="image/png")


@router.post("/logo/preview", dependencies=REQUIRE_MANAGE_BRANDING, openapi_extra=BINARY_BODY)
async def preview_logo(request: Request, session: DatabaseSession) -> Logo:
    """Check, trim and resize a JPEG, PNG or WebP of up to 15 MB. Nothing is stored."""
    # Releases the connection that authentication used, because an upload can take minutes.
    await session.commit()
    content = b"".join(
        [part async for part in stream_body(request, max_bytes=logos.MAX_LOGO_BYTES)]
    )
    png = await asyncio.to_thread(logos.convert_to_logo_png, content)
    return await asyncio.to_thread(logos.describe_logo, png)
