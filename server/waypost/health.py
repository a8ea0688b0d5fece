from typing import Literal

from fastapi import APIRouter

from waypost.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> HealthRead:
    """Answers while the process is running."""
    return HealthRead(status="ok")
