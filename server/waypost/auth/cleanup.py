from sqlalchemy import delete

from waypost.auth.models import AccessToken, PasskeyChallenge, SignInCode
from waypost.auth.tokens import TOKEN_IDLE_TIMEOUT
from waypost.core.clock import get_now
from waypost.core.rate_limits import RateLimitWindow
from waypost.core.resources import Resources


async def delete_expired_credentials(resources: Resources) -> None:
    """Delete expired codes, challenges and tokens, and the rate limit windows that have ended."""
    now = get_now()
    async with resources.session_factory.begin() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        await session.execute(
            delete(AccessToken).where(AccessToken.last_used_at < now - TOKEN_IDLE_TIMEOUT)
        )
        await session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= now))
        await session.execute(delete(RateLimitWindow).where(RateLimitWindow.ends_at <= now))
