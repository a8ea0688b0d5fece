"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waypost.auth.models import SignInCode
from waypost.core.clock import get_now

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5


def hash_code(*, code: str, user_id: UUID, secret_key: SecretStr) -> str:
    # Keyed, because an unkeyed hash of six digits is reversed by trying every code.
    key = secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{user_id}:{code}".encode(), "sha256").hex()


async def issue_code(session: AsyncSession, *, user_id: UUID, secret_key: SecretStr) -> str:
    """Create a code, replacing the user's previous one."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    columns = {
        "code_hash": hash_code(code=code, user_id=user_id, secret_key=secret_key),
        "expires_at": get_now() + CODE_LIFETIME,
        "failed_attempt_count": 0,
    }
    await session.execute(
        insert(SignInCode)
        .values(user_id=user_id, **columns)
        .on_conflict_do_update(index_elements=[SignInCode.user_id], set_=columns)
    )
    return code


async def redeem_code(
    session: AsyncSession, *, user_id: UUID, code: str, secret_key: SecretStr
) -> bool:
    """Return whether `code` was valid. Commits, so that a failed attempt is always counted."""
    stored = await session.get(SignInCode, user_id, with_for_update=True)
    if stored is None or stored.expires_at <= get_now():
        return False

    code_hash = hash_code(code=code, user_id=user_id, secret_key=secret_key)
    is_valid = hmac.compare_digest(stored.code_hash, code_hash)
    if not is_valid:
        stored.failed_attempt_count += 1
    if is_valid or stored.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        await session.delete(stored)

    await session.commit()
    return is_valid
