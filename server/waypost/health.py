import asyncio
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from waypost.core.resources import DatabaseSession
from waypost.core.schemas import ApiModel

READINESS_TIMEOUT_SECONDS = 5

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
        await session.execute(select(1))
    return HealthRead(status="ok")
