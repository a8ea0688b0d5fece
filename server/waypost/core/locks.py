"""PostgreSQL advisory locks, which are held until the transaction ends."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_lock(session: AsyncSession, name: str, *, is_shared: bool = False) -> None:
    lock_function = func.pg_advisory_xact_lock_shared if is_shared else func.pg_advisory_xact_lock
    await session.execute(select(lock_function(func.hashtextextended(name, 0))))
