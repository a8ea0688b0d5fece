"""FastAPI dependencies that authenticate a request and check its rights."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from waypost.auth.tokens import UnauthorizedError, authenticate_token
from waypost.core.resources import DatabaseSession
from waypost.users.rights import Principal, Right

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_bearer_token(credentials: BearerCredentials) -> str:
    if credentials is None:
        raise UnauthorizedError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_current_principal(
    session: DatabaseSession, credentials: BearerCredentials
) -> Principal:
    return await authenticate_token(session, token=await get_bearer_token(credentials))


CurrentPrincipal = Annotated[Principal, Depends(get_current_principal)]


async def get_user_principal(principal: CurrentPrincipal) -> Principal:
    principal.require_user_session()
    return principal


# A signed-in user, as opposed to an API key.
UserPrincipal = Annotated[Principal, Depends(get_user_principal)]


def require_right(right: Right) -> Callable[[Principal], Awaitable[Principal]]:
    """Build a dependency: `Annotated[Principal, Depends(require_right(Right.BUILD_FORMS))]`."""

    async def get_authorised_principal(principal: CurrentPrincipal) -> Principal:
        principal.require_right(right)
        return principal

    return get_authorised_principal
