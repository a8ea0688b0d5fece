from datetime import date
from enum import StrEnum
from zoneinfo import ZoneInfo

from waypost.core.clock import get_now
from waypost.core.errors import ApiError


class LicenceStatus(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"


def require_active_licence(*, status: str, ends: date, time_zone: str) -> None:
    """A licence covers the whole of its last day in the organisation's time zone."""
    today = get_now().astimezone(ZoneInfo(time_zone)).date()
    if status != LicenceStatus.ACTIVE or ends < today:
        raise ApiError(403, "licence_expired", f"licence has status={status} and ends={ends}")
