from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Depends

from waypost.auth.dependencies import UserPrincipal
from waypost.auth.router import enforce_client_limit
from waypost.auth.schemas import SessionCreated
from waypost.core.paging import Page
from waypost.core.rate_limits import RateLimit, enforce_rate_limit
from waypost.core.resources import AppResources, DatabaseSession
from waypost.passkeys import registration, sign_in
from waypost.passkeys.relying_party import build_asset_links
from waypost.passkeys.schemas import (
    AndroidAssetLink,
    AppleAppSiteAssociation,
    AppleWebCredentials,
    PasskeyCreate,
    PasskeyOptions,
    PasskeyRead,
    PasskeySignIn,
)

REGISTRATION_LIMIT = RateLimit("passkey_registrations", max_requests=30, window=timedelta(hours=1))

router = APIRouter(tags=["passkeys"])


@router.get("/passkeys")
async def list_passkeys(session: DatabaseSession, principal: UserPrincipal) -> Page[PasskeyRead]:
    passkeys = await registration.list_passkeys(session, user_id=principal.user_id)
    return Page(items=[PasskeyRead.model_validate(passkey) for passkey in passkeys])


@router.post("/passkeys/start")
async def start_passkey_registration(
    session: DatabaseSession, resources: AppResources, principal: UserPrincipal
) -> PasskeyOptions:
    await enforce_rate_limit(session, limit=REGISTRATION_LIMIT, subject=str(principal.user_id))
    return await registration.start_registration(
        session, user_id=principal.user_id, settings=resources.settings
    )


@router.post("/passkeys", status_code=201)
async def create_passkey(
    body: PasskeyCreate, session: DatabaseSession, resources: AppResources, principal: UserPrincipal
) -> PasskeyRead:
    passkey = await registration.create_passkey(
        session, user_id=principal.user_id, body=body, settings=resources.settings
    )
    return PasskeyRead.model_validate(passkey)


@router.delete("/passkeys/{passkey_id}", status_code=204)
async def delete_passkey(
    passkey_id: UUID, session: DatabaseSession, principal: UserPrincipal
) -> None:
    await registration.delete_passkey(session, user_id=principal.user_id, passkey_id=passkey_id)


@router.post("/auth/passkey/start", dependencies=[Depends(enforce_client_limit)])
async def start_passkey_sign_in(
    session: DatabaseSession, resources: AppResources
) -> PasskeyOptions:
    return sign_in.start_sign_in(session, settings=resources.settings)


@router.post("/auth/passkey/verify", dependencies=[Depends(enforce_client_limit)])
async def verify_passkey_sign_in(
    body: PasskeySignIn, session: DatabaseSession, resources: AppResources
) -> SessionCreated:
    return await sign_in.sign_in_with_passkey(session, body=body, settings=resources.settings)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_app_site_association(resources: AppResources) -> AppleAppSiteAssociation:
    credentials = AppleWebCredentials(apps=resources.settings.ios_app_ids)
    return AppleAppSiteAssociation(webcredentials=credentials)


@router.get("/.well-known/assetlinks.json")
async def list_android_asset_links(resources: AppResources) -> list[AndroidAssetLink]:
    return build_asset_links(resources.settings)
