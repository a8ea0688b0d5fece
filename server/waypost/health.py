import asyncio
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from waypost.core.driver_statements import DriverStatement
from waypost.core.resources import DatabaseSession
from waypost.core.schemas import ApiModel

READINESS_TIMEOUT_SECONDS = 5
# After a timeout, session.execute would wait for a stalled database to confirm the cancellation.
PING = DriverStatement(text("SELECT 1"))

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthRead:
    """Answers while the process is running."""
    return HealthRead(status="ok")


@router.get("/ready")
async def get_readiness(session: DatabaseSession) -> HealthRead:
    """Returns 503 while the database is unreachable."""
    async with asyncio.timeout(READINESS_TIMEOUT_SECONDS):
        await PING.fetch_rows(session)
    return HealthRead(status="ok")
