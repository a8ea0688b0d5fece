"""Bearer tokens: session tokens and API keys. Only their SHA-256 hashes are stored."""

import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import bindparam, delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.auth.models import AccessToken, SignInCode
from waypost.core.clock import get_now
from waypost.core.driver_statements import DriverStatement
from waypost.core.errors import ApiError
from waypost.users.models import ApiKey, User
from waypost.users.principals import (
    SELECT_ACTIVE_PRINCIPALS,
    SELECT_API_KEY_PRINCIPALS,
    build_api_key_principal,
    build_principal,
)
from waypost.users.rights import Principal

TOKEN_IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is updated at most this often, so that most requests write nothing.
LAST_USED_RESOLUTION = timedelta(hours=1)
API_KEY_LAST_USED_RESOLUTION = timedelta(minutes=1)
API_KEY_PREFIX = "wpk_"

tokens = AccessToken.__table__

SELECT_TOKEN_PRINCIPAL = DriverStatement(
    SELECT_ACTIVE_PRINCIPALS.join(tokens)
    .add_columns(tokens.c.last_used_at)
    .where(tokens.c.token_hash == bindparam("token_hash"))
)
SELECT_API_KEY_PRINCIPAL = DriverStatement(
    SELECT_API_KEY_PRINCIPALS.where(ApiKey.__table__.c.key_hash == bindparam("key_hash"))
)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "bearer token is missing, unknown or expired")
        self.headers = {"WWW-Authenticate": "Bearer"}


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


async def issue_token(session: AsyncSession, *, user_id: UUID) -> str:
    token = secrets.token_hex(32)
    now = get_now()
    await session.execute(update(User).where(User.id == user_id).values(last_signed_in_at=now))
    session.add(AccessToken(token_hash=hash_token(token), user_id=user_id, last_used_at=now))
    await session.flush()
    return token


async def authenticate_token(session: AsyncSession, *, token: str) -> Principal:
    if token.startswith(API_KEY_PREFIX):
        return await authenticate_api_key(session, key=token)
    return await authenticate_session_token(session, token=token)


async def authenticate_api_key(session: AsyncSession, *, key: str) -> Principal:
    now = get_now()
    rows = await SELECT_API_KEY_PRINCIPAL.fetch_rows(session, key_hash=hash_token(key))
    if not rows:
        raise UnauthorizedError

    [row] = rows
    if row.last_used_at is None or now - row.last_used_at > API_KEY_LAST_USED_RESOLUTION:
        await session.execute(
            update(ApiKey).where(ApiKey.id == row.api_key_id).values(last_used_at=now)
        )
        await session.commit()

    return build_api_key_principal(row)


async def authenticate_session_token(session: AsyncSession, *, token: str) -> Principal:
    now = get_now()
    token_hash = hash_token(token)
    rows = await SELECT_TOKEN_PRINCIPAL.fetch_rows(session, token_hash=token_hash)
    if not rows or now - rows[0].last_used_at > TOKEN_IDLE_TIMEOUT:
        raise UnauthorizedError

    [row] = rows
    if now - row.last_used_at > LAST_USED_RESOLUTION:
        await session.execute(
            update(AccessToken).where(AccessToken.token_hash == token_hash).values(last_used_at=now)
        )
        await session.commit()

    return build_principal(row)


async def revoke_token(session: AsyncSession, *, token: str) -> None:
    await session.execute(delete(AccessToken).where(AccessToken.token_hash == hash_token(token)))


async def revoke_user_tokens(session: AsyncSession, *, user_id: UUID) -> None:
    """Sign a user out of every device, and invalidate an unused sign-in code."""
    await session.execute(delete(AccessToken).where(AccessToken.user_id == user_id))
    await session.execute(delete(SignInCode).where(SignInCode.user_id == user_id))
