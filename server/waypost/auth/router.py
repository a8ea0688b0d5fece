from datetime import timedelta

from fastapi import APIRouter, BackgroundTasks, Depends, Request

from waypost.auth import service
from waypost.auth.codes import CODE_LIFETIME
from waypost.auth.dependencies import BearerToken, CurrentPrincipal
from waypost.auth.schemas import (
    SessionCreated,
    SessionRead,
    SignInStart,
    SignInStarted,
    SignInVerify,
)
from waypost.auth.tokens import revoke_token
from waypost.core.rate_limits import RateLimit, enforce_rate_limit
from waypost.core.resources import AppResources, DatabaseSession

EMAIL_LIMITS = [
    RateLimit("codes_per_email", max_requests=5, window=timedelta(minutes=10)),
    RateLimit("daily_codes_per_email", max_requests=30, window=timedelta(days=1)),
]
# High enough for a whole team that signs in from behind one NAT address.
CLIENT_LIMIT = RateLimit("sign_ins_per_client", max_requests=600, window=timedelta(minutes=10))

router = APIRouter(prefix="/auth", tags=["auth"])


async def enforce_client_limit(request: Request, session: DatabaseSession) -> None:
    client_address = request.client.host if request.client else ""
    await enforce_rate_limit(session, limit=CLIENT_LIMIT, subject=client_address)


@router.post("/start", dependencies=[Depends(enforce_client_limit)])
async def start_sign_in(
    body: SignInStart,
    session: DatabaseSession,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> SignInStarted:
    """E-mails a one-time code. The response is the same for known and unknown addresses."""
    for limit in EMAIL_LIMITS:
        await enforce_rate_limit(session, limit=limit, subject=body.email)

    background_tasks.add_task(service.send_sign_in_code, resources, email=body.email)
    return SignInStarted(expires_in_seconds=CODE_LIFETIME.seconds)


@router.post("/verify", dependencies=[Depends(enforce_client_limit)])
async def verify_sign_in(
    body: SignInVerify, session: DatabaseSession, resources: AppResources
) -> SessionCreated:
    return await service.sign_in_with_code(
        session, email=body.email, code=body.code, secret_key=resources.settings.secret_key
    )


@router.get("/session")
async def get_session(session: DatabaseSession, principal: CurrentPrincipal) -> SessionRead:
    """For an API key, `user` is its service account with the rights that it has now."""
    details = await service.get_session_details(session, user_id=principal.user_id)
    details.user.rights = sorted(principal.rights)
    return details


@router.delete("/session", status_code=204)
async def delete_session(session: DatabaseSession, token: BearerToken) -> None:
    """Signs out. Works with an expired licence too."""
    await revoke_token(session, token=token)
