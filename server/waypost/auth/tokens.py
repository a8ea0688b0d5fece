"""Bearer tokens. Only their SHA-256 hashes are stored."""

import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import bindparam, delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.auth.models import AccessToken
from waypost.core.clock import get_now
from waypost.core.errors import ApiError
from waypost.users.principals import SELECT_ACTIVE_PRINCIPALS, build_principal
from waypost.users.rights import Principal

TOKEN_IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is updated at most this often, so that most requests write nothing.
LAST_USED_RESOLUTION = timedelta(hours=1)

tokens = AccessToken.__table__

SELECT_TOKEN_PRINCIPAL = (
    SELECT_ACTIVE_PRINCIPALS.join(tokens)
    .add_columns(tokens.c.last_used_at)
    .where(tokens.c.token_hash == bindparam("token_hash"))
)


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        super().__init__(401, "unauthorized", "bearer token is missing, unknown or expired")
        self.headers = {"WWW-Authenticate": "Bearer"}


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


async def issue_token(session: AsyncSession, *, user_id: UUID) -> str:
    token = secrets.token_hex(32)
    session.add(AccessToken(token_hash=hash_token(token), user_id=user_id, last_used_at=get_now()))
    await session.flush()
    return token


async def authenticate_token(session: AsyncSession, *, token: str) -> Principal:
    now = get_now()
    token_hash = hash_token(token)
    row = (await session.execute(SELECT_TOKEN_PRINCIPAL, {"token_hash": token_hash})).one_or_none()
    if row is None or now - row.last_used_at > TOKEN_IDLE_TIMEOUT:
        raise UnauthorizedError

    if now - row.last_used_at > LAST_USED_RESOLUTION:
        await session.execute(
            update(AccessToken).where(AccessToken.token_hash == token_hash).values(last_used_at=now)
        )
        await session.commit()

    return build_principal(row)


async def revoke_token(session: AsyncSession, *, token: str) -> None:
    await session.execute(delete(AccessToken).where(AccessToken.token_hash == hash_token(token)))
