"""Single-use WebAuthn challenges. `user_id` is the registering user, or None for a sign-in."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn.helpers import generate_challenge
from webauthn.helpers.exceptions import WebAuthnException

from waypost.auth.models import PasskeyChallenge
from waypost.core.clock import get_now

CHALLENGE_LIFETIME = timedelta(minutes=5)
CHALLENGE_LIFETIME_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)


def issue_challenge(session: AsyncSession, *, user_id: UUID | None) -> bytes:
    challenge = generate_challenge()
    expires_at = get_now() + CHALLENGE_LIFETIME
    session.add(PasskeyChallenge(challenge=challenge, user_id=user_id, expires_at=expires_at))
    return challenge


async def redeem_challenge(
    session: AsyncSession, *, challenge: bytes, user_id: UUID | None
) -> None:
    """Commits, so that the challenge is spent even if verification then fails."""
    expires_at = await session.scalar(
        delete(PasskeyChallenge)
        .where(PasskeyChallenge.challenge == challenge, PasskeyChallenge.user_id == user_id)
        .returning(PasskeyChallenge.expires_at)
    )
    await session.commit()

    if expires_at is None or expires_at <= get_now():
        raise WebAuthnException("challenge is unknown, expired or already used")
