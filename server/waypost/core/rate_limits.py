"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from waypost.core.clock import get_now
from waypost.core.database import Base
from waypost.core.errors import ApiError


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    ends_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


async def enforce_rate_limit(session: AsyncSession, *, limit: RateLimit, subject: str) -> None:
    """Count one request by `subject`. Commits, so that a request that fails later counts too."""
    now = get_now()
    is_expired = RateLimitWindow.ends_at <= now
    result = await session.execute(
        insert(RateLimitWindow)
        .values(
            key_hash=sha256(f"{limit.name}:{subject}".encode()).hexdigest(),
            request_count=1,
            ends_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitWindow.request_count + 1),
                "ends_at": case((is_expired, now + limit.window), else_=RateLimitWindow.ends_at),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.ends_at)
    )
    request_count, ends_at = result.one()
    await session.commit()

    if request_count > limit.max_requests:
        message = f"limit={limit.name} allows max_requests={limit.max_requests}"
        error = ApiError(429, "rate_limited", message)
        error.headers = {"Retry-After": str(int((ends_at - now).total_seconds()) + 1)}
        raise error
